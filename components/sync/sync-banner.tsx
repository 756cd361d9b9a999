import { StyleSheet, View } from "react-native";

import { Icon, Text, Touchable } from "@/components/ui";
import { iconSize, radius, space, stroke } from "@/constants/tokens";
import { syncWording } from "@/constants/wording/sync";
import { useTheme } from "@/contexts/theme-context";
import { useLayout } from "@/hooks/use-layout";
import { selectOnline } from "@/store/connection.slice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectSendReport, sendData, syncSheetOpened } from "@/store/sync.slice";

import { ProgressRing } from "./progress-ring";
import { useProblemTitle } from "./use-problem-title";
import { useSendHeadline } from "./use-send-headline";

const RING_SIZE = 40;

/** Says what is waiting, being sent or has failed. A tap opens the Sync sheet. */
export function SyncBanner() {
  const dispatch = useAppDispatch();
  const online = useAppSelector(selectOnline);
  const report = useAppSelector(selectSendReport);
  const { tone, icon, title, ...headline } = useSendHeadline(report);
  const { ink, fill } = useTheme().colors[tone];
  const problemTitle = useProblemTitle();
  const { isNarrow, hasLargeText } = useLayout();
  if (report.status === "empty" || report.status === "sent") return null;

  const tapSends = report.status === "waiting" && online;
  // Between the ring and Send, large text would get one word to a line.
  const showsRing = !(tapSends && isNarrow && hasLargeText);
  const causes = report.causes.map(problemTitle).join(" · ");
  return (
    <Touchable
      testID="sync-banner"
      onPress={() => (tapSends ? dispatch(sendData()) : dispatch(syncSheetOpened()))}
      style={[styles.banner, { backgroundColor: fill }]}
    >
      {showsRing && (
        <ProgressRing value={report.fraction} size={RING_SIZE} tone={tone}>
          <Icon name={icon} size={iconSize.small} color={ink} />
        </ProgressRing>
      )}
      <View style={styles.words}>
        <Text variant="label" color={ink}>
          {title}
        </Text>
        <Text variant="caption" color={ink} tabular>
          {report.status === "failed" ? causes : headline.detail}
        </Text>
      </View>
      {tapSends ? (
        <View style={[styles.action, { borderColor: ink }]}>
          <Text variant="label" color={ink}>
            {syncWording.send}
          </Text>
        </View>
      ) : (
        <Icon name="chevron-forward" size={iconSize.small} color={ink} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    padding: space.md,
    borderRadius: radius.field,
  },
  words: { flex: 1 },
  action: {
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.round,
    borderWidth: stroke.control,
  },
});
