import { use } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, Text } from "@/components/ui";
import { iconSize, space } from "@/constants/tokens";
import { usePhrases, useRoom } from "@/contexts/survey-context";
import { useTheme } from "@/contexts/theme-context";
import { useLayout } from "@/hooks/use-layout";
import { useSignal } from "@/hooks/use-signal";

import { FrameSlotsContext, type HintProps } from "./hint";
import { StatusPill } from "./status-pill";

const ONE_ROW_FROM = { withButton: 560, plain: 280 };
const MARK_BESIDE_COUNT_FROM = 320;

interface GuideLineProps {
  readonly required: boolean;
  readonly refused: boolean;
  /** Shown unless the control renders a `Hint`. */
  readonly hint?: HintProps;
}

/** The required mark, the hint, the count and Undo, together under the question's text. */
export function GuideLine({ required, refused, ...props }: GuideLineProps) {
  const { colors } = useTheme();
  const phrases = usePhrases();
  const { width } = useRoom();
  const { hasLargeText } = useLayout();
  const hint = useSignal(use(FrameSlotsContext).hint) ?? props.hint;
  const mark = required && (
    <Text variant="label" color={refused ? colors.danger.ink : colors.link}>
      {phrases("requiredMark")}
    </Text>
  );
  if (!hint) return mark;

  const { text, icon, status, done = false, during, button, tools } = hint;
  const pill = status ? <StatusPill {...{ status, done, during }} testID="status" /> : null;
  const twoRows =
    pill !== null && width / (hasLargeText ? 2 : 1) < ONE_ROW_FROM[button ? "withButton" : "plain"];
  const markLeadsHint = !twoRows || width < MARK_BESIDE_COUNT_FROM || hasLargeText;
  return (
    <View style={styles.line}>
      <View style={styles.words}>
        <View
          aria-hidden={Boolean(tools)}
          style={[twoRows ? styles.rows : styles.row, Boolean(tools) && styles.hidden]}
        >
          {twoRows ? (
            <View style={styles.row}>
              {!markLeadsHint && mark && <View>{mark}</View>}
              {pill}
            </View>
          ) : (
            icon && !mark && <Icon name={icon} size={iconSize.small} color={colors.textMuted} />
          )}
          <Text variant="support" muted style={!twoRows && styles.grow}>
            {markLeadsHint && mark && <>{mark} · </>}
            {text}
          </Text>
          {!twoRows && pill && <View style={styles.count}>{pill}</View>}
        </View>
        {tools ? <View style={[StyleSheet.absoluteFill, styles.row]}>{tools}</View> : null}
      </View>
      {button ? <View style={styles.button}>{button}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row" },
  words: { flex: 1, justifyContent: "center" },
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  rows: { gap: space.xxs },
  grow: { flex: 1 },
  count: { maxWidth: "60%" },
  hidden: { opacity: 0 },
  // The icon, not its touch target, lines up with the margin.
  button: { alignSelf: "center", marginEnd: -space.md },
});
