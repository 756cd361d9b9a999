import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { parseISO } from "date-fns/parseISO";
import { StyleSheet, View } from "react-native";

import { SummaryCard } from "@/components/shared/summary-card";
import { Pill, Text } from "@/components/ui";
import { space } from "@/constants/tokens";
import { formatAgo } from "@/constants/wording/formats";
import { projectWording } from "@/constants/wording/project";
import { describeFigure } from "@/constants/wording/projects";
import { describeFiguresAge, quotaWording as wording } from "@/constants/wording/quota";
import { startBlockLabel } from "@/constants/wording/start-blocks";
import { useTheme } from "@/contexts/theme-context";
import type { ProjectStatus } from "@/hooks/use-project-status";
import type { ProjectTerms } from "@/lib/db/project.types";
import { formatNumber } from "@/utils/app-language";

import { isReached, QuotaBar } from "./quota-bar";

/** The end of fieldwork is counted down only within this many days. */
const COUNTDOWN_DAYS = 60;

interface ProjectProgressProps {
  readonly terms: ProjectTerms;
  readonly status: ProjectStatus;
}

function FieldStatePill({ terms, status: { block, quota, now } }: ProjectProgressProps) {
  const onWash = { backgroundColor: useTheme().colors.page };
  if (block) return <Pill label={startBlockLabel(block)} icon="lock-closed" style={onWash} />;
  if (isReached(quota.team)) return <Pill label={wording.reached} icon="flag" tone="success" />;
  const daysLeft = differenceInCalendarDays(parseISO(terms.fieldEnd), now) + 1;
  const label =
    daysLeft > COUNTDOWN_DAYS ? projectWording.open : projectWording.daysLeft({ count: daysLeft });
  return <Pill label={label} icon="calendar-outline" tone="brand" style={onWash} />;
}

/** The whole team's completes against the target, and the interviewer's own. */
export function ProjectProgress({ terms, status }: ProjectProgressProps) {
  const onWash = { backgroundColor: useTheme().colors.page };
  const { team, own, asOf, newer } = status.quota;
  return (
    <SummaryCard>
      <View>
        <View style={styles.line}>
          <Text role="heading" variant="label" muted>
            {wording.team}
          </Text>
          <FieldStatePill terms={terms} status={status} />
        </View>
        <View accessible testID="team-count" style={styles.figure}>
          <Text variant="display" tabular>
            {formatNumber(team.count)}{" "}
          </Text>
          <Text muted>
            {team.target === null
              ? wording.complete({ count: team.count })
              : wording.outOf({ count: team.target })}
          </Text>
        </View>
      </View>
      <QuotaBar label={wording.team} figure={team} style={[styles.thick, onWash]} />
      {own.target !== null && (
        <View style={styles.own}>
          <View style={styles.line}>
            <Text variant="label" muted>
              {wording.own}
            </Text>
            <Text variant="label" tabular>
              {describeFigure(own)}
            </Text>
          </View>
          <QuotaBar label={wording.own} figure={own} style={onWash} />
        </View>
      )}
      <Text variant="caption" muted>
        {describeFiguresAge(asOf === null ? null : formatAgo(asOf, status.now))}
        {newer > 0 && wording.newer({ count: newer })}
      </Text>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: space.md,
  },
  figure: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline" },
  thick: { height: 10 },
  own: { gap: 6 },
});
