import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Size } from "@/components/gestures/geometry";
import { soundFocus } from "@/components/media/sound-focus";
import { Button, Icon, Text, Touchable } from "@/components/ui";
import { iconSize, radius, space, stroke, target } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";
import { useSignal } from "@/hooks/use-signal";

import { Hint } from "../../hint";
import { usePhrases } from "../../survey-context";
import { Result } from "./result";
import { useNumbers } from "./use-numbers";
import { Stage } from "./stage";
import type { OneShotPhase } from "./use-one-shot";

const BUTTON_HEIGHT = 96;

interface RecognitionTrialProps {
  readonly phase: OneShotPhase;
  readonly intro: string;
  readonly aspect: number;
  readonly loaded: boolean;
  readonly onStart: () => void;
  readonly onRecognise: () => void;
  readonly children: (size: Size) => ReactNode;
}

/** Start, then the advert alone on the page with one large button. */
export function RecognitionTrial(props: RecognitionTrialProps) {
  const { phase, onRecognise } = props;
  const phrases = usePhrases();
  const { colors } = useTheme();
  const recording = useSignal(soundFocus.recording);
  const ready = phase === "ready";

  const controls = ready ? (
    <Button
      icon="play"
      label={phrases("stimulusStart")}
      disabled={!props.loaded || recording}
      onPress={props.onStart}
    />
  ) : (
    <Touchable
      aria-label={phrases("recognise")}
      disabled={phase !== "running"}
      // The time is taken as the finger lands. A press alone comes from a mouse or a screen reader.
      onTouchStart={() => onRecognise()}
      onPress={() => onRecognise()}
      style={[styles.button, { backgroundColor: colors.fill, borderColor: colors.fillOutline }]}
    >
      <Icon name="hand-left" size={iconSize.tile} color={colors.onFill} />
      <Text variant="question" center color={colors.onFill} style={styles.label}>
        {phrases("recognise")}
      </Text>
    </Touchable>
  );

  return (
    <View style={styles.trial}>
      {ready && <Hint icon="stopwatch-outline" text={props.intro} />}
      <Stage
        aspect={props.aspect}
        alone={!ready}
        controls={controls}
        controlsHeight={ready ? target.option : BUTTON_HEIGHT}
      >
        {props.children}
      </Stage>
    </View>
  );
}

interface RecognitionResultProps {
  /** Undefined when "Don't know" has taken the place of a result. */
  readonly recognized: boolean | undefined;
  readonly timingMs: number | undefined;
  readonly extent?: string;
}

export function RecognitionResult({ recognized, timingMs, extent }: RecognitionResultProps) {
  const phrases = usePhrases();
  const { seconds } = useNumbers();
  if (recognized === undefined) {
    return <Result icon="eye-off-outline" tone="neutral" title={phrases("stimulusSpent")} />;
  }
  const after = timingMs !== undefined && phrases("recognisedAfter", { time: seconds(timingMs) });
  return (
    <Result
      icon={recognized ? "checkmark-circle" : "help-circle-outline"}
      tone={recognized ? "success" : "brand"}
      title={phrases(recognized ? "recognised" : "notRecognised")}
      detail={[after, extent].filter(Boolean).join(" · ")}
    />
  );
}

const styles = StyleSheet.create({
  trial: { gap: space.md },
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.md,
    minHeight: BUTTON_HEIGHT,
    padding: space.lg,
    borderRadius: radius.tile,
    borderWidth: stroke.control,
  },
  label: { flexShrink: 1 },
});
