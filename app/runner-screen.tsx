import { useState } from "react";

import { DistanceWarning } from "@/components/assignments/distance-warning";
import { HandBackPage } from "@/components/lock/hand-back-page";
import { useLockedScreen } from "@/components/lock/use-locked-screen";
import { OpeningState } from "@/components/runner/opening-state";
import { RunningInterview } from "@/components/runner/running-interview";
import { useOpening, type InterviewRequest } from "@/components/runner/use-opening";
import { useInterviewing } from "@/hooks/use-interviewing";

import type { ScreenProps } from "./navigation.types";

export default function RunnerScreen({ navigation, route }: ScreenProps<"Runner">) {
  const { projectId, assignmentId, knowsDistance } = route.params;
  const [request, setRequest] = useState<InterviewRequest>(route.params);
  const { opening, fontFamily } = useOpening(request) ?? {};
  useInterviewing();

  const leave = () => navigation.popTo("Project", { projectId });
  const retry = () => setRequest({ ...request });
  const failed = opening !== undefined && opening.status !== "open";
  const locked = useLockedScreen(failed, leave);

  if (failed && locked) return <HandBackPage />;
  if (opening?.status !== "open") {
    return <OpeningState failure={opening} onRetry={retry} onLeave={leave} />;
  }
  const { id, practice } = opening;
  const isAssigned = opening.assignmentId !== undefined;
  const distance = assignmentId && !knowsDistance && opening.evidence?.distanceOverLimit;

  function goOn(language: string) {
    if (isAssigned) navigation.popTo("Assignments", { projectId });
    else setRequest({ projectId, practice, language });
  }
  return (
    <>
      <RunningInterview
        key={id}
        interview={opening}
        fontFamily={fontFamily}
        onNextInterview={goOn}
        onLeave={leave}
      />
      {distance ? <DistanceWarning distance={distance} onLeave={leave} /> : null}
    </>
  );
}
