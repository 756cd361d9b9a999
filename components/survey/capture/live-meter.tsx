import { StyleSheet, View } from "react-native";

import { clamp } from "@/components/gestures/geometry";
import { clockTime } from "@/components/media/clock-time";
import { Pill, Text } from "@/components/ui";
import { space } from "@/constants/tokens";
import { usePhrases, useRoom } from "@/contexts/survey-context";
import { useTheme } from "@/contexts/theme-context";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useLayout } from "@/hooks/use-layout";
import { useSignal } from "@/hooks/use-signal";
import type { ParamsOf } from "@/lib/engine";
import type { Meter, RecorderState } from "@/lib/services/recording/voice-recorder";
import type { Signal } from "@/utils/signal";

import { LiveWave } from "./live-wave";

const WAVE_HEIGHT = { least: 64, most: 200, shareOfRoom: 0.18 };
const LARGE_CLOCK_FROM = 560;
const LONGEST_WARNING_MS = 10_000;
/** Longer than a pause for thought. Android records silence while a call has the microphone. */
const DEAF_AFTER_MS = 4000;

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
  const room = useRoom();
  const { hasLargeText } = useLayout();
  const reading = useSignal(meter);

  const idle = phase === "idle";
  const live = phase === "recording";
  const maxMs = limits.maxSec * 1000;
  const minMs = limits.minSec * 1000;
  const elapsedMs = idle ? 0 : Math.min(maxMs, earlierMs + reading.elapsedMs);
  const left = clockTime(Math.ceil((maxMs - elapsedMs) / 1000) * 1000);

  const endsSoon = !idle && maxMs - elapsedMs <= Math.min(LONGEST_WARNING_MS, maxMs / 3);
  const deaf = live && reading.elapsedMs - reading.heardAtMs >= DEAF_AFTER_MS;
  const warning =
    (live && endsSoon && phrases("recordingEndsSoon")) || (deaf && phrases("recordingDeaf"));
  const advice = elapsedMs < minMs && phrases("recordingAtLeast", { time: clockTime(minMs) });
  useAnnouncement(warning || null);

  const { phrase, ...look } = STATUS[phase];
  const { least, most, shareOfRoom } = WAVE_HEIGHT;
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
      <LiveWave
        levels={idle ? [] : reading.levels}
        live={live}
        height={Math.round(clamp(room.height * shareOfRoom, least, most))}
        used={elapsedMs / maxMs}
        usedColor={endsSoon ? colors.warning.ink : colors.accent}
      />
      <View>
        <Text
          role="timer"
          variant={room.height >= LARGE_CLOCK_FROM && !hasLargeText ? "clock" : "display"}
          center
          tabular
          muted={!live}
        >
          {clockTime(elapsedMs)}
        </Text>
        <Text
          variant="label"
          center
          color={warning ? colors.warning.ink : colors.textMuted}
          style={styles.advice}
        >
          {warning || advice}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: space.md },
  row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", gap: space.xs },
  // Keeps its height while empty, so that Stop never moves under a finger.
  advice: { minHeight: 20 },
});
