import { Image } from "expo-image";

import { radius } from "@/constants/tokens";
import { useStimulusUri } from "@/contexts/survey-context";

interface ThumbnailProps {
  readonly fileRef: string;
  readonly size: number;
}

/** A small picture beside a label. Screen readers read only the label. */
export function Thumbnail({ fileRef, size }: ThumbnailProps) {
  return (
    <Image
      source={useStimulusUri(fileRef)}
      accessibilityLabel=""
      contentFit="contain"
      style={{ width: size, height: size, borderRadius: radius.small }}
    />
  );
}
