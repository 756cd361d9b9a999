import { StyleSheet, View } from "react-native";

import { Section } from "@/components/shared/section";
import { Card, Pill, Text } from "@/components/ui";
import { space } from "@/constants/tokens";
import { formatAgo } from "@/constants/wording/formats";
import { describeFigure } from "@/constants/wording/projects";
import { describeFiguresAge, quotaWording as wording } from "@/constants/wording/quota";
import type { ProjectStatus } from "@/hooks/use-project-status";
import type { CellProgress } from "@/lib/services/quota/quota-progress";

import { QuotaBar } from "./quota-bar";

function Cell({ label, team, own, full }: CellProgress) {
  return (
    <View role="listitem" style={styles.cell}>
      <View style={styles.line}>
        <Text style={styles.label}>{label}</Text>
        {full && (
          <Pill label={wording.full} icon="checkmark-circle" tone="success" style={styles.pill} />
        )}
        <Text variant="label" tabular>
          {describeFigure(team)}
        </Text>
      </View>
      <QuotaBar label={label} figure={team.target === null ? own : team} />
      {own.target !== null && (
        <Text variant="caption" muted tabular>
          {wording.ownInCell({ figure: describeFigure(own) })}
        </Text>
      )}
    </View>
  );
}

/** Each cell with the age of its figures, since offline devices can overshoot a shared one. */
export function QuotaCells({ status: { quota, now } }: { readonly status: ProjectStatus }) {
  if (quota.cells.length === 0) return null;
  const age = quota.asOf === null ? null : formatAgo(quota.asOf, now);
  return (
    <Section title={wording.cells} aside={describeFiguresAge(age)}>
      <Card role="list" aria-label={wording.cells} style={styles.cells}>
        {quota.cells.map((cell) => (
          <Cell key={cell.id} {...cell} />
        ))}
      </Card>
      <Text variant="caption" muted>
        {wording.overshoot}
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  cells: { gap: space.lg },
  cell: { gap: 6 },
  line: { flexDirection: "row", alignItems: "center", gap: space.sm },
  label: { flex: 1 },
  pill: { alignSelf: "center", paddingVertical: space.xxs },
});
