import { Image } from "expo-image";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { fitInside, type Size } from "@/components/gestures/geometry";
import { radius } from "@/constants/tokens";
import { useStimulusUri } from "@/contexts/survey-context";
import { useTheme } from "@/contexts/theme-context";
import type { QuestionView } from "@/lib/engine";

const USUAL_ASPECT = 3 / 2;

export interface Canvas {
  /** Exactly the picture's, with no frame or margin, so shares of it are shares of the picture. */
  readonly size: Size;
  readonly state: "loading" | "ready" | "failed";
  /** Null for a question without one. Its canvas is a square, so distances compare everywhere. */
  readonly picture: ReactNode;
}

export function useCanvas(
  question: Pick<QuestionView, "mediaRefs" | "plainText">,
  room: Size,
): Canvas {
  const { colors } = useTheme();
  const [fileRef] = question.mediaRefs;
  const uri = useStimulusUri(fileRef);
  const [aspect, setAspect] = useState<number | null>(null);
  const [broken, setBroken] = useState(false);
  if (fileRef === undefined) return { size: fitInside(1, room), state: "ready", picture: null };

  const size = fitInside(aspect ?? USUAL_ASPECT, room);
  if (uri === null || broken) return { size, state: "failed", picture: null };
  return {
    size,
    state: aspect === null ? "loading" : "ready",
    picture: (
      <Image
        source={uri}
        accessible
        accessibilityLabel={question.plainText}
        contentFit="contain"
        onLoad={({ source }) => setAspect(source.width / source.height || USUAL_ASPECT)}
        onError={() => setBroken(true)}
        style={[StyleSheet.absoluteFill, styles.picture, { backgroundColor: colors.card }]}
      />
    ),
  };
}

const styles = StyleSheet.create({ picture: { borderRadius: radius.card } });
