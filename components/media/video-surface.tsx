import { VideoView } from "expo-video";
import { StyleSheet, View } from "react-native";

import { Icon, Spinner, Touchable } from "@/components/ui";
import { fixedColors } from "@/constants/palettes";
import { iconSize, radius } from "@/constants/tokens";
import { usePhrases } from "@/contexts/survey-context";
import { useSignal } from "@/hooks/use-signal";
import { soundFocus } from "@/lib/services/recording/sound-focus";

import type { VideoPlayback } from "./use-video-playback";

interface VideoSurfaceProps {
  readonly playback: VideoPlayback;
  /** Puts a large play mark on the resting picture, where people tap first. */
  readonly onPlay?: () => void;
}

/** The picture of a video, filling its parent, with none of the system's own controls. */
export function VideoSurface({ playback, onPlay }: VideoSurfaceProps) {
  const phrases = usePhrases();
  const recording = useSignal(soundFocus.recording);
  return (
    <View style={styles.surface}>
      <VideoView
        player={playback.player}
        contentFit="contain"
        nativeControls={false}
        allowsVideoFrameAnalysis={false}
        playsInline
        // Android's default surface cannot be clipped to rounded corners.
        surfaceType="textureView"
        style={styles.video}
      />
      {playback.status === "loading" && (
        <View style={styles.overlay}>
          <Spinner label={phrases("stimulusLoading")} color={fixedColors.white} />
        </View>
      )}
      {playback.status === "ready" && onPlay && !recording && (
        // Hidden from screen readers, which use the player's own button.
        <Touchable aria-hidden tabIndex={-1} onPress={() => onPlay()} style={styles.overlay}>
          <View style={styles.mark}>
            <Icon name="play" size={iconSize.tile} color={fixedColors.white} />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {
    flex: 1,
    borderRadius: radius.card,
    overflow: "hidden",
    backgroundColor: fixedColors.black,
  },
  video: { width: "100%", height: "100%" },
  overlay: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
  mark: {
    width: 72,
    height: 72,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    backgroundColor: fixedColors.scrim,
  },
});
