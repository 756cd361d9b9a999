import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";

import { clamp } from "@/components/gestures/geometry";
import { Button, Notice, Pill } from "@/components/ui";
import { fixedColors } from "@/constants/palettes";
import { maxWidth, radius, space, stroke } from "@/constants/tokens";
import { useMediaFile, usePhrases, useRoom, type Room } from "@/contexts/survey-context";
import { useTheme } from "@/contexts/theme-context";

import type { InputProps, ReviewProps } from "../question.types";
import { SignaturePad } from "./signature-pad";
import { isSignature, PAD } from "./signature-strokes";
import { useSignature } from "./use-signature";

const SHAPE = PAD.width / PAD.height;
const NARROWEST_PAD = 300;
const BUTTONS_HEIGHT = 88;
/** With this much room beside the pad, as on a phone held sideways, the buttons stand there. */
const BUTTONS_WIDTH = 200;

/** The widest pad that leaves room for the buttons, either under it or beside it. */
function padWidth({ width, height }: Room): number {
  const above = (height - BUTTONS_HEIGHT) * SHAPE;
  const beside = Math.min(height * SHAPE, width - BUTTONS_WIDTH);
  const widest = clamp(Math.max(above, beside), Math.min(NARROWEST_PAD, width), width);
  return Math.floor(widest / SHAPE) * SHAPE;
}

export function SignatureInput({ question, actions }: InputProps<"signature">) {
  const phrases = usePhrases();
  const { colors } = useTheme();
  const room = useRoom();
  const { strokes, setStrokes, pictureRef, failed } = useSignature({ question, actions });
  const shown = question.missing ? [] : strokes;
  const signed = isSignature(shown) && !failed;
  const width = padWidth(room);
  const beside = room.width - width >= BUTTONS_WIDTH;
  const unsignedEdge = question.error ? colors.danger.ink : colors.controlOutline;
  const button = { compact: true, disabled: shown.length === 0, style: styles.button };

  return (
    <View style={[styles.question, beside && styles.beside]}>
      <SignaturePad
        width={width}
        strokes={shown}
        edgeColor={signed ? colors.success.ink : unsignedEdge}
        pictureRef={pictureRef}
        onStroke={(added) => setStrokes([...shown, added])}
      />
      <View style={[styles.question, beside ? styles.rest : { width }]}>
        <View style={styles.buttons}>
          <Button
            {...button}
            variant="tonal"
            icon="arrow-undo"
            label={phrases("undoStep")}
            onPress={() => setStrokes(strokes.slice(0, -1))}
          />
          <Button
            {...button}
            variant="dangerTonal"
            icon="trash-outline"
            label={phrases("signatureClear")}
            onPress={() => setStrokes([])}
          />
        </View>
        {failed && <Notice tone="danger" message={phrases("signatureFailed")} />}
        {signed && (
          <Pill tone="success" icon="checkmark-circle" label={phrases("signatureGiven")} />
        )}
        {shown.length > 0 && !isSignature(shown) && (
          <Pill icon="create-outline" label={phrases("signatureTooSmall")} />
        )}
      </View>
    </View>
  );
}

export function SignatureReview({ value: [mediaId = ""] }: ReviewProps<"signature">) {
  const phrases = usePhrases();
  const { colors } = useTheme();
  const file = useMediaFile(mediaId);
  if (!file) return <Notice tone="danger" message={phrases("captureUnreadable")} />;
  return (
    <Image
      source={file.uri}
      accessibilityLabel={phrases("signatureName")}
      // A copy in the image cache on disk would outlive the interview.
      cachePolicy="memory"
      contentFit="contain"
      style={[styles.picture, { borderColor: colors.outline }]}
    />
  );
}

const styles = StyleSheet.create({
  question: { gap: space.sm },
  beside: { flexDirection: "row", gap: space.lg },
  rest: { flex: 1 },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  button: { flexGrow: 1, minWidth: "45%" },
  picture: {
    width: "100%",
    maxWidth: maxWidth.form,
    aspectRatio: SHAPE,
    borderRadius: radius.field,
    borderWidth: stroke.card,
    backgroundColor: fixedColors.white,
  },
});
