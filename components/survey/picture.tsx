import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, Notice, Touchable } from "@/components/ui";
import { fixedColors } from "@/constants/palettes";
import { iconSize, radius, space } from "@/constants/tokens";
import { usePhrases, useRoom, useStimulusUri } from "@/contexts/survey-context";

import { PictureViewer } from "./picture-viewer";

interface PictureProps {
  readonly uri: string | null;
  readonly label: string;
  /** A tap enlarges it. */
  readonly zoom?: boolean;
  readonly maxWidth?: number;
  readonly maxHeight?: number;
  /** Tells its width divided by its height. */
  readonly onShape?: (aspect: number) => void;
}

export const USUAL_ASPECT = 3 / 2;
const SHARE_OF_ROOM = 0.7;
const LEAST_HEIGHT = 200;

/** A whole picture in its own proportions, as large as its limits allow. */
function Picture({ uri, label, zoom, maxWidth, maxHeight, onShape }: PictureProps) {
  const phrases = usePhrases();
  const room = useRoom();
  const [aspect, setAspect] = useState(USUAL_ASPECT);
  const [brokenUri, setBrokenUri] = useState<string | null>(null);
  const [enlarged, setEnlarged] = useState(false);
  if (uri === null || uri === brokenUri) {
    return <Notice tone="warning" icon="image-outline" message={phrases("pictureUnavailable")} />;
  }

  const tallest = maxHeight ?? Math.max(LEAST_HEIGHT, room.height * SHARE_OF_ROOM);
  const width = Math.min(maxWidth ?? room.width, tallest * aspect);
  const image = (
    <Image
      source={uri}
      accessible={!zoom}
      accessibilityLabel={label}
      cachePolicy="memory"
      contentFit="contain"
      onLoad={({ source }) => {
        const shape = source.width / source.height || USUAL_ASPECT;
        setAspect(shape);
        onShape?.(shape);
      }}
      onError={() => setBrokenUri(uri)}
      style={[styles.picture, { width, height: width / aspect }]}
    />
  );
  if (!zoom) return image;
  return (
    <>
      <Touchable
        aria-label={phrases("enlargePicture", { label })}
        onPress={() => setEnlarged(true)}
        style={styles.picture}
      >
        {image}
        <View style={styles.corner}>
          <ZoomBadge />
        </View>
      </Touchable>
      <PictureViewer
        visible={enlarged}
        uri={uri}
        label={label}
        onClose={() => setEnlarged(false)}
      />
    </>
  );
}

/** A picture of the questionnaire, by the name that the questionnaire gives it. */
export function StimulusPicture({
  fileRef,
  ...picture
}: Omit<PictureProps, "uri"> & { readonly fileRef: string }) {
  return <Picture {...picture} uri={useStimulusUri(fileRef)} />;
}

export function ZoomBadge() {
  return (
    <View style={styles.badge}>
      <Icon name="expand-outline" size={iconSize.small} color={fixedColors.white} />
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { alignSelf: "center", borderRadius: radius.card },
  corner: { position: "absolute", bottom: space.sm, end: space.sm },
  badge: {
    width: 32,
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    backgroundColor: fixedColors.scrim,
  },
});
