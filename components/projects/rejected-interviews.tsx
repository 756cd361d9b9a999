import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { interviewName, REJECTED_LOOK } from "@/components/interviews/interview-facts";
import { Section } from "@/components/shared/section";
import { Button, Card, IconBadge, Text } from "@/components/ui";
import { space } from "@/constants/tokens";
import { formatMoment } from "@/constants/wording/formats";
import { rejectionWording as wording } from "@/constants/wording/rejections";
import { useNow } from "@/hooks/use-now";
import { useAppSelector } from "@/store/hooks";
import { selectRejectionsIn } from "@/store/rejections.slice";

const SHOWN = { first: 3, more: 20 };

/** The user's interviews that the host rejected, and why. They stay listed after a purge. */
export function RejectedInterviews({ projectId }: { readonly projectId: string }) {
  const now = useNow();
  const rejections = useAppSelector((state) => selectRejectionsIn(state, projectId));
  const [shown, setShown] = useState(SHOWN.first);
  if (rejections.length === 0) return null;

  const more = Math.min(rejections.length - shown, SHOWN.more);
  return (
    <Section title={wording.title} aside={wording.notCounted}>
      {rejections.slice(0, shown).map((rejection) => (
        <Card key={rejection.interviewId} testID="rejection" style={styles.card}>
          <IconBadge {...REJECTED_LOOK} />
          <View style={styles.words}>
            <Text variant="strong" numberOfLines={2}>
              {interviewName(rejection, now)}
            </Text>
            {rejection.label !== null && (
              <Text variant="support" muted>
                {formatMoment(rejection.startedAt, now)}
              </Text>
            )}
            <Text variant="support" style={styles.reason}>
              {rejection.reason}
            </Text>
          </View>
        </Card>
      ))}
      {more > 0 && (
        <Button
          variant="tonal"
          label={wording.showMore({ count: more })}
          onPress={() => setShown(shown + more)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "flex-start", padding: space.md },
  words: { flex: 1 },
  reason: { marginTop: space.xs },
});
