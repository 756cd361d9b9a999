import { Image } from "expo-image";
import { memo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Text, Touchable } from "@/components/ui";
import { radius, space, stroke, target } from "@/constants/tokens";
import { usePhrases, useStimulusUri } from "@/contexts/survey-context";
import { useTheme } from "@/contexts/theme-context";

import { choiceLook, ChoiceMark } from "../choice-mark";
import type { OptionProps } from "../option-row";
import { ZoomBadge } from "../picture";
import { PictureViewer } from "../picture-viewer";

/** An option in a grid of pictures. */
export const OptionTile = memo(function OptionTile(
  props: OptionProps & { zoom: boolean; maxPictureHeight: number },
) {
  const { code, label, imageRef, chosen, multiple, zoom, onChoose } = props;
  const { colors } = useTheme();
  const phrases = usePhrases();
  const uri = useStimulusUri(imageRef);
  const [enlarged, setEnlarged] = useState(false);
  return (
    <View style={styles.cell}>
      <Touchable
        role={multiple ? "checkbox" : "radio"}
        aria-label={label}
        aria-checked={chosen}
        onPress={() => onChoose(code)}
        style={[styles.tile, choiceLook(colors, chosen)]}
      >
        <Image
          source={uri}
          accessibilityLabel=""
          contentFit="contain"
          style={[styles.picture, { maxHeight: props.maxPictureHeight }]}
        />
        <View style={styles.caption}>
          <ChoiceMark chosen={chosen} multiple={multiple} />
          <Text
            variant="label"
            color={chosen ? colors.onSelected : colors.text}
            style={styles.label}
          >
            {label}
          </Text>
        </View>
      </Touchable>
      {zoom && uri !== null && (
        <>
          <Touchable
            aria-label={phrases("enlargePicture", { label })}
            onPress={() => setEnlarged(true)}
            style={styles.zoom}
          >
            <ZoomBadge />
          </Touchable>
          <PictureViewer
            visible={enlarged}
            uri={uri}
            label={label}
            onClose={() => setEnlarged(false)}
          />
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { flexGrow: 1 },
  tile: { flexGrow: 1, padding: 6, borderRadius: radius.card, borderWidth: stroke.control },
  picture: { width: "100%", aspectRatio: 4 / 3, borderRadius: radius.small },
  caption: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    padding: 6,
    paddingTop: 10,
  },
  label: { flexShrink: 1 },
  zoom: {
    position: "absolute",
    top: space.xxs,
    end: space.xxs,
    width: target.min,
    height: target.min,
    alignItems: "center",
    justifyContent: "center",
  },
});
