import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { AssignmentDetails } from "@/components/assignments/assignment-details";
import { AssignmentHistory } from "@/components/assignments/assignment-history";
import { AssignmentSummary } from "@/components/assignments/assignment-summary";
import { StartButton } from "@/components/assignments/start-button";
import { VisitSheet } from "@/components/assignments/visit-sheet";
import { CentredPage } from "@/components/shared/centred-page";
import { Screen } from "@/components/shared/screen";
import { TwoPanes } from "@/components/shared/two-panes";
import { Button, EmptyState, Notice } from "@/components/ui";
import { space } from "@/constants/tokens";
import { assignmentsWording as wording } from "@/constants/wording/assignments";
import { runnerWording } from "@/constants/wording/runner";
import { describeStartBlock } from "@/constants/wording/start-blocks";
import { visitsWording } from "@/constants/wording/visits";
import { useAssignments } from "@/hooks/use-assignments";
import { useNow } from "@/hooks/use-now";
import { usePageMargins } from "@/hooks/use-page-margins";
import { usePosition } from "@/hooks/use-position";
import type { ProjectCard } from "@/lib/db/project.types";
import { visitOutcomes } from "@/lib/engine/assignments/visit-outcomes";
import { coordinatesOf, distanceOverLimit } from "@/lib/protocol/assignment";
import type { AssignmentRow } from "@/lib/services/assignments/assignment-list";
import { distanceTo } from "@/lib/services/assignments/find-assignments";
import { startBlock } from "@/lib/services/start-block";
import { useAppSelector } from "@/store/hooks";
import { selectProject } from "@/store/projects.slice";

import type { ScreenProps } from "./navigation.types";

interface AssignmentDetailProps extends Pick<ScreenProps<"Assignment">, "navigation"> {
  readonly project: ProjectCard;
  readonly row: AssignmentRow;
  readonly now: number;
  readonly onLogVisit: () => void;
}

function AssignmentDetail({ project, row, now, navigation, onLogVisit }: AssignmentDetailProps) {
  const margins = usePageMargins();
  const { id: projectId, snapshot } = project;
  const { assignment, paused, state } = row;
  const outcomes = visitOutcomes(snapshot?.assignments);
  const place = coordinatesOf(assignment);
  const { fix } = usePosition(Boolean(snapshot?.location && place));
  const block = startBlock(project, now);

  const first = (
    <View style={styles.stack}>
      <AssignmentSummary
        row={row}
        now={now}
        outcomes={outcomes}
        distanceM={distanceTo(assignment, fix)}
      />
      {assignment.note ? <Notice tone="info" message={assignment.note} /> : null}
      {paused ? (
        <Button
          icon="play"
          label={wording.resume}
          onPress={() => navigation.navigate("Runner", { projectId, interviewId: paused.id })}
        />
      ) : (
        <StartButton
          isDone={state === "done"}
          farM={distanceOverLimit(fix, place, snapshot?.maxDistanceM)}
          disabled={block !== null}
          onStart={(knowsDistance) =>
            navigation.navigate("Runner", { projectId, assignmentId: row.id, knowsDistance })
          }
        />
      )}
      {block && <Notice tone="neutral" message={describeStartBlock(block)} />}
      {/* Appointments are often made before the field period begins. */}
      {state !== "done" && (!block || block.kind === "not-started") && (
        <Button
          variant="tonal"
          icon="footsteps-outline"
          label={visitsWording.log}
          onPress={onLogVisit}
        />
      )}
    </View>
  );
  return (
    <ScrollView contentContainerStyle={margins}>
      <TwoPanes
        first={first}
        second={
          <>
            <AssignmentHistory events={row.events} now={now} outcomes={outcomes} />
            <AssignmentDetails assignment={assignment} />
          </>
        }
      />
    </ScrollView>
  );
}

export default function AssignmentScreen({ navigation, route }: ScreenProps<"Assignment">) {
  const { projectId, assignmentId } = route.params;
  const now = useNow();
  const project = useAppSelector((state) => selectProject(state, projectId));
  const row = useAssignments(projectId).list?.rows.find(({ id }) => id === assignmentId);
  const [logging, setLogging] = useState(false);
  return (
    <Screen title={wording.one} subtitle={project?.title} onBack={navigation.goBack}>
      {project && row ? (
        <AssignmentDetail
          project={project}
          row={row}
          now={now}
          navigation={navigation}
          onLogVisit={() => setLogging(true)}
        />
      ) : (
        <CentredPage underHeader>
          <EmptyState icon="archive-outline" {...runnerWording["assignment-gone"]}>
            <Button label={wording.title} onPress={navigation.goBack} />
          </EmptyState>
        </CentredPage>
      )}
      {/* An automatic update can take the assignment away while its visit is being entered. */}
      <VisitSheet
        {...route.params}
        visible={logging}
        outcomes={visitOutcomes(project?.snapshot?.assignments)}
        now={now}
        onClose={() => setLogging(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ stack: { gap: space.md } });
