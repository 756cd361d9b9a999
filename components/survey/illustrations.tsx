import { StyleSheet, View } from "react-native";

import { space } from "@/constants/tokens";
import { usePhrases, useRoom } from "@/contexts/survey-context";

import { StimulusPicture } from "./picture";

interface IllustrationsProps {
  readonly fileRefs: readonly string[];
  readonly zoom: boolean;
  readonly maxHeight?: number;
}

const LEAST_WIDTH = 240;

/** Side by side where there is room. */
export function Illustrations({ fileRefs, zoom, maxHeight }: IllustrationsProps) {
  const phrases = usePhrases();
  const { width } = useRoom();
  const perRow = Math.max(1, Math.min(fileRefs.length, Math.floor(width / LEAST_WIDTH)));
  const name = phrases("illustration");
  return (
    <View style={styles.pictures}>
      {fileRefs.map((fileRef, index) => (
        <StimulusPicture
          key={`${index} ${fileRef}`}
          fileRef={fileRef}
          label={fileRefs.length > 1 ? `${name} ${index + 1}` : name}
          zoom={zoom}
          maxWidth={Math.floor((width - space.md * (perRow - 1)) / perRow)}
          maxHeight={maxHeight}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pictures: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: space.md },
});
