import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "@/constants/tokens";
import { usePhrases, useRoom } from "@/contexts/survey-context";

import { StimulusPicture, USUAL_ASPECT } from "./picture";

export const LEAST_PICTURE_HEIGHT = 88;
const LEAST_WIDTH = { scrolling: 240, givingWay: 150 };

export interface Pictures {
  readonly fileRefs: readonly string[];
  /** Those of them that a tap enlarges. */
  readonly zoomable: readonly string[];
}

/** The pictures of a page, of a question, or of both. Undefined when there are none. */
export function picturesOf(
  ...owners: readonly { readonly illustrations: readonly string[]; readonly zoom: boolean }[]
): Pictures | undefined {
  const fileRefs = owners.flatMap(({ illustrations }) => illustrations);
  const zoomable = owners.flatMap(({ illustrations, zoom }) => (zoom ? illustrations : []));
  return fileRefs.length > 0 ? { fileRefs, zoomable } : undefined;
}

interface IllustrationsProps extends Pictures {
  /** They take only the height that their parent has left over. */
  readonly givesWay?: boolean;
  readonly spaceBelow?: number;
}

/** Side by side where there is room. */
export function Illustrations({ fileRefs, zoomable, givesWay, spaceBelow }: IllustrationsProps) {
  const name = usePhrases()("illustration");
  const { width } = useRoom();
  const [height, setHeight] = useState(LEAST_PICTURE_HEIGHT);
  const [tallestAspect, setTallestAspect] = useState<number>();
  const fitting = Math.floor(width / LEAST_WIDTH[givesWay ? "givingWay" : "scrolling"]);
  const perRow = Math.max(1, Math.min(fileRefs.length, fitting));
  const rows = Math.ceil(fileRefs.length / perRow);
  const share = (length: number, parts: number) =>
    Math.floor((length + space.md) / parts - space.md);
  const stacked = (rowHeight: number) => rows * (rowHeight + space.md) - space.md;

  const pictures = fileRefs.map((fileRef, index) => (
    <StimulusPicture
      key={`${index} ${fileRef}`}
      fileRef={fileRef}
      label={fileRefs.length > 1 ? `${name} ${index + 1}` : name}
      zoom={zoomable.includes(fileRef)}
      maxWidth={share(width, perRow)}
      maxHeight={givesWay ? share(height, rows) : undefined}
      onShape={(aspect) => setTallestAspect((before = aspect) => Math.min(before, aspect))}
    />
  ));
  if (!givesWay)
    return <View style={[styles.pictures, { marginBottom: spaceBelow }]}>{pictures}</View>;

  const maxHeight = stacked(Math.ceil(share(width, perRow) / (tallestAspect ?? USUAL_ASPECT)));
  const minHeight = Math.min(maxHeight, stacked(LEAST_PICTURE_HEIGHT));
  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={{ flexGrow: 1, minHeight, maxHeight, marginBottom: spaceBelow }}
    >
      <View style={[StyleSheet.absoluteFill, styles.pictures]}>{pictures}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  pictures: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: space.md },
});
