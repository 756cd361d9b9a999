import { useEffect, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { haptics, Icon, Text } from "@/components/ui";
import { iconSize, LARGEST_BAR_TEXT, space } from "@/constants/tokens";
import { usePhrases } from "@/contexts/survey-context";
import { useTheme } from "@/contexts/theme-context";
import { useInterval } from "@/hooks/use-interval";
import { useSignal } from "@/hooks/use-signal";
import type { LiveState } from "@/lib/services/interview/live-interview.types";

import type { PageScroll } from "./page-scroll";
import { useLive, type LiveProps } from "./use-live";
import { useRunnerMargins } from "./use-runner-margins";

/** Longer than the scroll to a problem takes, so that its message is not repeated on the way. */
const LOOK_EVERY_MS = 500;

const refusedQuestion = ({ page, refusal }: LiveState) =>
  page.questions.find(({ id }) => id === refusal?.questionId);

/** Scrolls to the first problem when Next is refused. Gives its message while that is out of view. */
function useHiddenMessage(live: LiveProps["live"], scroll: PageScroll) {
  const refusal = useLive(live, (state) => state.refusal);
  const key = useLive(live, (state) => refusedQuestion(state)?.key);
  const message = useLive(live, (state) => refusedQuestion(state)?.error);
  const [hiddenKey, setHiddenKey] = useState<string>();

  useEffect(() => {
    if (!refusal) return undefined;
    haptics.warning();
    Keyboard.dismiss();
    // A control that gives way to the message has done so by the next frame.
    const frame = requestAnimationFrame(() => key && void scroll.revealProblem(key));
    return () => cancelAnimationFrame(frame);
  }, [scroll, refusal, key]);

  const look = async () => setHiddenKey(key && (await scroll.showsMessage(key)) ? undefined : key);
  useInterval(() => void look(), message ? LOOK_EVERY_MS : null);
  return hiddenKey === key && message;
}

/** A strip under the scrolling page. It says that more follows, or why Next was refused. */
export function PageEdge({ live, scroll }: LiveProps & { readonly scroll: PageScroll }) {
  const { colors } = useTheme();
  const phrases = usePhrases();
  const { side } = useRunnerMargins();
  const message = useHiddenMessage(live, scroll);
  const hasMore = useSignal(scroll.hasMore);
  if (!message && !hasMore) return null;

  const { ink, fill } = message ? colors.danger : colors.brand;
  return (
    <View
      aria-hidden
      testID="page-edge"
      style={[styles.strip, { backgroundColor: fill, paddingHorizontal: side }]}
    >
      {message ? <Icon name="alert-circle" size={iconSize.small} color={ink} /> : null}
      <Text
        variant={message ? "label" : "pill"}
        color={ink}
        maxFontSizeMultiplier={LARGEST_BAR_TEXT}
        style={styles.words}
      >
        {message || phrases("moreBelow")}
      </Text>
      {hasMore && <Icon name="chevron-down" size={iconSize.pill} color={ink} />}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingVertical: space.xs,
  },
  words: { flexShrink: 1 },
});
