import { Image, type ImageStyle } from "expo-image";
import { StyleSheet, View, type StyleProp } from "react-native";

import { Icon } from "@/components/ui";
import { radius } from "@/constants/tokens";
import { useStimulusUri } from "@/contexts/survey-context";
import { useTheme } from "@/contexts/theme-context";
import type { OptionView } from "@/lib/engine";

interface ItemPictureProps {
  readonly item: OptionView;
  readonly style: StyleProp<ImageStyle>;
}

/**
 * It is never cropped, since the missing part might be what is being rated. Its control has the
 * accessible name.
 */
export function ItemPicture({ item, style }: ItemPictureProps) {
  const { colors } = useTheme();
  const uri = useStimulusUri(item.imageRef);
  return uri === null ? (
    <View aria-hidden style={[styles.blank, style]}>
      <Icon name="pricetag-outline" color={colors.textMuted} />
    </View>
  ) : (
    <Image
      source={uri}
      accessibilityLabel=""
      contentFit="contain"
      loading="eager"
      style={[styles.picture, style]}
    />
  );
}

const styles = StyleSheet.create({
  blank: { alignItems: "center", justifyContent: "center", pointerEvents: "none" },
  picture: { borderRadius: radius.small, pointerEvents: "none" },
});
