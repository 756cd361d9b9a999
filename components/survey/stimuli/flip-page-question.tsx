import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { haptics, IconButton, ProgressBar, Text } from "@/components/ui";
import { space, target } from "@/constants/tokens";
import { addLeafTime } from "@/lib/engine/question-types/stimuli/flip-page";

import { Hint } from "../hint";
import type { InputProps, ReviewProps } from "../question.types";
import { usePhrases, useStimulusUris } from "../survey-context";
import { Booklet } from "./parts/booklet";
import { Playable, type StimulusProps } from "./parts/playable";
import { useNumbers } from "./parts/use-numbers";
import { Stage } from "./parts/stage";
import { StimulusImage } from "./parts/stimulus-image";
import { useLeafClock } from "./parts/use-leaf-clock";

const UPRIGHT_PAGE = 3 / 4;

export function FlipPageInput(props: InputProps<"flip_page">) {
  return <Playable {...props} Stimulus={Leafing} />;
}

function Leafing({ question, actions, uris, onFail }: StimulusProps<"flip_page">) {
  const phrases = usePhrases();
  const [aspect, setAspect] = useState(UPRIGHT_PAGE);
  const [loaded, setLoaded] = useState<readonly number[]>([]);
  const open = Number(question.progress.open ?? 0);
  const countTime = useLeafClock(loaded.includes(open) && question.missing === null, (ms) =>
    actions.update((times) => addLeafTime(times ?? [], open + 1, ms)),
  );

  function turnTo(page: number) {
    countTime();
    haptics.light();
    actions.setProgress({ open: page });
  }

  const controls = (
    <View style={styles.controls}>
      <IconButton
        variant="tonal"
        icon="chevron-back"
        label={phrases("leafPrevious")}
        disabled={open === 0}
        onPress={() => turnTo(open - 1)}
      />
      <Text aria-live="polite" variant="label" center tabular style={styles.position}>
        {phrases("leafPosition", { number: open + 1, total: uris.length })}
      </Text>
      <IconButton
        variant="tonal"
        icon="chevron-forward"
        label={phrases("leafNext")}
        disabled={open === uris.length - 1}
        onPress={() => turnTo(open + 1)}
      />
    </View>
  );
  return (
    <View style={styles.question}>
      <Hint icon="book-outline" text={phrases("leafHint")} />
      <Stage aspect={aspect} controls={controls} controlsHeight={target.min}>
        {({ width }) => (
          <Booklet
            uris={uris}
            open={open}
            width={width}
            onTurn={turnTo}
            onShape={setAspect}
            onReady={(page) => setLoaded((pages) => [...pages, page])}
            onFail={onFail}
          />
        )}
      </Stage>
    </View>
  );
}

export function FlipPageReview({ question, value }: ReviewProps<"flip_page">) {
  const phrases = usePhrases();
  const uris = useStimulusUris(question.mediaRefs);
  const { seconds } = useNumbers();
  const longestMs = Math.max(...value.map(({ ms }) => ms));
  return (
    <View style={styles.question}>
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
  question: { gap: space.md },
  controls: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: space.lg },
  position: { flexShrink: 1, minWidth: 110 },
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  thumbnail: { width: target.min, height: target.option },
  time: { flex: 1, gap: space.sm },
  words: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
});
