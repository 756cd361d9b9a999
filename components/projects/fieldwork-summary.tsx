import { StyleSheet, View } from "react-native";

import { SummaryCard } from "@/components/shared/summary-card";
import { Text } from "@/components/ui";
import type { Tone } from "@/constants/palette.types";
import { radius, space } from "@/constants/tokens";
import { formatAgo } from "@/constants/wording/formats";
import { newsWording } from "@/constants/wording/project-news";
import { projectsWording as wording } from "@/constants/wording/projects";
import { useTheme } from "@/contexts/theme-context";
import { useLayout } from "@/hooks/use-layout";
import { useNow } from "@/hooks/use-now";
import { accountSyncedAt } from "@/lib/services/update/sync-times";
import { useAppSelector } from "@/store/hooks";
import { interviewsSlice, selectWaiting } from "@/store/interviews.slice";
import { selectProjects, selectUpdateTimes, selectUpdating } from "@/store/projects.slice";
import { formatNumber } from "@/utils/app-language";

interface CounterProps {
  readonly label: string;
  readonly count: number;
  readonly tone: Tone;
}

function Counter({ label, count, tone }: CounterProps) {
  const { colors } = useTheme();
  const { hasLargeText } = useLayout();
  return (
    <View
      accessible
      style={[styles.counter, !hasLargeText && styles.equal, { backgroundColor: colors.page }]}
    >
      <Text variant="title" tabular color={count > 0 ? colors[tone].ink : colors.text}>
        {formatNumber(count)}
      </Text>
      <Text variant="pill" muted center>
        {label}
      </Text>
    </View>
  );
}

/** Whether the work on this device is safe, at a glance and over all projects. */
export function FieldworkSummary() {
  const { isTablet } = useLayout();
  const now = useNow();
  const projects = useAppSelector(selectProjects);
  const times = useAppSelector(selectUpdateTimes);
  const updating = useAppSelector(selectUpdating);
  const waiting = useAppSelector(selectWaiting).length;
  const { unsent, sent } = useAppSelector(interviewsSlice.selectSlice);

  const sentTotals = Object.values(sent);
  const sentCount = sentTotals.reduce((sum, { count, purged = 0 }) => sum + count + purged, 0);
  const lastSyncAt = Math.max(
    accountSyncedAt(projects, times),
    ...sentTotals.map(({ lastSentAt }) => lastSentAt),
  );
  const lastSync = lastSyncAt
    ? wording.lastSync({ ago: formatAgo(lastSyncAt, now) })
    : newsWording.neverSynced;

  return (
    <SummaryCard style={isTablet && styles.wide}>
      <View style={isTablet ? styles.equal : styles.headline}>
        <Text role="heading" variant={isTablet ? "title" : "heading"}>
          {wording.summary}
        </Text>
        <Text variant="support" muted>
          {updating ? wording.updating : lastSync}
        </Text>
      </View>
      <View style={[styles.counters, isTablet && styles.equal]}>
        <Counter label={wording.inProgress} count={unsent.length - waiting} tone="info" />
        <Counter label={wording.unsent} count={waiting} tone="warning" />
        <Counter label={wording.sent} count={sentCount} tone="success" />
      </View>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  wide: { flexDirection: "row", alignItems: "center", paddingStart: space.xl },
  equal: { flex: 1 },
  headline: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: space.md,
  },
  counters: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  counter: {
    flexGrow: 1,
    alignItems: "center",
    paddingHorizontal: space.sm,
    paddingTop: space.sm,
    paddingBottom: space.md,
    borderRadius: radius.field,
  },
});
