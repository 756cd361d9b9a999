import { useLayoutEffect, type ReactNode } from "react";

import { ignoreAllTaps, ignoreSecondTap } from "@/components/ui";
import type { OpenedInterview } from "@/lib/services/interview/runner.types";

import { ClosingPage } from "./closing-page";
import { InterviewPages } from "./interview-pages";
import { LeaveGuard } from "./leave-guard";
import { isTaken } from "./page-state";
import { ProjectThemeProvider } from "./project-theme-provider";
import { useLive, type LiveProps } from "./use-live";

interface RunningInterviewProps {
  readonly interview: OpenedInterview;
  readonly fontFamily?: string;
  readonly onNextInterview: (language: string) => void;
  readonly onLeave: () => void;
  /** Lets the respondent leave the closing page of a locked device. */
  readonly onDone?: () => void;
  /** Shown in the project's design and language. */
  readonly children?: ReactNode;
}

export function RunningInterview(props: RunningInterviewProps) {
  const { interview, fontFamily, onNextInterview, onLeave } = props;
  const { live } = interview;
  const ending = useLive(live, (state) => state.ending);
  return (
    <ProjectThemeProvider interview={interview} fontFamily={fontFamily}>
      {ending ? (
        <ClosingPage
          interview={interview}
          ending={ending}
          onNextInterview={() => onNextInterview(live.state.get().language.code)}
          onLeave={onLeave}
          onDone={props.onDone}
        />
      ) : (
        <InterviewPages interview={interview} onPause={onLeave} />
      )}
      <PageTurnGuard live={live} />
      <LeaveGuard live={live} />
      {props.children}
    </ProjectThemeProvider>
  );
}

/** A tap that was meant for the page before must not answer or skip the one that has replaced it. */
function PageTurnGuard({ live }: LiveProps) {
  const shown = useLive(live, (state) => state.ending ?? `${state.page.key} ${isTaken(state)}`);
  useLayoutEffect(() => {
    if (live.state.get().turnedBy === "tap") ignoreSecondTap();
    else ignoreAllTaps();
  }, [live, shown]);
  return null;
}
