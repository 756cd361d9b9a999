import { StyleSheet, View } from "react-native";

import { Notice, Pill } from "@/components/ui";
import { maxWidth, space, stroke } from "@/constants/tokens";
import { usePhrases } from "@/contexts/survey-context";
import { useLayout } from "@/hooks/use-layout";

import { OnBar, useBarColors } from "./bar-colors";
import { PageButtons } from "./page-buttons";
import { SaveFailure } from "./save-failure";
import { useLive, type LiveProps } from "./use-live";
import { useAutoAdvance, usePageClock } from "./use-page-clock";
import { useRunnerMargins } from "./use-runner-margins";

const LAST_SECONDS = 5;

export function RunnerFooter({ live }: LiveProps) {
  const colors = useBarColors();
  const phrases = usePhrases();
  const { isLow } = useLayout();
  const { isShort, insets, contentWidth } = useRunnerMargins();
  const bar = isShort ? space.xs : isLow ? space.sm : space.md;
  const pageError = useLive(live, ({ page }) => page.error);
  const saveFailed = useLive(live, (state) => state.saveFailed);
  const { untilNext, untilTimeUp } = usePageClock(live);
  useAutoAdvance(live);

  const timed = untilNext > 0 || untilTimeUp !== null;
  const isEmpty = isShort && !timed && !saveFailed && pageError === null;
  if (isEmpty) return <View style={{ height: insets.bottom }} />;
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
        {timed && (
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
        {!isShort && (
          <OnBar>
            <PageButtons live={live} />
          </OnBar>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: "center", borderTopWidth: stroke.card },
  column: { gap: space.sm },
  clock: { alignSelf: "center" },
});
