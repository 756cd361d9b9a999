import { StyleSheet, View } from "react-native";

import {
  interviewDetails,
  interviewName,
  kindPills,
  PRACTICE_LOOK,
  STATE_LOOKS,
} from "@/components/interviews/interview-facts";
import { Section } from "@/components/shared/section";
import { Card, Icon, IconBadge, Pill, Text } from "@/components/ui";
import { iconSize, space } from "@/constants/tokens";
import { interviewsWording } from "@/constants/wording/interviews";
import { projectWording as wording } from "@/constants/wording/project";
import { useTheme } from "@/contexts/theme-context";
import { useNow } from "@/hooks/use-now";
import { useAppSelector } from "@/store/hooks";
import { selectUnsentIn } from "@/store/interviews.slice";

const MOST_SHOWN = 3;

interface PausedInterviewsProps {
  readonly projectId: string;
  readonly onResume: (interviewId: string) => void;
}

/** Shortcuts to the newest paused interviews, whose respondent may still be waiting. */
export function PausedInterviews({ projectId, onResume }: PausedInterviewsProps) {
  const { colors } = useTheme();
  const now = useNow();
  const unsent = useAppSelector((state) => selectUnsentIn(state, projectId));
  const paused = unsent.filter(({ state }) => state === "in_progress");
  if (paused.length === 0) return null;

  const more = paused.length - MOST_SHOWN;
  return (
    <Section
      title={wording.paused}
      aside={more > 0 ? wording.morePaused({ count: more }) : undefined}
    >
      {paused.slice(0, MOST_SHOWN).map((interview) => (
        <Card
          key={interview.id}
          aria-label={[
            wording.carryOn({ name: interviewName(interview, now) }),
            ...kindPills(interview).map(({ label }) => label),
          ].join(", ")}
          onPress={() => onResume(interview.id)}
          style={styles.card}
        >
          <IconBadge {...(interview.practice ? PRACTICE_LOOK : STATE_LOOKS.in_progress)} />
          <View style={styles.words}>
            <Text variant="strong" numberOfLines={2}>
              {interviewName(interview, now)}
            </Text>
            <Text variant="support" muted>
              {interviewDetails(interview, now)}
            </Text>
          </View>
          {interview.practice && (
            <Pill
              tone={PRACTICE_LOOK.tone}
              label={interviewsWording.practice}
              style={styles.mark}
            />
          )}
          <Icon name="chevron-forward" size={iconSize.small} color={colors.controlOutline} />
        </Card>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", padding: space.md },
  mark: { alignSelf: "center" },
  words: { flex: 1 },
});
