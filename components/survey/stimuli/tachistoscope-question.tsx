import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";

import { Button, Text } from "@/components/ui";
import { space } from "@/constants/tokens";
import { usePhrases, useRoom } from "@/contexts/survey-context";
import { useTheme } from "@/contexts/theme-context";

import type { InputProps, ReviewProps } from "../question.types";
import { Outcome } from "./parts/outcome";
import { Playable, type StimulusProps } from "./parts/playable";
import { Result } from "./parts/result";
import { StimulusImage } from "./parts/stimulus-image";
import { useExposure } from "./parts/use-exposure";
import { useOneShot } from "./parts/use-one-shot";

const CROSS = 44;

export function TachistoscopeInput(props: InputProps<"tachistoscope">) {
  return <Playable {...props} Stimulus={Flash} />;
}

function Flash({ question, actions, alone, uri, onFail }: StimulusProps<"tachistoscope">) {
  const phrases = usePhrases();
  const { colors } = useTheme();
  const room = useRoom();
  const [loaded, setLoaded] = useState(false);
  const { phase, begin, finish } = useOneShot({ question, actions });
  const exposure = useExposure(phase === "running", question.params.durationMs, (shownMs) =>
    finish({ shownMs }),
  );

  if (phase === "over") {
    return (
      <Outcome
        alone={alone}
        icon="eye-outline"
        title={phrases("flashDone")}
        detail={phrases("stimulusSpent")}
      />
    );
  }

  const onReady = () => {
    if (!loaded) begin();
    setLoaded(true);
  };
  // It starts by itself, so Start is needed only after an interruption.
  const heldUp = loaded && phase === "ready";
  return (
    <View style={[styles.field, { height: room.height }]}>
      <Animated.View style={[styles.picture, exposure]}>
        <StimulusImage
          uri={uri}
          label={phrases("flashPicture")}
          onReady={onReady}
          onFail={onFail}
        />
      </Animated.View>
      {heldUp && <Button icon="play" label={phrases("stimulusStart")} onPress={begin} />}
      {!heldUp && phase !== "running" && (
        <>
          <View style={[styles.bar, { backgroundColor: colors.text }]} />
          <View style={[styles.bar, styles.upright, { backgroundColor: colors.text }]} />
          <Text muted center style={styles.caption}>
            {phrases("flashLook")}
          </Text>
        </>
      )}
    </View>
  );
}

export function TachistoscopeReview({ value }: ReviewProps<"tachistoscope">) {
  const phrases = usePhrases();
  return (
    <Result
      icon="eye-outline"
      title={phrases("flashMeasured", { ms: value.shownMs })}
      detail={phrases("stimulusSpent")}
    />
  );
}

const styles = StyleSheet.create({
  field: { alignItems: "center", justifyContent: "center" },
  picture: { position: "absolute", inset: 0, pointerEvents: "none" },
  bar: { position: "absolute", width: CROSS, height: 4, borderRadius: 2 },
  upright: { width: 4, height: CROSS },
  caption: { position: "absolute", top: "50%", marginTop: CROSS / 2 + space.lg },
});
