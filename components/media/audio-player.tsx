import { Notice } from "@/components/ui";
import { usePhrases } from "@/contexts/survey-context";

import { PlayerBar } from "./player-bar";
import { useAudioPlayback } from "./use-audio-playback";
import { usePlaybackEnd } from "./use-playback-events";

interface AudioPlayerProps {
  readonly uri: string;
  readonly name?: string;
  /** As measured while recording: a browser's recording does not state its own length. */
  readonly durationMs: number;
  readonly waveform?: readonly number[];
}

export function AudioPlayer({ uri, name, durationMs, waveform }: AudioPlayerProps) {
  const phrases = usePhrases();
  const playback = useAudioPlayback(uri);
  usePlaybackEnd(playback, () => playback.seek(0));

  if (playback.status === "failed") {
    return <Notice tone="danger" message={phrases("captureUnreadable")} />;
  }
  return (
    <PlayerBar playback={{ ...playback, durationMs }} name={name} waveform={waveform} seekable />
  );
}
