import { useRef } from "react";
import { StyleSheet, View } from "react-native";

import {
  Card,
  IconBadge,
  IconButton,
  Notice,
  Pill,
  PillRow,
  Text,
  Touchable,
} from "@/components/ui";
import { radius, space } from "@/constants/tokens";
import { interviewsWording as wording } from "@/constants/wording/interviews";
import { useTheme } from "@/contexts/theme-context";
import type { InterviewSummary } from "@/lib/db/interview.types";
import { formatDuration, formatMoment } from "@/utils/format";

import { interviewName, interviewPills, STATE_LOOKS } from "./interview-facts";
import { SwipeToDelete } from "./swipe-to-delete";

interface InterviewCardProps {
  readonly interview: InterviewSummary;
  readonly now: number;
  readonly onOpen: (interview: InterviewSummary) => void;
  readonly onDelete: (interview: InterviewSummary) => void;
  readonly onRetry: (interview: InterviewSummary) => void;
}

function detailsOf(interview: InterviewSummary, now: number): string {
  const { label, startedAt, answerCount, durationMs, media } = interview;
  return [
    label !== null && formatMoment(startedAt, now),
    wording.answers(answerCount),
    media.length > 0 && wording.files(media.length),
    formatDuration(durationMs),
  ]
    .filter(Boolean)
    .join(" · ");
}

export function InterviewCard({ interview, now, onOpen, onDelete, onRetry }: InterviewCardProps) {
  const { colors } = useTheme();
  // With a mouse, the end of a swipe also counts as a press.
  const swiped = useRef(false);
  const { state, lastError } = interview;
  const name = interviewName(interview, now);
  const details = detailsOf(interview, now);
  const pills = interviewPills(interview);
  const verb = state === "in_progress" ? wording.resume : wording.review;

  const card = (
    <Card testID="interview-card" style={styles.card}>
      <Touchable
        aria-label={[`${verb} ${name}`, ...pills.map(({ label }) => label), details].join(", ")}
        onPressIn={() => (swiped.current = false)}
        onPress={() => swiped.current || onOpen(interview)}
        style={styles.main}
      >
        <IconBadge {...STATE_LOOKS[state]} />
        <View style={styles.body}>
          <View style={state !== "sent" && styles.besideDelete}>
            <Text variant="strong" numberOfLines={3}>
              {name}
            </Text>
            <Text variant="support" muted>
              {details}
            </Text>
          </View>
          <PillRow>
            {pills.map((pill) => (
              <Pill key={pill.label} {...pill} />
            ))}
          </PillRow>
        </View>
      </Touchable>
      {state === "error" && lastError ? (
        <Notice
          quiet
          tone="danger"
          message={lastError}
          action={{ label: wording.retry, onPress: () => onRetry(interview) }}
          style={styles.error}
        />
      ) : null}
      {state !== "sent" && (
        <IconButton
          icon="trash-outline"
          label={wording.deleteNamed(name)}
          color={colors.controlOutline}
          onPress={() => onDelete(interview)}
          style={styles.delete}
        />
      )}
    </Card>
  );

  if (state === "sent") return card;
  return (
    <SwipeToDelete
      onSwipeStart={() => (swiped.current = true)}
      onDelete={() => onDelete(interview)}
    >
      {card}
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0, gap: 0 },
  main: {
    flexGrow: 1,
    flexDirection: "row",
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
  },
  body: { flex: 1, gap: space.sm },
  besideDelete: { paddingEnd: space.xxl },
  error: { margin: space.md, marginTop: 0 },
  delete: { position: "absolute", top: space.sm, end: space.xxs },
});
