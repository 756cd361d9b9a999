import { StyleSheet, View } from "react-native";

import { Card, Icon, IconButton, Text, Touchable } from "@/components/ui";
import { radius, space, target } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";
import type { ParamsOf } from "@/lib/engine";
import type { RecorderState, VoiceRecorder } from "@/lib/services/recording/voice-recorder";

import { usePhrases, useRoom } from "../survey-context";
import { LiveMeter } from "./live-meter";

const RING = 92;
/** With less height than this, as on a phone held sideways, the buttons stand beside the meter. */
const STACKED_HEIGHT = 340;

interface RecorderPanelProps {
  readonly recorder: VoiceRecorder;
  readonly phase: RecorderState["phase"];
  readonly earlierMs: number;
  readonly limits: ParamsOf<"audio_record">;
  readonly canRecord: boolean;
  readonly onRecord: () => void;
}

export function RecorderPanel({ recorder, canRecord, onRecord, ...meter }: RecorderPanelProps) {
  const phrases = usePhrases();
  const { colors } = useTheme();
  const room = useRoom();
  const paused = meter.phase === "paused";
  const open = paused || meter.phase === "recording";
  const label = phrases(open ? "recordStop" : "record");
  const beside = room.height < STACKED_HEIGHT && room.width > 2 * room.height;

  return (
    <Card style={beside && styles.beside}>
      <View style={beside && styles.half}>
        <LiveMeter meter={recorder.meter} {...meter} />
      </View>
      <View style={[styles.controls, beside && styles.half]}>
        <View style={styles.side} />
        <Touchable
          aria-label={label}
          disabled={!open && !canRecord}
          onPress={() => (open ? void recorder.stop("stopped") : onRecord())}
          style={styles.main}
        >
          <View style={[styles.ring, { borderColor: open ? colors.danger.ink : colors.accent }]}>
            {open ? (
              <View style={[styles.square, { backgroundColor: colors.danger.ink }]} />
            ) : (
              <View style={[styles.disc, { backgroundColor: colors.fill }]}>
                <Icon name="mic" size={RING * 0.4} color={colors.onFill} />
              </View>
            )}
          </View>
          <Text variant="label" center>
            {label}
          </Text>
        </Touchable>
        <View style={styles.side}>
          {open && (
            <IconButton
              variant={paused ? "filled" : "tonal"}
              icon={paused ? "mic" : "pause"}
              label={phrases(paused ? "recordResume" : "recordPause")}
              onPress={() => (paused ? recorder.resume() : recorder.pause())}
              style={styles.pause}
            />
          )}
        </View>
      </View>
    </Card>
  );
}

const centred = { alignItems: "center", justifyContent: "center" } as const;

const styles = StyleSheet.create({
  beside: { flexDirection: "row", alignItems: "center" },
  half: { flex: 1 },
  controls: { flexDirection: "row", justifyContent: "center" },
  side: { ...centred, width: target.option, height: RING },
  main: { alignItems: "center", gap: space.sm, width: 140, flexShrink: 1 },
  ring: { ...centred, width: RING, height: RING, borderRadius: radius.round, borderWidth: 3 },
  disc: { ...centred, width: RING - 14, height: RING - 14, borderRadius: radius.round },
  square: { width: 36, height: 36, borderRadius: radius.small },
  pause: { width: target.option, height: target.option },
});
