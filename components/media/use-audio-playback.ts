import { createAudioPlayer, useAudioPlayer } from "expo-audio";
import { useEffect, useState } from "react";

import { setAudioMode } from "@/lib/device/audio-mode";
import { expoAudioPlayer } from "@/lib/device/expo-media-players";
import type { MediaPlayer } from "@/lib/device/media-player.types";
import { joinPlayers } from "@/lib/services/recording/join-players";
import { soundFocus } from "@/lib/services/recording/sound-focus";

import type { Playback } from "./playback.types";
import { usePlayback } from "./use-playback";

/** Otherwise iOS ends the audio session just after a pause, and with it a recording that began. */
const PLAYER_OPTIONS = { keepAudioSessionActive: true };

export interface RecordedPart {
  readonly uri: string;
  readonly durationMs: number;
  readonly waveform?: readonly number[];
}

function useSoundPlayback(openPlayer: () => MediaPlayer): Playback {
  useEffect(() => {
    // On iOS this mode stops every recorder. Closing the microphone sets it too.
    if (!soundFocus.isMicrophoneOpen()) setAudioMode("playback").catch(() => undefined);
  }, []);
  return usePlayback(openPlayer);
}

export function useAudioPlayback(uri: string): Playback {
  const player = useAudioPlayer(uri, PLAYER_OPTIONS);
  return useSoundPlayback(() => expoAudioPlayer(player));
}

/** Plays the parts as one recording. They must stay the same for as long as the component lives. */
export function useRecordingPlayback(parts: readonly RecordedPart[]): Playback {
  const [opened] = useState(() =>
    parts.map(({ uri, durationMs }) => ({
      native: createAudioPlayer(uri, PLAYER_OPTIONS),
      durationMs,
    })),
  );
  const playback = useSoundPlayback(() =>
    joinPlayers(
      opened.map(({ native, durationMs }) => ({ player: expoAudioPlayer(native), durationMs })),
    ),
  );
  useEffect(() => () => opened.forEach(({ native }) => native.release()), [opened]);
  return playback;
}
