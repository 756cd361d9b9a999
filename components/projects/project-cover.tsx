import { Image } from "expo-image";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { lightPalette } from "@/constants/palettes";
import { radius, stroke } from "@/constants/tokens";
import { useDevice } from "@/contexts/device-context";
import { useTheme } from "@/contexts/theme-context";
import { useLayout } from "@/hooks/use-layout";
import type { CurrentVersion } from "@/lib/db/project.types";

const SHARE_OF_SCREEN = { phone: 0.1, tablet: 0.17 };
const RING_RADII = [150, 110, 70];

/** The client's logo in its colours, so that nobody starts an interview in the wrong project. */
export function ProjectCover({ version }: { readonly version: CurrentVersion }) {
  const { logoPath, primaryColor, backgroundColor } = version;
  const { files } = useDevice();
  const { colors, direction } = useTheme();
  const mirrored = direction === "rtl";
  const layout = useLayout();
  const [uri, setUri] = useState<string | null>(null);

  useEffect(() => {
    if (logoPath) files.uri(logoPath).then(setUri, () => setUri(null));
  }, [files, logoPath]);

  if (!logoPath) return null;
  const height = Math.round(layout.height * SHARE_OF_SCREEN[layout.isTablet ? "tablet" : "phone"]);
  const ground = backgroundColor ?? lightPalette.page;
  return (
    <View
      aria-hidden
      style={[styles.cover, { height, backgroundColor: ground, borderColor: colors.track }]}
    >
      <Image
        source={uri}
        accessibilityLabel=""
        contentFit="contain"
        contentPosition={mirrored ? "right" : "left"}
        style={[styles.logo, { height: height * 0.42, marginStart: height / 4 }]}
      />
      <Svg width={height * 1.5} height={height} viewBox="0 0 150 100">
        {RING_RADII.map((r, ring) => (
          <Circle
            key={r}
            cx={mirrored ? -10 : 160}
            cy={100}
            r={r}
            fill={primaryColor ?? colors.accent}
            opacity={((ring + 1) / RING_RADII.length) ** 2}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radius.dialog,
    borderWidth: stroke.card,
    overflow: "hidden",
  },
  logo: { flex: 1, maxHeight: 56 },
});
