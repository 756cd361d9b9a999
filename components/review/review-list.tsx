import { FlatList, StyleSheet } from "react-native";

import { EmptyState, ThemeProvider } from "@/components/ui";
import { maxWidth, space, stroke } from "@/constants/tokens";
import { reviewWording } from "@/constants/wording/review";
import {
  LanguageContext,
  MediaContext,
  RoomContext,
  StimuliContext,
} from "@/contexts/survey-context";
import { useTheme } from "@/contexts/theme-context";
import { useLayout } from "@/hooks/use-layout";
import { usePageMargins } from "@/hooks/use-page-margins";
import { roundTrail } from "@/lib/engine/interview/page-view";
import { keyOf } from "@/lib/engine/round-path";
import type { OpenedReview } from "@/lib/services/interview/runner.types";

import { ReviewSummary } from "./review-summary";
import { ReviewedQuestion, type ReviewedQuestionProps } from "./reviewed-question";

const CARD_EDGES = 2 * (space.lg + stroke.card);
/** Limits a graphic's height, so that its question and the next one stay in view. */
const SHARE_OF_SCREEN = 0.7;

function questionsOf({ pages, interview }: OpenedReview): ReviewedQuestionProps[] {
  const changed = interview.content.answers.filter(({ changes }) => changes);
  return pages.flatMap((page) =>
    page.questions.map((question) => ({
      question,
      roundLabel: roundTrail(page),
      changes: changed.find(({ questionId, round }) => keyOf(questionId, round) === question.key)
        ?.changes,
    })),
  );
}

export function ReviewList({ review }: { readonly review: OpenedReview }) {
  const { language, stimuli, media } = review;
  const appDirection = useTheme().direction;
  const { width, height } = useLayout();
  const margins = usePageMargins(maxWidth.reading);
  const room = {
    width: width - 2 * margins.paddingHorizontal - CARD_EDGES,
    height: height * SHARE_OF_SCREEN,
  };
  return (
    <ThemeProvider direction={language.rightToLeft ? "rtl" : "ltr"}>
      <LanguageContext value={language}>
        <StimuliContext value={stimuli}>
          <MediaContext value={media}>
            <RoomContext value={room}>
              <FlatList
                tabIndex={0}
                data={questionsOf(review)}
                keyExtractor={({ question }) => question.key}
                renderItem={({ item }) => <ReviewedQuestion {...item} />}
                ListHeaderComponent={
                  <ThemeProvider direction={appDirection}>
                    <ReviewSummary review={review} />
                  </ThemeProvider>
                }
                ListEmptyComponent={<EmptyState icon="document-outline" {...reviewWording.empty} />}
                contentContainerStyle={[styles.list, margins]}
              />
            </RoomContext>
          </MediaContext>
        </StimuliContext>
      </LanguageContext>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ list: { gap: space.md } });
