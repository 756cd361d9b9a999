import { useEffect } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { UnlockButton } from "@/components/lock/unlock-button";
import { RichText } from "@/components/survey/rich-text";
import { Button, haptics, Icon, Pill, Text } from "@/components/ui";
import { iconSize, maxWidth, radius, space, stroke } from "@/constants/tokens";
import { useLocked } from "@/contexts/locked-context";
import { usePhrases } from "@/contexts/survey-context";
import { useTheme } from "@/contexts/theme-context";
import { useAnnouncement } from "@/hooks/use-announcement";
import type { EndingView } from "@/lib/engine";
import type { OpenedInterview } from "@/lib/services/interview/runner.types";

import { useBarColors } from "./bar-colors";
import { ClosingNote } from "./closing-note";
import { RunnerHeader } from "./runner-header";
import { SaveFailure } from "./save-failure";
import { useLive } from "./use-live";
import { useRunnerMargins } from "./use-runner-margins";

interface ClosingPageProps {
  readonly interview: OpenedInterview;
  readonly ending: EndingView;
  readonly onNextInterview: () => void;
  readonly onLeave: () => void;
  readonly onDone?: () => void;
}

const OUTCOME_PHRASES = {
  screened_out: "outcomeScreenedOut",
  quota_full: "outcomeQuotaFull",
  broken_off: "outcomeBrokenOff",
} as const;

export function ClosingPage(props: ClosingPageProps) {
  const { interview, ending, onNextInterview, onLeave, onDone } = props;
  const { live, practice } = interview;
  const next = interview.assignmentId === undefined ? "nextInterview" : "nextAssignment";
  const { colors } = useTheme();
  const bars = useBarColors();
  const phrases = usePhrases();
  const { side, isShort, insets } = useRunnerMargins();
  const locked = useLocked();
  const unsaved = useLive(live, (state) => state.saveFailed);
  useAnnouncement(phrases("thankYou"));
  useEffect(() => haptics.success(), []);

  return (
    <>
      <RunnerHeader
        interview={interview}
        actions={locked && <UnlockButton color={bars.textMuted} />}
      />
      <ScrollView
        contentContainerStyle={[
          styles.page,
          isShort && styles.sideBySide,
          { paddingHorizontal: side, paddingBottom: insets.bottom + space.xl },
        ]}
      >
        <View style={[styles.thanks, isShort && styles.half]}>
          <View style={[styles.halo, { backgroundColor: colors.selected }]}>
            <View
              style={[
                styles.seal,
                { backgroundColor: colors.fill, borderColor: colors.fillOutline },
              ]}
            >
              <Icon name="checkmark" size={iconSize.hero} color={colors.onFill} />
            </View>
          </View>
          <Text role="heading" variant="display" center>
            {phrases("thankYou")}
          </Text>
          <RichText muted center runs={ending.text} />
          {!locked && (
            <View style={styles.facts}>
              {!unsaved && (
                <Pill tone="success" icon="shield-checkmark" label={phrases("savedOnDevice")} />
              )}
              {ending.outcome !== "complete" && (
                <Pill label={phrases(OUTCOME_PHRASES[ending.outcome])} />
              )}
            </View>
          )}
        </View>
        {locked ? (
          <View style={[styles.actions, isShort && styles.half]}>
            {onDone ? (
              <Button label={phrases("done")} onPress={onDone} />
            ) : (
              <Text variant="heading" center>
                {phrases("handBack")}
              </Text>
            )}
          </View>
        ) : (
          <View style={[styles.actions, isShort && styles.half]}>
            <SaveFailure live={live} />
            {/* What follows a practice is practice too, which no real respondent should get by habit. */}
            <Button
              variant={practice ? "outlined" : "filled"}
              trailingIcon={practice ? undefined : "arrow-forward"}
              label={phrases(practice ? "practiseAgain" : next)}
              disabled={unsaved}
              onPress={onNextInterview}
            />
            <Button
              variant={practice ? "filled" : "outlined"}
              label={phrases("backToProject")}
              onPress={onLeave}
            />
            <ClosingNote interview={interview} />
          </View>
        )}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 40,
    paddingTop: space.xl,
  },
  sideBySide: { flexDirection: "row" },
  half: { flex: 1 },
  thanks: { alignItems: "center", gap: space.md, width: "100%", maxWidth: maxWidth.sheet },
  halo: { padding: space.lg, marginBottom: space.sm, borderRadius: radius.round },
  seal: {
    width: 80,
    height: 80,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    borderWidth: stroke.control,
  },
  facts: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: space.sm,
    marginTop: space.xs,
  },
  actions: { gap: space.md, width: "100%", maxWidth: maxWidth.form },
});
