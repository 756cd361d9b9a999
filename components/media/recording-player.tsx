import { Notice } from "@/components/ui";
import { usePhrases } from "@/contexts/survey-context";
import { recordedMs } from "@/lib/engine/question-types/capture/audio-record";
import { joinWaveforms } from "@/lib/services/recording/waveform";

import { PlayerBar } from "./player-bar";
import { useRecordingPlayback, type RecordedPart } from "./use-audio-playback";
import { usePlaybackEnd } from "./use-playback-events";

interface RecordingPlayerProps {
  /** Give the player a new `key` when these change. */
  readonly parts: readonly RecordedPart[];
  readonly name?: string;
}

export function RecordingPlayer({ parts, name }: RecordingPlayerProps) {
  const phrases = usePhrases();
  const playback = useRecordingPlayback(parts);
  usePlaybackEnd(playback, () => playback.seek(0));

  if (playback.status === "failed") {
    return <Notice tone="danger" message={phrases("captureUnreadable")} />;
  }
  return (
    <PlayerBar
      playback={{ ...playback, durationMs: recordedMs(parts) }}
      name={name}
      waveform={joinWaveforms(parts)}
      seekable
    />
  );
}
