import { Image } from "expo-image";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Notice, Pill, Touchable } from "@/components/ui";
import { radius, space, stroke } from "@/constants/tokens";
import { useMediaFile, usePhrases, useRoom } from "@/contexts/survey-context";
import { useTheme } from "@/contexts/theme-context";

import { ZoomBadge } from "../picture";
import { PictureViewer } from "../picture-viewer";
import type { ReviewProps } from "../question.types";

const TWO_COLUMNS_FROM = 560;
const PREVIEW_SHAPE = 4 / 3;
const LEAST_HEIGHT = 160;

interface PhotoGridProps extends ReviewProps<"snapshot"> {
  /** The photo that a retake failed to replace. */
  readonly failedRetake?: string;
  /** Drawn under each photo. */
  readonly renderActions?: (mediaId: string, name: string) => ReactNode;
  /** Takes the place of the next photo. */
  readonly children?: ReactNode;
}

export function PhotoGrid(props: PhotoGridProps) {
  const { question, value, failedRetake, renderActions, children } = props;
  const phrases = usePhrases();
  const room = useRoom();
  const paired = question.params.maxPhotos > 1 && room.width >= TWO_COLUMNS_FROM;
  const width = paired ? Math.floor((room.width - space.lg) / 2) : room.width;
  const height = Math.max(LEAST_HEIGHT, Math.min(width / PREVIEW_SHAPE, room.height / 2));

  return (
    <View style={styles.grid}>
      {value.map((mediaId, at) => {
        const name = phrases("photoName", { number: at + 1 });
        const earlier = question.takenEarlier?.includes(mediaId) ?? false;
        return (
          <View key={mediaId} style={[styles.cell, { width }]}>
            <Photo
              mediaId={mediaId}
              name={name}
              earlier={earlier}
              failed={mediaId === failedRetake}
              height={height}
            />
            {renderActions?.(mediaId, name)}
          </View>
        );
      })}
      {children && <View style={[styles.cell, styles.next, { width }]}>{children}</View>}
    </View>
  );
}

interface PhotoProps {
  readonly mediaId: string;
  readonly name: string;
  readonly earlier: boolean;
  readonly failed: boolean;
  readonly height: number;
}

function Photo({ mediaId, name, earlier, failed, height }: PhotoProps) {
  const phrases = usePhrases();
  const { colors } = useTheme();
  const file = useMediaFile(mediaId);
  const [enlarged, setEnlarged] = useState(false);
  const [broken, setBroken] = useState(false);
  if (!file || broken)
    return <Notice tone="danger" title={name} message={phrases("captureUnreadable")} />;

  const tone = failed ? "danger" : "success";
  const label = earlier ? `${name} (${phrases("photoEarlier")})` : name;
  return (
    <>
      <Touchable
        aria-label={phrases("enlargePicture", { label })}
        onPress={() => setEnlarged(true)}
        style={[
          styles.frame,
          { height, borderColor: colors[tone].ink, backgroundColor: colors.card },
        ]}
      >
        <Image
          source={file.uri}
          accessibilityLabel={name}
          // A copy in the image cache on disk would outlive the interview.
          cachePolicy="memory"
          contentFit="contain"
          onError={() => setBroken(true)}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.marks}>
          {earlier && <Pill tone="warning" icon="time-outline" label={phrases("photoEarlier")} />}
          <Pill tone={tone} icon={failed ? "alert-circle" : "checkmark-circle"} label={name} />
        </View>
        <ZoomBadge />
      </Touchable>
      <PictureViewer
        visible={enlarged}
        uri={file.uri}
        label={name}
        onClose={() => setEnlarged(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: space.lg },
  cell: { gap: space.sm, maxWidth: "100%" },
  next: { flexGrow: 1 },
  frame: {
    alignItems: "flex-end",
    justifyContent: "space-between",
    padding: space.sm,
    borderRadius: radius.dialog,
    borderWidth: stroke.chosen,
    overflow: "hidden",
  },
  marks: {
    alignSelf: "stretch",
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    gap: space.xs,
  },
});
