import { useDeferredValue, useState } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ProgressBar, Text } from "@/components/ui";
import { space } from "@/constants/tokens";
import { usePhrases } from "@/contexts/survey-context";
import type { OpenedInterview } from "@/lib/services/interview/runner.types";

import { EvidenceNotice } from "./evidence-notice";
import { HeaderActions } from "./header-actions";
import { PageButtons } from "./page-buttons";
import { PageScroller } from "./page-scroller";
import { RoundLine } from "./round-line";
import { RunnerFooter } from "./runner-footer";
import { RunnerHeader } from "./runner-header";
import { useLive, type LiveProps } from "./use-live";
import { WarningDialog } from "./warning-dialog";

interface InterviewPagesProps {
  readonly interview: OpenedInterview;
  readonly onPause: () => void;
}

/**
 * The frame of a running interview. Each part subscribes to the interview itself, so this never
 * redraws.
 */
export function InterviewPages({ interview, onPause }: InterviewPagesProps) {
  const { live, evidence } = interview;
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <RunnerHeader
        interview={interview}
        actions={
          <>
            {evidence && <EvidenceNotice evidence={evidence} live={live} />}
            <HeaderActions interview={interview} onPause={onPause} />
          </>
        }
        buttons={<PageButtons inHeader live={live} />}
        progress={
          <>
            <RoundLine live={live} />
            <RouteProgress live={live} />
          </>
        }
      />
      <PageScroller
        live={live}
        pages={interview.project.pages}
        footerHeight={footerHeight - insets.bottom}
      />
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
  // The bar starts to move once the new page is showing.
  const percent = useDeferredValue(useLive(live, ({ page }) => Math.round(page.progress * 100)));
  return (
    <View style={styles.progress}>
      <ProgressBar value={percent / 100} label={phrases("interviewProgress")} style={styles.bar} />
      <Text aria-hidden variant="pill" muted tabular>{`${percent}%`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: "row", alignItems: "center", gap: space.md },
  bar: { flex: 1 },
});
