import { StyleSheet, View } from "react-native";

import { IconButton, ProgressBar, Text } from "@/components/ui";
import { space, target } from "@/constants/tokens";
import { usePhrases } from "@/contexts/survey-context";
import { useTheme } from "@/contexts/theme-context";
import { useAnnouncement } from "@/hooks/use-announcement";

import type { ShownSet } from "./use-shown-set";

/** The arrows' touch targets reach into the gaps above and below the bar. */
export const SET_BAR_HEIGHT = target.min - 2 * space.xs;

export function SetBar({ set }: { readonly set: ShownSet }) {
  const { index, total, furthest, done, show } = set;
  const { colors } = useTheme();
  const phrases = usePhrases();
  const isOver = done === total && index === total - 1;
  const status = isOver ? phrases("setsDone") : phrases("setOf", { number: index + 1, total });
  useAnnouncement(total > 1 && done > 0 ? status : undefined);
  if (total === 1) return null;
  return (
    <View style={styles.bar}>
      <IconButton
        icon="chevron-back"
        label={phrases("previousSet")}
        repeats
        disabled={index === 0}
        onPress={() => show(index - 1)}
      />
      <View style={styles.status}>
        <Text variant="label" color={isOver ? colors.success.ink : colors.text} center tabular>
          {status}
        </Text>
        <ProgressBar
          value={done / total}
          label={status}
          color={isOver ? colors.success.ink : undefined}
          style={styles.progress}
        />
      </View>
      <IconButton
        icon="chevron-forward"
        label={phrases("followingSet")}
        repeats
        disabled={index === furthest}
        onPress={() => show(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    marginVertical: -space.xs,
  },
  status: { flex: 1, maxWidth: 240, gap: space.xs },
  progress: { height: space.xs },
});
