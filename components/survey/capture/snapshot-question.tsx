import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button, ConfirmDialog, haptics, Notice, Text } from "@/components/ui";
import { space } from "@/constants/tokens";
import { withoutPhoto } from "@/lib/engine/question-types/capture/snapshot";

import type { InputProps } from "../question.types";
import { usePhrases } from "../survey-context";
import { CameraBlock, CameraBusy } from "./camera-block";
import { PermissionNotice } from "./permission-notice";
import { PhotoGrid } from "./photo-grid";
import { usePhotoCapture } from "./use-photo-capture";

export function SnapshotInput({ question, actions }: InputProps<"snapshot">) {
  const phrases = usePhrases();
  const { take, busy, fault, denied } = usePhotoCapture({ question, actions });
  const [unwanted, setUnwanted] = useState<string | null>(null);
  const { maxPhotos, allowEarlier } = question.params;
  const photos = question.value ?? [];
  const canAdd = photos.length < maxPhotos && !busy;

  function remove() {
    if (unwanted === null) return;
    const { value, takenEarlier } = withoutPhoto(question, unwanted);
    actions.answer(value.length > 0 ? value : null, { takenEarlier });
    haptics.medium();
    setUnwanted(null);
  }

  const renderActions = (mediaId: string, name: string) => (
    <View style={styles.actions}>
      <Button
        compact
        variant="tonal"
        icon="camera-outline"
        label={phrases("photoRetake")}
        aria-label={`${phrases("photoRetake")}: ${name}`}
        disabled={busy || denied}
        onPress={() => take("camera", mediaId)}
        style={styles.action}
      />
      <Button
        compact
        variant="dangerTonal"
        icon="trash-outline"
        label={phrases("photoRemove")}
        aria-label={`${phrases("photoRemove")}: ${name}`}
        disabled={busy}
        onPress={() => setUnwanted(mediaId)}
        style={styles.action}
      />
    </View>
  );

  return (
    <View style={styles.question}>
      {photos.length > 0 && maxPhotos > 1 && (
        <Text variant="support" muted>
          {phrases("photoCount", { number: photos.length, total: maxPhotos })}
        </Text>
      )}
      {photos.length > 0 && (
        <PhotoGrid question={question} value={photos} renderActions={renderActions} />
      )}
      {denied && <PermissionNotice to="camera" />}
      {fault && <Notice tone="danger" message={phrases(fault)} />}
      {busy && <CameraBusy />}
      {canAdd &&
        !denied &&
        (photos.length === 0 ? (
          <CameraBlock maxPhotos={maxPhotos} onPress={() => take("camera")} />
        ) : (
          <Button icon="camera" label={phrases("photoAdd")} onPress={() => take("camera")} />
        ))}
      {canAdd && allowEarlier && (
        <Button
          variant="tonal"
          icon="images-outline"
          label={phrases("photoChoose")}
          onPress={() => take("library")}
        />
      )}
      <ConfirmDialog
        visible={unwanted !== null}
        icon="trash-outline"
        destructive
        title={phrases("photoRemoveTitle")}
        message={phrases("captureGoneForGood")}
        confirmLabel={phrases("photoRemove")}
        cancelLabel={phrases("captureKeep")}
        onConfirm={remove}
        onCancel={() => setUnwanted(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  question: { gap: space.md },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  action: { flexGrow: 1, minWidth: "40%" },
});
