import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button, ConfirmDialog, haptics, Notice } from "@/components/ui";
import { space } from "@/constants/tokens";
import { useDevice } from "@/contexts/device-context";
import { useLocked } from "@/contexts/locked-context";
import { usePhrases } from "@/contexts/survey-context";
import { withoutPhoto } from "@/lib/engine/question-types/capture/snapshot";

import type { InputProps } from "../question.types";
import { CameraBlock, CameraBusy } from "./camera-block";
import { KeptActions } from "./kept-actions";
import { PermissionNotice } from "./permission-notice";
import { PhotoGrid } from "./photo-grid";
import { usePhotoCapture } from "./use-photo-capture";

export function SnapshotInput({ question, actions }: InputProps<"snapshot">) {
  const phrases = usePhrases();
  const { restart } = useDevice();
  const { take, busy, fault, denied } = usePhotoCapture({ question, actions });
  const [unwanted, setUnwanted] = useState<string | null>(null);
  const locked = useLocked();
  const { maxPhotos } = question.params;
  // A respondent must not look through the device's other photos.
  const allowEarlier = question.params.allowEarlier && !locked;
  const photos = question.value ?? [];
  const refused = denied || fault?.cause === "permissionNeeded";
  const failedRetake = photos.find((id) => id === fault?.replaces && !refused);
  const hasNextPlace = busy || (photos.length < maxPhotos && (!denied || allowEarlier));

  function remove() {
    if (unwanted === null) return;
    const { value, takenEarlier } = withoutPhoto(question, unwanted);
    actions.answer(value.length > 0 ? value : null, { takenEarlier });
    haptics.medium();
    setUnwanted(null);
  }

  const faultNotice = fault && !refused && (
    <Notice
      tone="danger"
      title={failedRetake && phrases("photoNotReplaced")}
      message={phrases(fault.cause)}
      action={
        fault.cause === "cameraStuck"
          ? { label: phrases("cameraRestart"), onPress: () => void restart() }
          : undefined
      }
    />
  );

  function renderActions(mediaId: string, name: string) {
    const named = (label: string) => ({ label, "aria-label": `${label}: ${name}` });
    return (
      <>
        {mediaId === failedRetake && faultNotice}
        <KeptActions
          redo={{
            ...named(phrases("photoRetake")),
            icon: "camera-outline",
            disabled: busy || denied,
            onPress: () => take("camera", mediaId),
          }}
          remove={{
            ...named(phrases("photoRemove")),
            disabled: busy,
            onPress: () => setUnwanted(mediaId),
          }}
        />
      </>
    );
  }

  return (
    <View style={styles.question}>
      {refused && <PermissionNotice to="camera" />}
      {(photos.length > 0 || hasNextPlace) && (
        <PhotoGrid
          question={question}
          value={photos}
          failedRetake={failedRetake}
          renderActions={renderActions}
        >
          {hasNextPlace && (
            <>
              {!failedRetake && faultNotice}
              {busy && <CameraBusy />}
              {!busy && !denied && (
                <CameraBlock
                  taken={photos.length}
                  maxPhotos={maxPhotos}
                  onPress={() => take("camera")}
                />
              )}
              {!busy && allowEarlier && (
                <Button
                  compact
                  variant="tonal"
                  icon="images-outline"
                  label={phrases("photoChoose")}
                  onPress={() => take("library")}
                />
              )}
            </>
          )}
        </PhotoGrid>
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

const styles = StyleSheet.create({ question: { gap: space.md } });
