import { StyleSheet, View } from "react-native";

import { IconBadge, IconButton, Text, Touchable } from "@/components/ui";
import { radius, space, stroke } from "@/constants/tokens";
import { usePhrases } from "@/contexts/survey-context";
import { useTheme } from "@/contexts/theme-context";
import type { RosterCard as CardView } from "@/lib/engine";

interface RosterCardProps {
  readonly card: CardView;
  readonly onOpen: () => void;
  readonly onRemove: () => void;
}

export function RosterCard({ card, onOpen, onRemove }: RosterCardProps) {
  const { name, numberedName, done } = card;
  const { colors } = useTheme();
  const phrases = usePhrases();
  const status = phrases(done ? "done" : "rosterNotDone");
  const borderColor = done ? colors.outline : colors.warning.ink;
  return (
    <View role="listitem" style={[styles.card, { backgroundColor: colors.card, borderColor }]}>
      <Touchable aria-label={`${name}, ${status}`} onPress={onOpen} style={styles.opener}>
        <IconBadge icon={done ? "checkmark" : "pencil"} tone={done ? "success" : "warning"} />
        <View style={styles.words}>
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="support" color={done ? colors.textMuted : colors.warning.ink}>
            {name === numberedName ? status : `${numberedName} · ${status}`}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="trash-outline"
        label={phrases("rosterRemoveNamed", { name })}
        color={colors.textMuted}
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    paddingEnd: space.xs,
    borderRadius: radius.card,
    borderWidth: stroke.control,
  },
  opener: { flex: 1, flexDirection: "row", alignItems: "center", gap: space.md, padding: space.md },
  words: { flex: 1 },
});
