import { useEffect, useRef } from "react";
import { FlatList, StyleSheet } from "react-native";

import { Button, haptics, Sheet, Text } from "@/components/ui";
import { space } from "@/constants/tokens";
import { syncWording as words } from "@/constants/wording/sync";
import { useNow } from "@/hooks/use-now";
import { useStayAwake } from "@/hooks/use-stay-awake";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import {
  retrySending,
  selectSendReport,
  selectSyncSheetOpen,
  sendData,
  syncSheetClosed,
} from "@/store/sync.slice";

import { SendRow } from "./send-row";
import { SendSummary } from "./send-summary";

/** Only watches the run, so closing it stops nothing. */
export function SyncSheet() {
  const dispatch = useAppDispatch();
  const visible = useAppSelector(selectSyncSheetOpen);
  return (
    <Sheet
      visible={visible}
      title={words.title}
      onClose={() => dispatch(syncSheetClosed())}
      scroll={false}
      footer={<NextStep />}
    >
      <SendList />
    </Sheet>
  );
}

function SendList() {
  const report = useAppSelector(selectSendReport);
  const now = useNow();
  const wasSending = useRef(false);
  // A locked screen suspends the app, and its uploads with it.
  useStayAwake(report.status === "sending");

  useEffect(() => {
    if (wasSending.current && report.status === "sent") haptics.success();
    if (wasSending.current && report.status === "failed") haptics.error();
    wasSending.current = report.status === "sending";
  }, [report.status]);

  return (
    <FlatList
      tabIndex={0}
      data={report.interviews}
      keyExtractor={({ interview }) => interview.id}
      renderItem={({ item }) => <SendRow report={item} now={now} />}
      ListHeaderComponent={<SendSummary report={report} />}
      windowSize={3}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

function NextStep() {
  const dispatch = useAppDispatch();
  const { status, counts } = useAppSelector(selectSendReport);

  if (counts.failed > 0 || status === "failed") {
    return <Button label={words.retry} icon="refresh" onPress={() => dispatch(retrySending())} />;
  }
  if (status === "sending") {
    return (
      <Text variant="support" muted center style={styles.hint}>
        {words.closingStopsNothing}
      </Text>
    );
  }
  if (status === "waiting") {
    const send = () => dispatch(sendData());
    return <Button label={words.sendNow} icon="cloud-upload-outline" onPress={send} />;
  }
  return <Button label={words.done} onPress={() => dispatch(syncSheetClosed())} />;
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  content: { padding: space.lg, paddingTop: space.xs },
  // As high as the button that takes its place, so that the sheet does not jump.
  hint: { paddingVertical: space.lg },
});
