import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { Size } from "@/components/gestures/geometry";
import { Button, Icon, Text, Touchable } from "@/components/ui";
import { iconSize, radius, space, stroke, target } from "@/constants/tokens";
import { usePhrases } from "@/contexts/survey-context";
import { useTheme } from "@/contexts/theme-context";
import { useSignal } from "@/hooks/use-signal";
import { soundFocus } from "@/lib/services/recording/sound-focus";

import { Hint } from "../../hint";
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
      // The time is taken when the finger lands. A mouse or a screen reader gives only the press.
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
    <>
      {ready && <Hint icon="stopwatch-outline" text={props.intro} />}
      <Stage
        aspect={props.aspect}
        alone={!ready}
        controls={controls}
        controlsHeight={ready ? target.option : BUTTON_HEIGHT}
      >
        {props.children}
      </Stage>
    </>
  );
}

const styles = StyleSheet.create({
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
