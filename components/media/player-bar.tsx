import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { DirectionView, IconButton, Text } from "@/components/ui";
import { space } from "@/constants/tokens";
import { usePhrases } from "@/contexts/survey-context";
import { useInterval } from "@/hooks/use-interval";
import { useSignal } from "@/hooks/use-signal";
import { soundFocus } from "@/lib/services/recording/sound-focus";

import { clockLength, clockTime } from "./clock-time";
import type { Playback } from "./playback.types";
import { SeekBar } from "./seek-bar";

const PLAYING_REFRESH_MS = 80;
/** A paused player's position still changes when it is rewound or resumed. */
const RESTING_REFRESH_MS = 300;

interface PlayerBarProps {
  readonly playback: Playback;
  /** Tells several players on one page apart for a screen reader. */
  readonly name?: string;
  readonly waveform?: readonly number[];
  readonly seekable?: boolean;
  readonly disabled?: boolean;
}

/** The controls of every sound and video. Time runs from left to right in every language. */
export function PlayerBar({
  playback,
  name,
  waveform,
  seekable = false,
  disabled,
}: PlayerBarProps) {
  const phrases = usePhrases();
  const recording = useSignal(soundFocus.recording);
  const [positionMs, setPositionMs] = useState(0);
  const [scrubbedMs, setScrubbedMs] = useState<number | null>(null);
  const playing = playback.status === "playing";
  useInterval(
    () => setPositionMs(playback.positionMs()),
    playing ? PLAYING_REFRESH_MS : RESTING_REFRESH_MS,
  );

  const seek = (toMs: number) => {
    playback.seek(toMs);
    setPositionMs(toMs);
    setScrubbedMs(null);
  };
  const named = (label: string) => (name ? `${label}: ${name}` : label);
  const shownMs = scrubbedMs ?? positionMs;
  const position = clockTime(shownMs);
  const length = clockLength(playback.durationMs);

  return (
    <DirectionView direction="ltr" style={styles.row}>
      <IconButton
        variant="filled"
        icon={playing ? "pause" : "play"}
        label={named(phrases(playing ? "playPause" : "play"))}
        disabled={disabled || recording || playback.status === "loading"}
        onPress={playing ? playback.pause : playback.play}
      />
      <View style={styles.timeline}>
        <SeekBar
          label={named(phrases("playPosition"))}
          valueText={phrases("playPositionOf", { position, length })}
          positionMs={shownMs}
          durationMs={playback.durationMs}
          waveform={waveform}
          seekable={seekable}
          onScrub={setScrubbedMs}
          onSeek={seek}
        />
        <View aria-hidden style={[styles.times, !waveform && styles.underTrack]}>
          <Text variant="pill" muted tabular>
            {position}
          </Text>
          <Text variant="pill" muted tabular>
            {length}
          </Text>
        </View>
      </View>
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: space.md },
  timeline: { flex: 1 },
  times: {
    flexDirection: "row",
    justifyContent: "space-between",
    marginTop: space.xxs,
    pointerEvents: "none",
  },
  underTrack: { marginTop: -space.lg },
});
