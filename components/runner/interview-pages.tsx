import { useState } from "react";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { usePhrases } from "@/components/survey/survey-context";
import { ProgressBar } from "@/components/ui";
import { useForegroundChange } from "@/hooks/use-foreground-change";
import type { OpenedInterview } from "@/lib/services/interview/runner.types";

import { HeaderActions } from "./header-actions";
import { PageScroller } from "./page-scroller";
import { RunnerFooter } from "./runner-footer";
import { RunnerHeader } from "./runner-header";
import { useLive, type LiveProps } from "./use-live";
import { WarningDialog } from "./warning-dialog";

interface InterviewPagesProps {
  readonly interview: OpenedInterview;
  readonly onPause: () => void;
}

/** The frame of a running interview. Each part follows the interview by itself, so this never redraws. */
export function InterviewPages({ interview, onPause }: InterviewPagesProps) {
  const { live } = interview;
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  useForegroundChange(live.setInFront);
  return (
    <>
      <RunnerHeader
        interview={interview}
        actions={<HeaderActions interview={interview} onPause={onPause} />}
        progress={<RouteProgress live={live} />}
      />
      <PageScroller live={live} footerHeight={footerHeight - insets.bottom} />
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        <RunnerFooter live={live} />
      </KeyboardStickyView>
      <WarningDialog live={live} />
    </>
  );
}

function RouteProgress({ live }: LiveProps) {
  const phrases = usePhrases();
  const percent = useLive(live, ({ page }) => Math.round(page.progress * 100));
  return <ProgressBar value={percent / 100} label={phrases("interviewProgress")} />;
}
