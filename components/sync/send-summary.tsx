import { StyleSheet, View } from "react-native";

import { LapsedSignIn } from "@/components/sign-in/lapsed-sign-in";
import { Icon, Notice, Text } from "@/components/ui";
import { iconSize, space } from "@/constants/tokens";
import { SEND_PROBLEMS } from "@/constants/wording/send-problems";
import { syncWording } from "@/constants/wording/sync";
import { visitsWording } from "@/constants/wording/visits";
import { useTheme } from "@/contexts/theme-context";
import { useAnnouncement } from "@/hooks/use-announcement";
import type { SendReport } from "@/lib/services/sync/send-report";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectPausedCount } from "@/store/interviews.slice";
import { selectFailedTraces, sendData } from "@/store/sync.slice";

import { ProgressRing } from "./progress-ring";
import { useSendHeadline } from "./use-send-headline";

const RING_SIZE = 68;

/** The top of the Sync sheet: how far sending has come, and what to do about each cause of failure. */
export function SendSummary({ report }: { readonly report: SendReport }) {
  const dispatch = useAppDispatch();
  const { tone, icon, title, detail } = useSendHeadline(report);
  const { ink } = useTheme().colors[tone];
  const paused = useAppSelector(selectPausedCount);
  const failedTraces = useAppSelector(selectFailedTraces);
  const { visits, counts } = report;
  const percent = Math.floor(report.fraction * 100);
  useAnnouncement(title);

  return (
    <View style={styles.summary}>
      <View style={styles.headline}>
        <ProgressRing value={report.fraction} size={RING_SIZE} tone={tone}>
          {report.status === "sending" ? (
            <View
              accessible
              role="progressbar"
              aria-label={syncWording.overallProgress}
              aria-valuemin={0}
              aria-valuemax={100}
              aria-valuenow={percent}
            >
              <Text variant="strong" color={ink} tabular maxFontSizeMultiplier={1.2}>
                {percent}%
              </Text>
            </View>
          ) : (
            <Icon name={icon} size={iconSize.tile} color={ink} />
          )}
        </ProgressRing>
        <View style={styles.words}>
          <Text role="status" variant="figure">
            {title}
          </Text>
          <Text variant="support" muted tabular>
            {detail}
          </Text>
        </View>
      </View>
      {tone === "success" && paused > 0 && (
        <Notice
          icon="pause"
          title={syncWording.paused({ count: paused })}
          message={syncWording.pausedAdvice}
        />
      )}
      <LapsedSignIn onRenewed={() => dispatch(sendData())} />
      {report.causes
        .filter((cause) => cause !== "lapsed")
        .map((cause) => (
          <Notice key={cause} tone="danger" message={SEND_PROBLEMS[cause].advice} />
        ))}
      {visits.waiting > 0 && counts.sent < report.interviews.length && (
        <Notice
          tone="warning"
          icon="footsteps-outline"
          message={visitsWording.unsent({ count: visits.waiting })}
        />
      )}
      {failedTraces > 0 && (
        <Notice
          tone="warning"
          icon="trash-outline"
          message={syncWording.tracesWaiting({ count: failedTraces })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.md, paddingBottom: space.xs },
  headline: { flexDirection: "row", alignItems: "center", gap: space.lg, paddingBottom: space.xs },
  words: { flex: 1, gap: space.xxs },
});
