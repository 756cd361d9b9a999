import { StyleSheet, View } from "react-native";

import { Icon, Text } from "@/components/ui";
import { iconSize, radius, space, stroke } from "@/constants/tokens";
import { useLocked } from "@/contexts/locked-context";
import { usePhrases } from "@/contexts/survey-context";
import { useTheme } from "@/contexts/theme-context";
import type { RichText as TextRuns } from "@/lib/engine";

import { RichText } from "./rich-text";

/** For the interviewer alone, so it must not look like anything that is read out. */
export function Instruction({ runs }: { readonly runs: TextRuns }) {
  const { colors } = useTheme();
  const phrases = usePhrases();
  if (useLocked()) return null;
  return (
    <View role="note" style={[styles.box, { borderColor: colors.controlOutline }]}>
      <Icon name="clipboard-outline" size={iconSize.small} color={colors.textMuted} />
      <Text variant="label" muted style={styles.words}>
        {phrases("forInterviewer")} · <RichText variant="support" runs={runs} />
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: "row",
    gap: space.sm,
    marginBottom: space.xxs,
    paddingHorizontal: space.sm,
    paddingVertical: 6,
    borderRadius: radius.field,
    borderWidth: stroke.card,
    borderStyle: "dashed",
  },
  words: { flex: 1 },
});
