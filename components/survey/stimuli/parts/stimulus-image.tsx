import { Image } from "expo-image";
import { StyleSheet } from "react-native";

interface StimulusImageProps {
  readonly uri: string;
  /** Left out where the control around it has the name. */
  readonly label?: string;
  /** Called with the picture's width divided by its height. */
  readonly onShape?: (aspect: number) => void;
  /** Called once the picture is decoded and in place, so that a clock may start. */
  readonly onReady?: () => void;
  readonly onFail?: () => void;
}

/** Fills its parent, and loads at once even while it is hidden. */
export function StimulusImage({ uri, label = "", onShape, onReady, onFail }: StimulusImageProps) {
  return (
    <Image
      source={uri}
      accessibilityLabel={label}
      contentFit="contain"
      cachePolicy="memory"
      loading="eager"
      priority="high"
      draggable={false}
      onLoad={({ source }) => source.height > 0 && onShape?.(source.width / source.height)}
      onDisplay={onReady}
      onError={() => onFail?.()}
      style={StyleSheet.absoluteFill}
    />
  );
}
