import type { OpenedInterview } from "@/lib/services/interview/runner.types";

import { ClosingPage } from "./closing-page";
import { InterviewPages } from "./interview-pages";
import { LeaveGuard } from "./leave-guard";
import { ProjectThemeProvider } from "./project-theme-provider";
import { TapShield } from "./tap-shield";
import { useLive } from "./use-live";

interface RunningInterviewProps {
  readonly interview: OpenedInterview;
  readonly fontFamily?: string;
  readonly onNextInterview: (language: string) => void;
  readonly onLeave: () => void;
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
        />
      ) : (
        <InterviewPages interview={interview} onPause={onLeave} />
      )}
      <TapShield key={ending ? "closing" : "first page"} />
      <LeaveGuard live={live} />
    </ProjectThemeProvider>
  );
}
