import type { FallbackProps } from "react-error-boundary";
import { ScrollView, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { Button, EmptyState, Text } from "@/components/ui";
import { space } from "@/constants/tokens";
import { crashWording } from "@/constants/wording/common";
import { useSplashUntil } from "@/hooks/use-splash-until";

export default function CrashScreen({ error, resetErrorBoundary }: FallbackProps) {
  useSplashUntil(true);
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="bandage-outline"
          title={crashWording.title}
          message={crashWording.message}
        >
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
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, justifyContent: "center", paddingHorizontal: space.sm },
  details: { alignSelf: "stretch", gap: space.xs, marginTop: space.lg },
});
