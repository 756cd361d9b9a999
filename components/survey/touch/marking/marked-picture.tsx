import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { DirectionView } from "@/components/ui";
import { radius, space, stroke } from "@/constants/tokens";
import { usePhrases } from "@/contexts/survey-context";
import { useTheme } from "@/contexts/theme-context";

import { boxStyle } from "../parts/box-style";
import { describeSpot } from "../parts/describe-spot";
import type { Canvas } from "../parts/use-canvas";
import { BlankBoard } from "../placing/area-backdrops";
import { MarkEntry, MarkList } from "./mark-list";
import { MarkArea, MarkSign, signBox, signText } from "./mark-sign";
import type { MarkLook, PictureMark } from "./mark.types";

export interface MarkedPictureProps<Mark> {
  readonly canvas: Canvas;
  readonly marks: readonly Mark[];
  readonly lookOf: (mark: Mark) => MarkLook;
}

export function useNamedMarks<Mark extends PictureMark>(
  marks: readonly Mark[],
  lookOf: (mark: Mark) => MarkLook,
) {
  const phrases = usePhrases();
  return marks.map((mark, index) => {
    const number = index + 1;
    const look = lookOf(mark);
    const name = phrases("markNumber", { number });
    const title = look.caption ? `${name}: ${look.caption}` : name;
    const place = describeSpot(phrases, name, mark);
    return { mark, number, look, name, title, place, text: look.caption || name };
  });
}

/** The picture with its areas. Nothing lies on it until its true shape is known. */
export function MarkedPicture<Mark extends PictureMark>({
  canvas,
  marks,
  lookOf,
  children,
}: MarkedPictureProps<Mark> & { readonly children: ReactNode }) {
  const { colors } = useTheme();
  return (
    <DirectionView direction="ltr" style={canvas.size}>
      {canvas.picture ?? <BlankBoard />}
      <View style={[StyleSheet.absoluteFill, styles.edge, { borderColor: colors.outline }]} />
      {canvas.state !== "loading" && (
        <>
          {marks.map((mark, index) => (
            <MarkArea key={index} mark={mark} color={lookOf(mark).color} picture={canvas.size} />
          ))}
          {children}
        </>
      )}
    </DirectionView>
  );
}

export function MarksReview<Mark extends PictureMark>(props: MarkedPictureProps<Mark>) {
  const named = useNamedMarks(props.marks, props.lookOf);
  return (
    <View style={styles.review}>
      <View style={styles.centered}>
        <MarkedPicture {...props}>
          {named.map(({ mark, number, look, place }) => (
            <View
              key={number}
              accessible
              role="img"
              aria-label={place}
              style={boxStyle(signBox(mark, look, props.canvas.size))}
            >
              <MarkSign look={look} number={number} />
            </View>
          ))}
        </MarkedPicture>
      </View>
      <MarkList>
        {named.map(({ number, look, text }) => (
          <MarkEntry key={number} sign={signText(look, number)} color={look.color} text={text} />
        ))}
      </MarkList>
    </View>
  );
}

const styles = StyleSheet.create({
  edge: { borderRadius: radius.card, borderWidth: stroke.card, pointerEvents: "none" },
  review: { gap: space.md },
  centered: { alignItems: "center" },
});
