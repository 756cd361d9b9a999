import { useEffect, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { haptics, Icon, Text } from "@/components/ui";
import { maxWidth, radius, shadow, space } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";
import type { LiveState } from "@/lib/services/interview/live-interview.types";

import type { PageScroll } from "./page-scroll";
import { useLive, type LiveProps } from "./use-live";
import { useRunnerMargins } from "./use-runner-margins";

interface ProblemPointerProps extends LiveProps {
  readonly scroll: PageScroll;
}

const FLOATS_FOR_MS = 6000;

const refusedQuestion = ({ page, refusal }: LiveState) =>
  page.questions.find(({ id }) => id === refusal?.questionId);

/**
 * Scrolls to the first problem when Next is refused. A question taller than the screen has its
 * message out of sight, so that is repeated here, floating for a while above the footer.
 */
export function ProblemPointer({ live, scroll }: ProblemPointerProps) {
  const { danger } = useTheme().colors;
  const { contentWidth } = useRunnerMargins();
  const refusal = useLive(live, (state) => state.refusal);
  const message = useLive(live, (state) => refusedQuestion(state)?.error);
  const [outOfSight, setOutOfSight] = useState<typeof refusal>(null);

  useEffect(() => {
    if (!refusal) return;
    haptics.warning();
    Keyboard.dismiss();
    const question = refusedQuestion(live.state.get());
    if (!question) return;
    void scroll.revealProblem(question.key).then((seen) => setOutOfSight(seen ? null : refusal));
  }, [live, scroll, refusal]);

  useEffect(() => {
    if (!outOfSight) return undefined;
    const timer = setTimeout(() => setOutOfSight(null), FLOATS_FOR_MS);
    return () => clearTimeout(timer);
  }, [outOfSight]);

  if (!message || !refusal || outOfSight !== refusal) return null;
  return (
    <View
      aria-hidden
      style={[
        styles.pointer,
        { maxWidth: Math.min(contentWidth, maxWidth.reading), backgroundColor: danger.ink },
      ]}
    >
      <Icon name="alert-circle" color={danger.fill} />
      <Text variant="label" color={danger.fill} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pointer: {
    position: "absolute",
    bottom: space.md,
    alignSelf: "center",
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.tile,
    boxShadow: shadow.low,
    pointerEvents: "none",
  },
  message: { flexShrink: 1 },
});
