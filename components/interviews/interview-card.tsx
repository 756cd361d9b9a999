import { useRef } from "react";
import { StyleSheet, View } from "react-native";

import {
  Button,
  Card,
  IconBadge,
  IconButton,
  Pill,
  PillRow,
  Text,
  Touchable,
} from "@/components/ui";
import { radius, space, stroke } from "@/constants/tokens";
import { interviewsWording as wording } from "@/constants/wording/interviews";
import { SEND_PROBLEMS } from "@/constants/wording/send-problems";
import { useTheme } from "@/contexts/theme-context";
import type { InterviewSummary } from "@/lib/db/interview.types";
import { useAppSelector } from "@/store/hooks";
import { selectRejection } from "@/store/rejections.slice";

import {
  interviewDetails,
  interviewName,
  interviewPills,
  REJECTED_LOOK,
  STATE_LOOKS,
} from "./interview-facts";
import { SwipeToDelete } from "./swipe-to-delete";

interface InterviewCardProps {
  readonly interview: InterviewSummary;
  readonly now: number;
  readonly onOpen: (interview: InterviewSummary) => void;
  readonly onDelete: (interview: InterviewSummary) => void;
  readonly onRetry: (interview: InterviewSummary) => void;
}

export function InterviewCard({ interview, now, onOpen, onDelete, onRetry }: InterviewCardProps) {
  const { colors } = useTheme();
  // With a mouse, the end of a swipe also counts as a press.
  const swiped = useRef(false);
  const { state, cause } = interview;
  const name = interviewName(interview, now);
  const details = interviewDetails(interview, now);
  const rejection = useAppSelector((root) => selectRejection(root, interview.id));
  const pills = interviewPills(interview, Boolean(rejection));
  const verb = state === "in_progress" ? wording.resume : wording.review;

  const card = (
    <Card testID="interview-card" style={styles.card}>
      <Touchable
        aria-label={[
          `${verb} ${name}`,
          ...pills.map(({ label }) => label),
          details,
          rejection?.reason,
        ]
          .filter(Boolean)
          .join(", ")}
        onPressIn={() => (swiped.current = false)}
        onPress={() => swiped.current || onOpen(interview)}
        style={styles.main}
      >
        <IconBadge {...(rejection ? REJECTED_LOOK : STATE_LOOKS[state])} />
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
          {rejection && (
            <Text variant="support" color={colors.danger.ink} numberOfLines={3}>
              {rejection.reason}
            </Text>
          )}
        </View>
      </Touchable>
      {state === "error" && cause ? (
        <View style={[styles.error, { borderColor: colors.outline }]}>
          <Text variant="support" color={colors.danger.ink} style={styles.cause}>
            {SEND_PROBLEMS[cause].advice}
          </Text>
          <Button
            compact
            variant="tonal"
            icon="refresh"
            label={wording.retry}
            onPress={() => onRetry(interview)}
          />
        </View>
      ) : null}
      {state !== "sent" && (
        <IconButton
          icon="trash-outline"
          label={wording.deleteNamed({ name })}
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
  error: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: space.md,
    padding: space.md,
    borderTopWidth: stroke.card,
  },
  cause: { flexGrow: 1, flexBasis: "55%" },
  delete: { position: "absolute", top: space.sm, end: space.xxs },
});
