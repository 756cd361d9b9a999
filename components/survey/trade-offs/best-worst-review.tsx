import { StyleSheet, View } from "react-native";

import { Pill, Text } from "@/components/ui";
import { space } from "@/constants/tokens";
import { usePhrases } from "@/contexts/survey-context";

import type { ReviewProps } from "../question.types";
import { END_ICONS, useEndLabels } from "./best-worst-row";

export function BestWorstReview({
  question: { options, params },
  value,
}: ReviewProps<"best_worst">) {
  const phrases = usePhrases();
  const endLabels = useEndLabels(params);
  return (
    <View style={styles.sets}>
      {value.map(({ shown, best, worst }, index) => (
        <View key={index}>
          <Text variant="pill" muted>
            {phrases("setOf", { number: index + 1, total: params.design.length })}
          </Text>
          {shown.map((code) => (
            <View key={code} style={styles.row}>
              <Text
                variant={code === best || code === worst ? "label" : "support"}
                muted={code !== best && code !== worst}
                style={styles.label}
              >
                {options.find((option) => option.code === code)?.label ?? code}
              </Text>
              {code === best && (
                <Pill icon={END_ICONS.best} tone="success" label={endLabels.best} />
              )}
              {code === worst && <Pill icon={END_ICONS.worst} label={endLabels.worst} />}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sets: { gap: space.lg },
  row: { flexDirection: "row", alignItems: "center", gap: space.sm, paddingVertical: space.xxs },
  label: { flex: 1, paddingVertical: 3 },
});
