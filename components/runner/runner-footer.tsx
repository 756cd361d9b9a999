import { StyleSheet, View } from "react-native";

import { Button, haptics, IconButton, Notice, Pill } from "@/components/ui";
import { maxWidth, space, stroke } from "@/constants/tokens";
import { usePhrases } from "@/contexts/survey-context";
import { useTheme } from "@/contexts/theme-context";
import { useLayout } from "@/hooks/use-layout";

import { isTaken, mayGoBack, mayGoOn } from "./page-state";
import { SaveFailure } from "./save-failure";
import { useLive, type LiveProps } from "./use-live";
import { useAutoAdvance, usePageClock } from "./use-page-clock";
import { useRunnerMargins } from "./use-runner-margins";

const LAST_SECONDS = 5;

export function RunnerFooter({ live }: LiveProps) {
  const { colors } = useTheme();
  const phrases = usePhrases();
  const { isNarrow, hasLargeText } = useLayout();
  // Large text on a phone leaves room for one word only.
  const cramped = isNarrow && hasLargeText;
  const { isShort, insets, contentWidth } = useRunnerMargins();
  const bar = isShort ? space.xs : space.md;
  const isLast = useLive(live, ({ page }) => page.isLast);
  const pageError = useLive(live, ({ page }) => page.error);
  const canGoBack = useLive(live, mayGoBack);
  const canGoOn = useLive(live, mayGoOn);
  const { untilNext, untilTimeUp } = usePageClock(live);
  useAutoAdvance(live);
  // On a phone on its side, two disabled buttons would cost a stimulus a quarter of its height.
  const givesWay = useLive(live, (state) => isShort && isTaken(state) && !state.saveFailed);

  function next() {
    haptics.light();
    void live.next();
  }

  if (givesWay) return <View style={{ height: insets.bottom }} />;
  return (
    <View
      style={[
        styles.footer,
        { paddingTop: bar, paddingBottom: insets.bottom + bar },
        { backgroundColor: colors.page, borderColor: colors.outline },
      ]}
    >
      <View style={[styles.column, { width: Math.min(contentWidth, maxWidth.reading) }]}>
        <SaveFailure live={live} />
        {pageError !== null && <Notice tone="danger" message={pageError} />}
        {(untilNext > 0 || untilTimeUp !== null) && (
          <View role="timer" style={styles.clock}>
            <Pill
              icon="timer-outline"
              tone={untilTimeUp !== null && untilTimeUp <= LAST_SECONDS ? "warning" : "neutral"}
              label={
                untilNext > 0
                  ? phrases("secondsUntilNext", { seconds: untilNext })
                  : phrases("secondsOnPage", { seconds: untilTimeUp ?? 0 })
              }
            />
          </View>
        )}
        <View style={styles.buttons}>
          {cramped ? (
            <IconButton
              variant="tonal"
              icon="arrow-back"
              label={phrases("back")}
              disabled={!canGoBack}
              onPress={live.back}
              style={styles.arrow}
            />
          ) : (
            <Button
              variant="outlined"
              icon={isNarrow ? undefined : "arrow-back"}
              label={phrases("back")}
              disabled={!canGoBack}
              onPress={live.back}
              style={styles.back}
            />
          )}
          <Button
            trailingIcon={cramped ? undefined : isLast ? "checkmark" : "arrow-forward"}
            label={phrases(isLast ? "finish" : "next")}
            disabled={!canGoOn || untilNext > 0}
            onPress={next}
            style={styles.next}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: "center", borderTopWidth: stroke.card },
  column: { gap: space.md },
  clock: { alignSelf: "center" },
  buttons: { flexDirection: "row", gap: space.md },
  back: { minWidth: "32%", maxWidth: "50%" },
  arrow: { alignSelf: "center" },
  next: { flex: 1 },
});
