import { StyleSheet, View } from "react-native";

import { AudioPlayer } from "@/components/media/audio-player";
import { Notice, Text } from "@/components/ui";
import { space } from "@/constants/tokens";
import { useMediaFile, usePhrases } from "@/contexts/survey-context";
import type { ValueOf } from "@/lib/engine";
import { isNearlySilent } from "@/lib/services/recording/waveform";

interface RecordingPartsProps {
  readonly parts: ValueOf<"audio_record">;
  /** While it can still be recorded again. */
  readonly warnOfSilence?: boolean;
}

/** One player for each file of a spoken answer. There are several only after an interruption. */
export function RecordingParts({ parts, warnOfSilence }: RecordingPartsProps) {
  const phrases = usePhrases();
  return parts.map((part, at) => (
    <Part
      key={part.mediaId}
      {...part}
      name={parts.length > 1 ? phrases("recordingPart", { number: at + 1 }) : undefined}
      warnOfSilence={warnOfSilence}
    />
  ));
}

interface PartProps extends Omit<RecordingPartsProps, "parts"> {
  readonly mediaId: string;
  readonly durationMs: number;
  readonly name?: string;
}

function Part({ mediaId, durationMs, name, warnOfSilence }: PartProps) {
  const phrases = usePhrases();
  const file = useMediaFile(mediaId);
  if (!file) return <Notice tone="danger" message={phrases("captureUnreadable")} />;
  return (
    <View style={styles.part}>
      {name && (
        <Text variant="label" muted>
          {name}
        </Text>
      )}
      <AudioPlayer uri={file.uri} name={name} durationMs={durationMs} waveform={file.waveform} />
      {warnOfSilence && file.waveform && isNearlySilent(file.waveform) && (
        <Notice tone="warning" icon="volume-mute-outline" message={phrases("recordingSilent")} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ part: { gap: space.sm } });
