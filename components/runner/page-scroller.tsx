import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewProps,
} from "react-native-keyboard-controller";
import { useAnimatedScrollHandler, useReducedMotion } from "react-native-reanimated";
import { ScrollViewContainer } from "react-native-reorderable-list";
import { scheduleOnRN } from "react-native-worklets";

import { space } from "@/constants/tokens";
import { PageControlsContext, type PageControls } from "@/contexts/page-controls-context";
import { useLayout } from "@/hooks/use-layout";
import type { Page } from "@/lib/engine";
import { questionType } from "@/lib/engine/question-types";

import { PageArea } from "./page-area";
import { PageContent } from "./page-content";
import { PageEdge } from "./page-edge";
import { createPageScroll } from "./page-scroll";
import { useLive, type LiveProps } from "./use-live";

interface PageScrollerProps extends LiveProps {
  readonly pages: readonly Page[];
  /** The footer sits on top of the keyboard, so a focused field must stay above both. */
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
  const { setViewport, setScroller, setContent, flashBar, track } = scroll;
  const followScroll = useAnimatedScrollHandler(({ contentOffset }) =>
    scheduleOnRN(track, { offset: contentOffset.y }),
  );
  useEffect(() => track({ height }), [track, height]);
  const [controls] = useState<PageControls>(() => ({
    holdNext: live.holdNext,
    beforeLeaving: live.beforeLeaving,
    reveal: scroll.reveal,
    isInView: scroll.isInView,
    problemRef: scroll.problemRef,
  }));
  // A ranking takes over its scroll view's gesture and never gives it back, so it gets its own
  // scroll view.
  const rankingPages = new Set(pages.filter(dragsRows).map(({ id }) => id));
  const scrollViewKey = useLive(live, ({ page }) => (rankingPages.has(page.id) ? page.key : ""));

  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(Math.floor(nativeEvent.layout.height))}
      style={styles.viewport}
    >
      <View ref={setViewport} collapsable={false} style={styles.viewport}>
        <KeyboardAwareScrollView
          key={scrollViewKey}
          ref={setScroller}
          ScrollViewComponent={scrollViewKey ? RankingScrollView : undefined}
          bottomOffset={footerHeight + space.xxl}
          // By default a closing keyboard scrolls back, away from a new page's top or a problem.
          mode="layout"
          disableScrollOnKeyboardHide
          keyboardShouldPersistTaps="handled"
          persistentScrollbar
          onScroll={followScroll}
          onContentSizeChange={(_width, contentHeight) => {
            flashBar();
            track({ contentHeight });
          }}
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
      </View>
      <PageEdge live={live} scroll={scroll} />
    </View>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1 } });
