import { useEffect, useEffectEvent, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button, Card, ConfirmDialog, Notice, showToast, Spinner, Text } from "@/components/ui";
import { space } from "@/constants/tokens";
import { commonWording } from "@/constants/wording/common";
import { formatBytes } from "@/constants/wording/formats";
import { storageWording as wording } from "@/constants/wording/settings";
import { useAttempt } from "@/hooks/use-attempt";
import type { StorageUse } from "@/lib/services/sync/storage.service";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { deleteSentData, measureStorage, selectSettings } from "@/store/settings.slice";
import { syncSlice } from "@/store/sync.slice";

import { StorageBreakdown } from "./storage-breakdown";

interface DeleteSentDialogProps {
  readonly storage: StorageUse;
  readonly onClosed: () => void;
}

function DeleteSentDialog({ storage, onClosed }: DeleteSentDialogProps) {
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const [visible, setVisible] = useState(true);

  async function remove() {
    await dispatch(deleteSentData());
    setVisible(false);
    showToast(wording.deleted);
  }

  return (
    <ConfirmDialog
      destructive
      visible={visible}
      icon="trash-outline"
      title={wording.confirmTitle}
      message={wording.confirm({ count: storage.sentCount, size: formatBytes(storage.sentBytes) })}
      confirmLabel={wording.delete}
      busy={attempt.busy}
      onConfirm={() => attempt.run(remove)}
      onCancel={() => setVisible(false)}
      onHidden={onClosed}
    >
      {attempt.failed && <Notice tone="danger" message={wording.failed} />}
    </ConfirmDialog>
  );
}

export function StorageCard() {
  const dispatch = useAppDispatch();
  const { storage } = useAppSelector(selectSettings);
  const sending = useAppSelector((state) => syncSlice.selectSlice(state).progress.running);
  const measuring = useAttempt();
  const [confirming, setConfirming] = useState<StorageUse | null>(null);

  const measure = () => measuring.run(() => dispatch(measureStorage()));
  const onFiguresStale = useEffectEvent(measure);
  // Sending moves bytes from unsent to sent.
  useEffect(() => onFiguresStale(), [sending]);

  return (
    <Card>
      {storage && <StorageBreakdown {...storage} />}
      {!storage && !measuring.failed && (
        <View style={styles.measuring}>
          <Spinner label={wording.measuring} />
        </View>
      )}
      {measuring.failed && (
        <Notice
          tone="danger"
          message={wording.notMeasured}
          action={{ label: commonWording.tryAgain, onPress: measure }}
        />
      )}
      <View style={styles.action}>
        <Button
          variant="dangerTonal"
          icon="trash-outline"
          label={wording.deleteSent}
          disabled={!storage?.sentCount}
          onPress={() => setConfirming(storage)}
        />
        <Text variant="caption" muted center>
          {storage?.sentCount === 0 ? wording.nothingSent : wording.deleteHint}
        </Text>
      </View>
      {confirming && <DeleteSentDialog storage={confirming} onClosed={() => setConfirming(null)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  // As high as the figures, so that the button does not move when they come.
  measuring: { height: 146, justifyContent: "center" },
  action: { gap: space.sm },
});
