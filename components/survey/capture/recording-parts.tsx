import { use } from "react";

import { RecordingPlayer } from "@/components/media/recording-player";
import { Notice } from "@/components/ui";
import { MediaContext, usePhrases } from "@/contexts/survey-context";
import { own, type ValueOf } from "@/lib/engine";
import { isNearlySilent } from "@/lib/services/recording/waveform";

interface RecordingPartsProps {
  readonly parts: ValueOf<"audio_record">;
  /** Tells two recordings of one question apart for a screen reader. */
  readonly name?: string;
  /** Set while it can still be recorded again. */
  readonly warnOfSilence?: boolean;
}

/** One player for all files of a spoken answer. There are several only after an interruption. */
export function RecordingParts({ parts, name, warnOfSilence }: RecordingPartsProps) {
  const phrases = usePhrases();
  const media = use(MediaContext);
  const found = parts.flatMap(({ mediaId, durationMs }) => {
    const file = own(media, mediaId);
    return file ? [{ ...file, durationMs }] : [];
  });
  const levels = found.flatMap(({ waveform }) => waveform ?? []);
  return (
    <>
      {found.length > 0 && (
        <RecordingPlayer key={found.map(({ uri }) => uri).join()} parts={found} name={name} />
      )}
      {found.length < parts.length && (
        <Notice tone="danger" message={phrases("captureUnreadable")} />
      )}
      {warnOfSilence && levels.length > 0 && isNearlySilent(levels) && (
        <Notice tone="warning" icon="volume-mute-outline" message={phrases("recordingSilent")} />
      )}
    </>
  );
}
