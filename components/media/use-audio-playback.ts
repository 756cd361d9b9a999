import { useAudioPlayer } from "expo-audio";
import { useEffect } from "react";

import { setAudioMode } from "@/lib/device/audio-mode";
import { expoAudioPlayer } from "@/lib/device/expo-media-players";
import { soundFocus } from "@/lib/services/recording/sound-focus";

import type { Playback } from "./playback.types";
import { usePlayback } from "./use-playback";

export function useAudioPlayback(uri: string): Playback {
  // Otherwise iOS ends the audio session just after a pause, and with it a recording that began.
  const player = useAudioPlayer(uri, { keepAudioSessionActive: true });
  useEffect(() => {
    if (!soundFocus.recording.get()) setAudioMode("playback").catch(() => undefined);
  }, []);
  return usePlayback(() => expoAudioPlayer(player));
}
