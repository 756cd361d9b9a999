import { useDeferredValue, useLayoutEffect } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { isWide, takesPage } from "@/components/survey/question-table";
import { maxWidth, space } from "@/constants/tokens";
import { FirstOptionsContext, RoomContext } from "@/contexts/survey-context";
import { useAnnouncement } from "@/hooks/use-announcement";
import type { QuestionView } from "@/lib/engine";

import { firstScreenful } from "./first-screenful";
import { LiveQuestion } from "./live-question";
import { hasIntro, PageIntro, PageWords } from "./page-intro";
import type { PageScroll } from "./page-scroll";
import { RosterCards } from "./roster-cards";
import { useLive, type LiveProps } from "./use-live";
import { useRunnerMargins } from "./use-runner-margins";

interface PageContentProps extends LiveProps {
  readonly scroll: PageScroll;
  readonly height: number;
}

/** A list that is whole from the start keeps one value, so that it is not rendered twice. */
const drawnOptions = ({ options }: QuestionView, count = Infinity) =>
  count < options.length ? count : Infinity;

export function PageContent({ live, scroll, ...viewport }: PageContentProps) {
  const page = useLive(live, (state) => state.page);
  const { contentWidth, padding, isShort } = useRunnerMargins();
  // The keyboard-aware scroll view adds one point under its content.
  const height = viewport.height - 2 * padding - 1;
  const readingWidth = isShort ? contentWidth : Math.min(contentWidth, maxWidth.reading);
  const fullWidth = Math.min(contentWidth, maxWidth.page);

  useLayoutEffect(() => {
    scroll.toTop();
    return () => Keyboard.dismiss();
  }, [scroll, page.key]);
  useAnnouncement(page.title ?? page.questions[0]?.plainText);

  const taker = page.questions.find(takesPage);
  const shown = taker ? [taker] : page.questions;
  // Questions below the first screenful are drawn once the page is showing.
  const settled = useDeferredValue(page.key) === page.key;
  const optionCounts = settled
    ? undefined
    : firstScreenful(shown, viewport.height - padding, isShort);
  const drawn = shown.slice(0, optionCounts?.length);
  const wholePage = shown.length === 1 ? { ...page, intro: <PageWords page={page} /> } : undefined;
  return (
    <View
      style={[
        styles.page,
        { paddingTop: padding, paddingBottom: shown.length > 1 ? space.xl : padding },
        { width: shown.some(isWide) ? fullWidth : readingWidth },
      ]}
    >
      {!wholePage && hasIntro(page) && (
        <RoomContext value={{ width: readingWidth, height }}>
          <PageIntro key={page.key} page={page} />
        </RoomContext>
      )}
      {page.roster && <RosterCards key={`cards of ${page.key}`} live={live} roster={page.roster} />}
      {drawn.map((question, index) => (
        <FirstOptionsContext
          key={question.key}
          value={drawnOptions(question, optionCounts?.[index])}
        >
          <LiveQuestion
            live={live}
            scroll={scroll}
            question={question}
            width={isWide(question) ? fullWidth : readingWidth}
            height={height}
            bare={question === taker}
            wholePage={wholePage}
          />
        </FirstOptionsContext>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { alignSelf: "center", gap: space.xxl },
});
