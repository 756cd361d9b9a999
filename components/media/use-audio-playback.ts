import { useEventListener } from "expo";
import { useAudioPlayer, useAudioPlayerStatus } from "expo-audio";
import { useEffect, useRef, useState } from "react";

import { useStayAwake } from "@/hooks/use-stay-awake";
import { setAudioMode } from "@/lib/device/audio-mode";
import { createSignal } from "@/utils/signal";

import type { Playback } from "./playback.types";
import { soundFocus } from "./sound-focus";
import { useSoleSound } from "./use-sole-sound";

export function useAudioPlayback(uri: string): Playback {
  // Otherwise iOS ends the audio session just after a pause, and with it a recording that began.
  const player = useAudioPlayer(uri, { keepAudioSessionActive: true });
  const { duration, isLoaded } = useAudioPlayerStatus(player);
  const { play, pause } = useSoleSound(player);
  const [playing, setPlaying] = useState(false);
  const [failed, setFailed] = useState(false);
  const [endings] = useState(() => createSignal(0));
  const atEnd = useRef(false);

  useStayAwake(playing);
  useEffect(() => {
    if (!soundFocus.recording.get()) setAudioMode("playback").catch(() => undefined);
  }, []);

  useEventListener(player, "playbackStatusUpdate", (status) => {
    if (status.error) setFailed(true);
    setPlaying(player.playing && !status.didJustFinish);
    // A browser repeats "just finished" for as long as it rests at the end.
    const ended = status.didJustFinish && !atEnd.current;
    atEnd.current = status.didJustFinish;
    if (!ended) return;
    // Android would play on after the next seek.
    player.pause();
    endings.set(endings.get() + 1);
  });

  return {
    status: failed ? "failed" : playing ? "playing" : isLoaded ? "ready" : "loading",
    durationMs: Math.round(duration * 1000) || 0,
    endings,
    positionMs: () => Math.round(player.currentTime * 1000),
    seek: (positionMs) => void player.seekTo(positionMs / 1000, 0, 0),
    play,
    pause,
  };
}
