import { useDeferredValue, useMemo, useState } from "react";
import useLatestCallback from "use-latest-callback";

import { AssignmentCard } from "@/components/assignments/assignment-card";
import { AssignmentSearch } from "@/components/assignments/assignment-search";
import { CardList } from "@/components/shared/card-list";
import { CountedFilters } from "@/components/shared/counted-filters";
import { Screen } from "@/components/shared/screen";
import { Button, EmptyState, Spinner } from "@/components/ui";
import {
  assignmentFilterLabels,
  assignmentsWording as wording,
} from "@/constants/wording/assignments";
import { commonWording } from "@/constants/wording/common";
import { useAssignments } from "@/hooks/use-assignments";
import { useNow } from "@/hooks/use-now";
import { usePosition } from "@/hooks/use-position";
import { visitOutcomes } from "@/lib/engine/assignments/visit-outcomes";
import { NONE } from "@/lib/engine/records";
import { ASSIGNMENT_STATES } from "@/lib/protocol/assignment-state";
import {
  distanceTo,
  findAssignments,
  nearestFirst,
  type AssignmentFilter,
} from "@/lib/services/assignments/find-assignments";
import { useAppSelector } from "@/store/hooks";
import { selectProject } from "@/store/projects.slice";

import type { ScreenProps } from "./navigation.types";

export default function AssignmentsScreen({ navigation, route }: ScreenProps<"Assignments">) {
  const { projectId } = route.params;
  const now = useNow();
  const project = useAppSelector((state) => selectProject(state, projectId));
  const outcomes = visitOutcomes(project?.snapshot?.assignments);
  const { list, failed, retry } = useAssignments(projectId);
  const rows = list?.rows ?? NONE;
  const [filter, setFilter] = useState<AssignmentFilter>("all");
  const [typed, setTyped] = useState("");
  const [byDistance, setByDistance] = useState(false);
  const searched = useDeferredValue(typed);

  const hasPlaces =
    Boolean(project?.snapshot?.location) &&
    rows.some(({ assignment }) => assignment.latitude !== undefined);
  const { fix, reason, askPermission } = usePosition(hasPlaces);
  const from = byDistance ? fix : undefined;
  const ordered = useMemo(() => (from ? nearestFirst(rows, from) : rows), [rows, from]);
  const shown = useMemo(
    () => findAssignments(ordered, filter, searched),
    [ordered, filter, searched],
  );

  const open = useLatestCallback((assignmentId: string) =>
    navigation.navigate("Assignment", { projectId, assignmentId }),
  );

  function toggleDistance() {
    setByDistance(!byDistance);
    if (!byDistance) void askPermission();
  }

  function showAll() {
    setFilter("all");
    setTyped("");
  }

  function empty() {
    if (failed) {
      return (
        <EmptyState icon="alert-circle-outline" tone="warning" title={wording.unreadable}>
          <Button label={commonWording.tryAgain} onPress={retry} />
        </EmptyState>
      );
    }
    if (!list) return <Spinner />;
    return rows.length === 0 ? (
      <EmptyState icon="location-outline" title={wording.none} message={wording.noneHint} />
    ) : (
      <EmptyState icon="search" title={wording.noMatch}>
        <Button variant="tonal" label={wording.showAll} onPress={showAll} />
      </EmptyState>
    );
  }

  const distance = { chosen: byDistance, waiting: fix ? null : reason, onToggle: toggleDistance };
  return (
    <Screen title={wording.title} subtitle={project?.title} onBack={navigation.goBack}>
      <CardList
        items={shown}
        renderCard={(row) => (
          <AssignmentCard
            row={row}
            now={now}
            outcomes={outcomes}
            distanceM={distanceTo(row.assignment, fix)}
            onOpen={open}
          />
        )}
        header={
          list &&
          rows.length > 0 && (
            <>
              <CountedFilters<AssignmentFilter>
                filters={[
                  { code: "all", label: assignmentFilterLabels.all, count: rows.length },
                  ...ASSIGNMENT_STATES.map((code) => {
                    return { code, label: assignmentFilterLabels[code], count: list.counts[code] };
                  }),
                ]}
                value={filter}
                onChange={setFilter}
              />
              <AssignmentSearch
                typed={typed}
                onType={setTyped}
                distance={hasPlaces ? distance : undefined}
              />
            </>
          )
        }
        empty={empty()}
      />
    </Screen>
  );
}
