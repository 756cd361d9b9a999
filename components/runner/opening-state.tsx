import { UpdateButton } from "@/components/projects/update-button";
import { CentredPage } from "@/components/shared/centred-page";
import { Button, EmptyState, Spinner } from "@/components/ui";
import { iconSize } from "@/constants/tokens";
import { evidenceWording } from "@/constants/wording/evidence";
import { runnerWording } from "@/constants/wording/runner";
import { describeStartBlock } from "@/constants/wording/start-blocks";
import { useDevice } from "@/contexts/device-context";
import type { FailedOpening } from "@/lib/services/interview/runner.types";

interface OpeningStateProps {
  /** Undefined while the interview is being opened. */
  readonly failure?: FailedOpening;
  readonly onRetry: () => void;
  readonly onLeave: () => void;
}

function describe(failure: FailedOpening) {
  if (failure.status === "needs-location") {
    return { title: evidenceWording.locationNeededTitle, message: evidenceWording.locationNeeded };
  }
  return failure.status === "blocked"
    ? { title: runnerWording.blockedTitle, message: describeStartBlock(failure.block) }
    : runnerWording[failure.status];
}

export function OpeningState({ failure, onRetry, onLeave }: OpeningStateProps) {
  const { openSettings } = useDevice();
  const needsSettings = failure?.status === "needs-location";
  const needsUpdate = failure?.status === "needs-rows" || failure?.status === "unreadable";
  return (
    <CentredPage>
      {failure ? (
        <EmptyState icon="alert-circle-outline" tone="warning" {...describe(failure)}>
          {needsSettings && (
            <Button
              icon="settings-outline"
              label={evidenceWording.openSettings}
              onPress={() => void openSettings()}
            />
          )}
          {needsUpdate && <UpdateButton onClosed={onRetry} />}
          <Button
            variant={needsSettings || needsUpdate ? "plain" : "filled"}
            label={runnerWording.backToProject}
            onPress={onLeave}
          />
        </EmptyState>
      ) : (
        <Spinner size={iconSize.tile} label={runnerWording.opening} />
      )}
    </CentredPage>
  );
}
