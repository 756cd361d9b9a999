import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { Card, IconBadge, Pill, PillRow, Text } from "@/components/ui";
import { space } from "@/constants/tokens";
import { formatList } from "@/constants/wording/formats";
import { useLayout } from "@/hooks/use-layout";
import type { AssignmentRow } from "@/lib/services/assignments/assignment-list";

import { assignmentLook, assignmentPills, type PillContext } from "./assignment-facts";

interface AssignmentCardProps extends PillContext {
  readonly row: AssignmentRow;
  readonly onOpen: (assignmentId: string) => void;
}

export const AssignmentCard = memo(function AssignmentCard(props: AssignmentCardProps) {
  const { row, onOpen } = props;
  const { id, label, address } = row.assignment;
  const details = address ? `${id} · ${address.replace(/\s*\n\s*/g, ", ")}` : id;
  const pills = assignmentPills(row, props);
  // Large text gets the badge's room, and is not cut: two names may differ only at their ends.
  const { hasLargeText } = useLayout();
  const lines = hasLargeText ? undefined : 2;
  return (
    <Card
      testID="assignment-card"
      aria-label={formatList([label, ...pills.map((pill) => pill.label), details])}
      onPress={() => onOpen(id)}
      style={styles.card}
    >
      {!hasLargeText && <IconBadge {...assignmentLook(row)} />}
      <View style={styles.body}>
        <View>
          <Text variant="strong" numberOfLines={lines}>
            {label}
          </Text>
          <Text variant="support" muted numberOfLines={lines}>
            {details}
          </Text>
        </View>
        <PillRow>
          {pills.map((pill, place) => (
            <Pill key={place} {...pill} />
          ))}
        </PillRow>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: "row", alignItems: "flex-start", padding: space.md },
  body: { flex: 1, gap: space.sm },
});
