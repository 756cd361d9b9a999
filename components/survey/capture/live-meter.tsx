import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { clamp } from "@/components/gestures/geometry";
import { clockTime } from "@/components/media/clock-time";
import { barsThatFit, WaveformBars } from "@/components/media/waveform-bars";
import { Pill, Text } from "@/components/ui";
import { space } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useSignal } from "@/hooks/use-signal";
import type { ParamsOf } from "@/lib/engine";
import type { Meter, RecorderState } from "@/lib/services/recording/voice-recorder";
import type { Signal } from "@/utils/signal";

import { usePhrases, useRoom } from "../survey-context";

const WAVE_HEIGHT = { least: 48, most: 150, shareOfRoom: 0.15 };
const LONGEST_WARNING_MS = 10_000;

const STATUS = {
  idle: { phrase: "recordingReady", tone: "neutral", icon: "mic-outline" },
  starting: { phrase: "recordingReady", tone: "neutral", icon: "mic-outline" },
  recording: { phrase: "recordingNow", tone: "danger", icon: "ellipse" },
  paused: { phrase: "recordingPaused", tone: "warning", icon: "pause" },
  saving: { phrase: "recordingSaving", tone: "info", icon: "download-outline" },
} as const;

interface LiveMeterProps {
  readonly meter: Signal<Meter>;
  readonly phase: RecorderState["phase"];
  /** The parts that this take continues. */
  readonly earlierMs: number;
  readonly limits: ParamsOf<"audio_record">;
}

/** The only part of the page that is redrawn while the microphone is open. */
export function LiveMeter({ meter, phase, earlierMs, limits }: LiveMeterProps) {
  const phrases = usePhrases();
  const { colors } = useTheme();
  const reading = useSignal(meter);
  const [width, setWidth] = useState(0);
  const { least, most, shareOfRoom } = WAVE_HEIGHT;
  const height = Math.round(clamp(useRoom().height * shareOfRoom, least, most));

  const idle = phase === "idle";
  const elapsedMs = idle ? 0 : earlierMs + reading.elapsedMs;
  const maxMs = limits.maxSec * 1000;
  const minMs = limits.minSec * 1000;
  const endsSoon = !idle && maxMs - elapsedMs <= Math.min(LONGEST_WARNING_MS, maxMs / 3);
  useAnnouncement(endsSoon ? phrases("recordingEndsSoon") : null);

  const count = barsThatFit(width);
  const levels = idle ? [] : reading.levels;
  const unheard = count - levels.length;
  const { phrase, ...look } = STATUS[phase];
  const left = clockTime(Math.ceil((maxMs - elapsedMs) / 1000) * 1000);

  return (
    <View style={styles.meter} testID="recording-meter">
      <View style={styles.row}>
        <Pill {...look} label={phrases(phrase)} />
        <Pill
          tone={endsSoon ? "warning" : "neutral"}
          icon={endsSoon ? "hourglass" : "time-outline"}
          label={phrases(idle ? "recordingUpTo" : "recordingLeft", { time: left })}
        />
      </View>
      <Text role="timer" variant="display" center tabular muted={idle}>
        {clockTime(elapsedMs)}
      </Text>
      <View
        aria-hidden
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={{ height }}
      >
        <View style={StyleSheet.absoluteFill}>
          <WaveformBars
            bars={Array.from({ length: count }, (_, at) => levels[at - unheard] ?? 0)}
            width={width}
            height={height}
            splitAt={Math.max(0, unheard)}
            colors={[colors.track, phase === "recording" ? colors.accent : colors.controlOutline]}
          />
        </View>
      </View>
      <Text
        variant="label"
        center
        color={endsSoon ? colors.warning.ink : colors.textMuted}
        style={styles.advice}
      >
        {endsSoon
          ? phrases("recordingEndsSoon")
          : elapsedMs < minMs && phrases("recordingAtLeast", { time: clockTime(minMs) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: space.sm },
  row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", gap: space.xs },
  // Keeps its line while empty, so that Stop never moves under a finger.
  advice: { minHeight: 20 },
});
