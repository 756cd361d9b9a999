import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, Text } from "@/components/ui";
import { iconSize, space, stroke, target } from "@/constants/tokens";
import { usePhrases } from "@/contexts/survey-context";
import type { OpenedInterview } from "@/lib/services/interview/runner.types";

import { OnBar, useBarColors } from "./bar-colors";
import { ProjectBrand } from "./project-brand";
import { useRunnerMargins } from "./use-runner-margins";

interface RunnerHeaderProps {
  readonly interview: OpenedInterview;
  readonly actions?: ReactNode;
  readonly progress?: ReactNode;
  /** Shown only on a phone on its side, which has no footer. */
  readonly buttons?: ReactNode;
}

export function RunnerHeader({ interview, actions, progress, buttons }: RunnerHeaderProps) {
  const colors = useBarColors();
  const phrases = usePhrases();
  const { side, isShort, insets } = useRunnerMargins();
  return (
    <>
      <StatusBar style={colors.dark ? "light" : "dark"} />
      <View
        style={[
          styles.header,
          { paddingHorizontal: side, paddingTop: insets.top },
          { backgroundColor: colors.page, borderColor: colors.outline },
        ]}
      >
        <View style={[styles.bar, isShort ? styles.short : styles.roomy]}>
          <OnBar>
            <ProjectBrand project={interview.project} />
            {isShort && <View style={styles.beside}>{progress}</View>}
            {isShort && buttons}
          </OnBar>
          <View style={styles.actions}>{actions}</View>
        </View>
        {!isShort && (
          <View style={styles.below}>
            <OnBar>{progress}</OnBar>
          </View>
        )}
      </View>
      {interview.practice && (
        <View
          style={[
            styles.practice,
            { paddingHorizontal: side, backgroundColor: colors.warning.fill },
          ]}
        >
          <Icon name="school-outline" size={iconSize.pill} color={colors.warning.ink} />
          <Text variant="pill" color={colors.warning.ink} style={styles.practiceText}>
            {phrases("practiceMark")}
          </Text>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: stroke.card },
  bar: { flexDirection: "row", alignItems: "center", gap: space.sm, minHeight: target.min },
  roomy: { marginTop: space.xs },
  short: { marginVertical: space.xxs },
  beside: { flex: 1, marginEnd: space.sm },
  below: { paddingBottom: 6 },
  // The last icon, not its touch target, lines up with the margin.
  actions: { flexDirection: "row", alignItems: "center", marginEnd: -space.lg },
  practice: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingVertical: 6,
  },
  practiceText: { flexShrink: 1 },
});
