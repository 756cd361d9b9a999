import type { FallbackProps } from "react-error-boundary";
import { StyleSheet, View } from "react-native";

import { CentredPage } from "@/components/shared/centred-page";
import { Button, EmptyState, Text } from "@/components/ui";
import { space } from "@/constants/tokens";
import { crashWording } from "@/constants/wording/common";
import { useSplashUntil } from "@/hooks/use-splash-until";

export default function CrashScreen({ error, resetErrorBoundary }: FallbackProps) {
  useSplashUntil(true);
  return (
    <CentredPage>
      <EmptyState icon="bandage-outline" title={crashWording.title} message={crashWording.message}>
        <Button icon="refresh" label={crashWording.restart} onPress={resetErrorBoundary} />
        <View style={styles.details}>
          <Text variant="support" muted center>
            {crashWording.details}
          </Text>
          <Text variant="label" muted center selectable>
            {String(error)}
          </Text>
        </View>
      </EmptyState>
    </CentredPage>
  );
}

const styles = StyleSheet.create({
  details: { alignSelf: "stretch", gap: space.xs, marginTop: space.lg },
});
