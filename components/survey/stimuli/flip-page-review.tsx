import { StyleSheet, View } from "react-native";

import { ProgressBar, Text } from "@/components/ui";
import { space, target } from "@/constants/tokens";
import { usePhrases, useStimulusUris } from "@/contexts/survey-context";
import { useSecondsText } from "@/hooks/use-number-text";

import type { ReviewProps } from "../question.types";
import { StimulusImage } from "./parts/stimulus-image";

export function FlipPageReview({ question, value }: ReviewProps<"flip_page">) {
  const phrases = usePhrases();
  const uris = useStimulusUris(question.mediaRefs);
  const seconds = useSecondsText();
  const longestMs = Math.max(...value.map(({ ms }) => ms));
  return (
    <View style={styles.pages}>
      {uris.map((uri, at) => {
        const name = phrases("leafName", { number: at + 1 });
        const ms = value.find(({ page }) => page === at + 1)?.ms;
        return (
          <View key={at} style={styles.row}>
            <View style={styles.thumbnail}>{uri && <StimulusImage uri={uri} />}</View>
            <View style={styles.time}>
              <View style={styles.words}>
                <Text variant="label">{name}</Text>
                <Text variant="support" muted tabular>
                  {ms === undefined ? phrases("leafUnseen") : seconds(ms)}
                </Text>
              </View>
              <ProgressBar label={name} value={(ms ?? 0) / longestMs} />
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  pages: { gap: space.md },
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  thumbnail: { width: target.min, height: target.option },
  time: { flex: 1, gap: space.sm },
  words: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
});
