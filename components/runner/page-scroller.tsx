import { useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewProps,
} from "react-native-keyboard-controller";
import { useReducedMotion } from "react-native-reanimated";
import { ScrollViewContainer } from "react-native-reorderable-list";

import { space } from "@/constants/tokens";
import { PageControlsContext, type PageControls } from "@/contexts/page-controls-context";
import { useLayout } from "@/hooks/use-layout";
import type { Page } from "@/lib/engine";
import { questionType } from "@/lib/engine/question-types";

import { PageArea } from "./page-area";
import { PageContent } from "./page-content";
import { createPageScroll } from "./page-scroll";
import { ProblemPointer } from "./problem-pointer";
import { useLive, type LiveProps } from "./use-live";

interface PageScrollerProps extends LiveProps {
  readonly pages: readonly Page[];
  /** The footer rides on the keyboard, so a focused field has to stay above both. */
  readonly footerHeight: number;
}

const USUAL_BARS_HEIGHT = 150;

// A ranking can be dragged only inside this one. It hands all its props to Reanimated's scroll view.
const RankingScrollView =
  ScrollViewContainer as KeyboardAwareScrollViewProps["ScrollViewComponent"];

const dragsRows = ({ questions }: Page) =>
  questions.some(({ type }) => questionType(type).dragsRows);

/** One scroll view serves every page, so that a page turn mounts only its questions. */
export function PageScroller({ live, pages, footerHeight }: PageScrollerProps) {
  const still = useReducedMotion();
  const window = useLayout();
  const [height, setHeight] = useState(window.height - USUAL_BARS_HEIGHT);
  const [scroll] = useState(() => createPageScroll(!still));
  const { setViewport, setScroller, setContent, flashBar } = scroll;
  const [controls] = useState<PageControls>(() => ({
    holdNext: live.holdNext,
    beforeLeaving: live.beforeLeaving,
    reveal: scroll.reveal,
    isInView: scroll.isInView,
    problemRef: scroll.problemRef,
  }));
  // A ranking takes over its scroll view's gesture and drops it on leaving, so it gets its own.
  const rankingPages = new Set(pages.filter(dragsRows).map(({ id }) => id));
  const scrollViewKey = useLive(live, ({ page }) => (rankingPages.has(page.id) ? page.key : ""));

  return (
    <View
      ref={setViewport}
      onLayout={({ nativeEvent }) => setHeight(Math.round(nativeEvent.layout.height))}
      style={styles.viewport}
    >
      <KeyboardAwareScrollView
        key={scrollViewKey}
        ref={setScroller}
        ScrollViewComponent={scrollViewKey ? RankingScrollView : undefined}
        bottomOffset={footerHeight + space.xxl}
        // By default a closing keyboard scrolls back, away from a new page's top or a problem.
        mode="layout"
        disableScrollOnKeyboardHide
        keyboardShouldPersistTaps="handled"
        // Next is always in sight, so only the bar tells that more questions follow below.
        persistentScrollbar
        onContentSizeChange={flashBar}
        tabIndex={0}
        testID="interview-page"
      >
        <View ref={setContent} collapsable={false}>
          <PageControlsContext value={controls}>
            <PageArea live={live}>
              <PageContent live={live} scroll={scroll} height={height} />
            </PageArea>
          </PageControlsContext>
        </View>
      </KeyboardAwareScrollView>
      <ProblemPointer live={live} scroll={scroll} />
    </View>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1 } });
