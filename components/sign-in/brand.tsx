import { LinearGradient } from "expo-linear-gradient";
import { ScrollView, StyleSheet, View } from "react-native";

import { Meadow } from "@/components/shared/meadow";
import { Wordmark } from "@/components/shared/wordmark";
import { Icon, Text, type IconName } from "@/components/ui";
import { iconSize, space } from "@/constants/tokens";
import { signInWording as wording } from "@/constants/wording/sign-in";
import { useTheme } from "@/contexts/theme-context";
import { useLayout } from "@/hooks/use-layout";

const STEPS: readonly { icon: IconName; step: keyof typeof wording.steps }[] = [
  { icon: "cloud-download-outline", step: "download" },
  { icon: "chatbubbles-outline", step: "interview" },
  { icon: "cloud-done-outline", step: "send" },
];

/** What the form and the wordmark need. The picture gets the rest. */
const FORM_HEIGHT = 640;

export function BrandHeading() {
  const { height } = useLayout();
  const pictureWidth = Math.min(340, height - FORM_HEIGHT);
  return (
    <View style={styles.heading}>
      {pictureWidth >= 100 && <Meadow width={pictureWidth} />}
      <Wordmark />
      <Text variant="support" muted center>
        {wording.tagline}
      </Text>
    </View>
  );
}

/** The first half of Sign-in on a wide tablet. */
export function BrandPanel() {
  const { colors } = useTheme();
  return (
    <LinearGradient colors={[colors.selected, colors.pageTint]} style={styles.panel}>
      <ScrollView contentContainerStyle={styles.panelContent}>
        <BrandHeading />
        <View style={styles.steps}>
          {STEPS.map(({ icon, step }) => (
            <View key={icon} style={styles.step}>
              <Icon name={icon} size={iconSize.tile} color={colors.link} />
              <View style={styles.stepWords}>
                <Text variant="strong">{wording.steps[step].title}</Text>
                <Text variant="support" muted>
                  {wording.steps[step].text}
                </Text>
              </View>
            </View>
          ))}
        </View>
      </ScrollView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: "center" },
  panel: { flex: 1 },
  panelContent: { flexGrow: 1, justifyContent: "center", gap: space.xxxl, padding: space.xxxl },
  steps: { alignSelf: "center", maxWidth: "100%", gap: space.lg },
  step: { flexDirection: "row", alignItems: "center", gap: space.lg },
  stepWords: { flexShrink: 1 },
});
