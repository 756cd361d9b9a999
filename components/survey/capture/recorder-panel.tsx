import { StyleSheet, View } from "react-native";

import { Card, Icon, Text, Touchable, type IconName } from "@/components/ui";
import { iconSize, radius, space, target } from "@/constants/tokens";
import { usePhrases, useRoom } from "@/contexts/survey-context";
import { useTheme } from "@/contexts/theme-context";
import { useLayout } from "@/hooks/use-layout";
import type { ParamsOf } from "@/lib/engine";
import type { RecorderState, VoiceRecorder } from "@/lib/services/recording/voice-recorder";

import { LiveMeter } from "./live-meter";

const RING = 84;
/** With less height than this, as on a phone held sideways, the buttons stand beside the meter. */
const STACKED_HEIGHT = 350;
const BESIDE_WIDTH = 420;

interface RecorderPanelProps {
  readonly recorder: VoiceRecorder;
  readonly phase: RecorderState["phase"];
  readonly earlierMs: number;
  readonly limits: ParamsOf<"audio_record">;
  readonly canRecord: boolean;
  /** A retake can be cancelled, which keeps the earlier recording. */
  readonly canCancel: boolean;
  readonly onRecord: () => void;
}

export function RecorderPanel(props: RecorderPanelProps) {
  const { recorder, canRecord, canCancel, onRecord, ...meter } = props;
  const phrases = usePhrases();
  const { colors } = useTheme();
  const { hasLargeText } = useLayout();
  const room = useRoom();
  const paused = meter.phase === "paused";
  const open = paused || meter.phase === "recording";
  const beside = room.height < STACKED_HEIGHT && room.width >= BESIDE_WIDTH;
  const slot = !hasLargeText && styles.slot;

  return (
    <Card style={beside && styles.beside}>
      <View style={beside && styles.half}>
        <LiveMeter meter={recorder.meter} {...meter} />
      </View>
      <View
        style={[styles.controls, hasLargeText && styles.wrapping, beside && styles.controlsBeside]}
      >
        <View style={slot}>
          {open && canCancel && (
            <SideButton
              icon="close"
              name={phrases("retakeCancel")}
              label={phrases("retakeCancelShort")}
              onPress={() => void recorder.stop("cancelled")}
            />
          )}
        </View>
        <Touchable
          aria-label={phrases(open ? "recordStop" : "record")}
          disabled={!open && !canRecord}
          onPress={() => (open ? void recorder.stop("stopped") : onRecord())}
          style={[slot, styles.control]}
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
            {phrases(open ? "recordStopShort" : "record")}
          </Text>
        </Touchable>
        <View style={slot}>
          {open && (
            <SideButton
              icon={paused ? "mic" : "pause"}
              name={phrases(paused ? "recordResume" : "recordPause")}
              label={phrases(paused ? "recordResumeShort" : "recordPauseShort")}
              filled={paused}
              onPress={paused ? recorder.resume : recorder.pause}
            />
          )}
        </View>
      </View>
    </Card>
  );
}

interface SideButtonProps {
  readonly icon: IconName;
  /** The full name, for a screen reader. */
  readonly name: string;
  readonly label: string;
  readonly filled?: boolean;
  readonly onPress: () => void;
}

function SideButton({ icon, name, label, filled, onPress }: SideButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable aria-label={name} onPress={() => onPress()} style={styles.control}>
      <View style={[styles.side, { backgroundColor: filled ? colors.accent : colors.brand.fill }]}>
        <Icon name={icon} size={iconSize.bar} color={filled ? colors.onAccent : colors.brand.ink} />
      </View>
      <Text variant="label" center>
        {label}
      </Text>
    </Touchable>
  );
}

const centred = { alignItems: "center", justifyContent: "center" } as const;

const styles = StyleSheet.create({
  beside: { flexDirection: "row", alignItems: "center" },
  controlsBeside: { flex: 1, minWidth: 216 },
  half: { flex: 1 },
  controls: { flexDirection: "row", justifyContent: "center" },
  wrapping: { flexWrap: "wrap", gap: space.md },
  slot: { flex: 1, maxWidth: 140 },
  control: { alignItems: "center", gap: space.xs },
  ring: { ...centred, width: RING, height: RING, borderRadius: radius.round, borderWidth: 3 },
  disc: { ...centred, width: RING - 14, height: RING - 14, borderRadius: radius.round },
  square: { width: 36, height: 36, borderRadius: radius.small },
  side: {
    ...centred,
    width: target.min,
    height: target.min,
    marginVertical: (RING - target.min) / 2,
    borderRadius: radius.round,
  },
});
