import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui";
import { space } from "@/constants/tokens";
import { useStimulusUri } from "@/contexts/survey-context";
import { useLayout } from "@/hooks/use-layout";
import type { Project } from "@/lib/engine";

import { useRunnerMargins } from "./use-runner-margins";

const LOGO_HEIGHT = 36;
const WIDEST_LOGO = 180;
const WORDMARK_ASPECT = 1.6;

/** The client's logo, and the project's title where a wide logo leaves room for it. */
export function ProjectBrand({ project }: { readonly project: Project }) {
  const uri = useStimulusUri(project.theme?.logoUrl);
  const { isTablet } = useLayout();
  const { isShort } = useRunnerMargins();
  const [aspect, setAspect] = useState(WIDEST_LOGO / LOGO_HEIGHT);
  const [broken, setBroken] = useState(false);
  const hasLogo = uri !== null && !broken;
  const hasTitle = !hasLogo || (isTablet && !isShort) || aspect < WORDMARK_ASPECT;
  return (
    <View style={styles.brand}>
      {hasLogo && (
        <Image
          source={uri}
          accessible={!hasTitle}
          accessibilityLabel={hasTitle ? "" : project.title}
          contentFit="contain"
          onLoad={({ source }) => setAspect(source.width / source.height || 1)}
          onError={() => setBroken(true)}
          style={[styles.logo, { width: Math.min(WIDEST_LOGO, LOGO_HEIGHT * aspect) }]}
        />
      )}
      {hasTitle && (
        <Text
          variant={isTablet || !hasLogo ? "strong" : "label"}
          muted={hasLogo && aspect >= WORDMARK_ASPECT}
          numberOfLines={2}
          style={styles.title}
        >
          {project.title}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  brand: { flex: 1, flexDirection: "row", alignItems: "center", gap: space.md },
  logo: { flexShrink: 1, height: LOGO_HEIGHT },
  title: { flex: 1 },
});
