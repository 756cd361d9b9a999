import { ScrollView, StyleSheet } from "react-native";

import { Button, EmptyState, Spinner } from "@/components/ui";
import { iconSize } from "@/constants/tokens";
import { runnerWording } from "@/constants/wording/runner";
import { describeStartBlock } from "@/constants/wording/start-blocks";
import type { FailedOpening } from "@/lib/services/interview/runner.types";

interface OpeningStateProps {
  /** Undefined while the interview is being opened. */
  readonly failure?: FailedOpening;
  readonly onLeave: () => void;
}

function describe(failure: FailedOpening) {
  return failure.status === "blocked"
    ? { title: runnerWording.blockedTitle, message: describeStartBlock(failure.block) }
    : runnerWording[failure.status];
}

export function OpeningState({ failure, onLeave }: OpeningStateProps) {
  return (
    <ScrollView contentContainerStyle={styles.centred}>
      {failure ? (
        <EmptyState icon="alert-circle-outline" tone="warning" {...describe(failure)}>
          <Button label={runnerWording.backToProject} onPress={onLeave} />
        </EmptyState>
      ) : (
        <Spinner size={iconSize.tile} label={runnerWording.opening} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ centred: { flexGrow: 1, justifyContent: "center" } });
