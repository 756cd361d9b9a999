import { useState } from "react";

import { DamagedNotice } from "@/components/interviews/damaged-notice";
import { DeleteInterviewDialog } from "@/components/interviews/delete-interview-dialog";
import { InterviewCard } from "@/components/interviews/interview-card";
import { CardList } from "@/components/shared/card-list";
import { CountedFilters } from "@/components/shared/counted-filters";
import { Screen } from "@/components/shared/screen";
import { LapsedSignIn } from "@/components/sign-in/lapsed-sign-in";
import { EmptyState, Spinner } from "@/components/ui";
import { emptyInterviews } from "@/constants/wording/empty-interviews";
import {
  filterLabels,
  interviewsWording as wording,
  type InterviewFilter,
} from "@/constants/wording/interviews";
import { useNow } from "@/hooks/use-now";
import { useProjectInterviews } from "@/hooks/use-project-interviews";
import { INTERVIEW_STATES, type InterviewSummary } from "@/lib/db/interview.types";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectDamaged } from "@/store/interviews.slice";
import { selectProject } from "@/store/projects.slice";
import { retrySending } from "@/store/sync.slice";

import type { ScreenProps } from "./navigation.types";

export default function InterviewsScreen({ navigation, route }: ScreenProps<"Interviews">) {
  const { projectId } = route.params;
  const dispatch = useAppDispatch();
  const now = useNow();
  const projectTitle = useAppSelector((state) => selectProject(state, projectId)?.title);
  const hasDamaged = useAppSelector((state) => selectDamaged(state).length > 0);
  const [filter, setFilter] = useState<InterviewFilter>("all");
  const [toDelete, setToDelete] = useState<InterviewSummary | null>(null);
  const { interviews, counts, loading, loadMore } = useProjectInterviews(projectId, filter);

  const filters = (["all", ...INTERVIEW_STATES] as const).map((code) => {
    return { code, label: filterLabels[code], count: counts[code], alarming: code === "error" };
  });
  const retry = ({ id }: InterviewSummary) => dispatch(retrySending(id));
  const open = ({ id: interviewId, state }: InterviewSummary) => {
    if (state === "in_progress") navigation.navigate("Runner", { projectId, interviewId });
    else navigation.navigate("Review", { interviewId });
  };

  return (
    <Screen title={wording.title} subtitle={projectTitle} onBack={navigation.goBack}>
      <CardList
        items={interviews}
        renderCard={(interview) => (
          <InterviewCard
            interview={interview}
            now={now}
            onOpen={open}
            onDelete={setToDelete}
            onRetry={retry}
          />
        )}
        onEndReached={loadMore}
        header={
          <>
            <CountedFilters filters={filters} value={filter} onChange={setFilter} />
            <LapsedSignIn />
            <DamagedNotice />
          </>
        }
        empty={
          loading ? (
            <Spinner />
          ) : (
            // "No interviews" would contradict the notice about those that cannot be read.
            !hasDamaged && <EmptyState icon="file-tray-outline" {...emptyInterviews[filter]} />
          )
        }
      />
      {toDelete && (
        <DeleteInterviewDialog interview={toDelete} onClosed={() => setToDelete(null)} />
      )}
    </Screen>
  );
}
