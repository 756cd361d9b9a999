import { useEffect, useState } from "react";

import { useLockedScreen } from "@/components/lock/use-locked-screen";
import { UnattendedInterview } from "@/components/stand/unattended-interview";
import { useProjectDesign } from "@/components/stand/use-project-design";
import { WelcomePage } from "@/components/stand/welcome-page";
import { ignoreSecondTap } from "@/components/ui";
import { useServices } from "@/contexts/services-context";
import { useNow } from "@/hooks/use-now";
import { useStayAwake } from "@/hooks/use-stay-awake";
import type { OpenedInterview } from "@/lib/services/interview/runner.types";
import { startBlock } from "@/lib/services/start-block";
import { useAppSelector } from "@/store/hooks";
import { selectProject } from "@/store/projects.slice";

import type { ScreenProps } from "./navigation.types";

/** Self-completion: a welcome page and one interview after another, until the device is unlocked. */
export default function StandScreen({ navigation, route }: ScreenProps<"Stand">) {
  const { projectId } = route.params;
  const { stand } = useServices().account();
  const card = useAppSelector((state) => selectProject(state, projectId));
  const design = useProjectDesign(card?.snapshot?.id);
  const now = useNow();
  const [interview, setInterview] = useState<OpenedInterview | null>(null);
  const leave = () => navigation.popTo("Project", { projectId });

  useStayAwake(useLockedScreen(interview === null, leave));
  // An interview that cannot be broken off now stays paused for the interviewer.
  useEffect(() => void stand.finishInterrupted().catch(() => undefined), [stand]);
  useEffect(() => {
    if (!interview) stand.updateIfDue();
  }, [stand, interview, now]);

  async function start(language: string) {
    const opening = await stand.begin(projectId, language);
    if (opening.status === "open") setInterview(opening);
    // A block needs no error, because the welcome page then says that the survey has ended.
    else if (opening.status !== "blocked") throw new Error(opening.status);
  }

  function showWelcome() {
    ignoreSecondTap();
    setInterview(null);
  }

  if (!design) return null;
  if (!interview) {
    const closed = !card?.snapshot?.selfCompletion || startBlock(card, now) !== null;
    return <WelcomePage design={design} closed={closed} onStart={start} />;
  }
  return (
    <UnattendedInterview
      key={interview.id}
      interview={interview}
      fontFamily={design.fontFamily}
      onFinished={showWelcome}
      onNextInterview={() => navigation.replace("Runner", { projectId })}
      onLeave={leave}
    />
  );
}
