import { StyleSheet, View } from "react-native";

import { REJECTED_LOOK } from "@/components/interviews/interview-facts";
import { Monogram } from "@/components/shared/monogram";
import { Card, Icon, Pill, PillRow, Text, type PillProps } from "@/components/ui";
import { iconSize, space } from "@/constants/tokens";
import { formatAgo } from "@/constants/wording/formats";
import { newsWording } from "@/constants/wording/project-news";
import { describeProjectProblem } from "@/constants/wording/project-problems";
import { describeFigure, projectsWording as wording } from "@/constants/wording/projects";
import { quotaWording } from "@/constants/wording/quota";
import { rejectionWording } from "@/constants/wording/rejections";
import { startBlockLabel } from "@/constants/wording/start-blocks";
import { useTheme } from "@/contexts/theme-context";
import { useProjectStatus, type ProjectStatus } from "@/hooks/use-project-status";
import type { ProjectCard } from "@/lib/db/project.types";
import { useAppSelector } from "@/store/hooks";
import { selectRejectionsIn } from "@/store/rejections.slice";

import { ProjectProblemNotice } from "./project-problem-notice";
import { QuotaBar } from "./quota-bar";

interface ProjectListCardProps {
  readonly project: ProjectCard;
  readonly onOpen: (projectId: string) => void;
}

function factsOf(
  { snapshot, unreadNotes }: ProjectCard,
  status: ProjectStatus,
  rejected: number,
): PillProps[] {
  const { block, counts, lastSyncAt, now } = status;
  const facts: PillProps[] = [];
  if (block) facts.push({ label: startBlockLabel(block), icon: "lock-closed", tone: "brand" });
  if (snapshot) facts.push({ label: wording.version({ version: snapshot.version }) });
  facts.push({
    label: wording.unsentCount({ count: counts.waiting }),
    icon: counts.error > 0 ? "alert-circle" : "cloud-upload-outline",
    tone: counts.error > 0 ? "danger" : counts.waiting > 0 ? "warning" : "neutral",
  });
  if (counts.in_progress > 0) {
    facts.push({
      label: wording.inProgressCount({ count: counts.in_progress }),
      icon: "pause",
      tone: "info",
    });
  }
  if (rejected > 0) {
    facts.push({ label: rejectionWording.count({ count: rejected }), ...REJECTED_LOOK });
  }
  if (unreadNotes?.length) {
    facts.push({ label: newsWording.unreadNote, icon: "megaphone-outline", tone: "info" });
  }
  if (lastSyncAt) {
    facts.push({
      label: wording.synced({ ago: formatAgo(lastSyncAt, now) }),
      icon: "sync-outline",
    });
  }
  return facts;
}

export function ProjectListCard({ project, onOpen }: ProjectListCardProps) {
  const { colors } = useTheme();
  const status = useProjectStatus(project);
  const { title, description, snapshot, problem } = project;
  const { team } = status.quota;
  const rejected = useAppSelector((state) => selectRejectionsIn(state, project.id).length);
  const facts = factsOf(project, status, rejected);
  const spoken = [title, ...facts.map(({ label }) => label)];
  if (problem) spoken.push(describeProjectProblem(problem));

  return (
    <Card aria-label={spoken.join(", ")} onPress={() => onOpen(project.id)} style={styles.card}>
      <View style={styles.top}>
        <Monogram name={title} color={status.block ? colors.track : snapshot?.primaryColor} />
        <View style={styles.words}>
          <Text variant="heading">{title}</Text>
          {description ? (
            <Text variant="support" muted numberOfLines={2}>
              {description}
            </Text>
          ) : null}
        </View>
        <View style={styles.chevron}>
          <Icon name="chevron-forward" size={iconSize.small} color={colors.controlOutline} />
        </View>
      </View>
      <ProjectProblemNotice project={project} />
      {team.target !== null && (
        <View style={styles.progress}>
          <QuotaBar label={quotaWording.team} figure={team} style={styles.bar} />
          <Text variant="pill" muted tabular>
            {describeFigure(team)}
          </Text>
        </View>
      )}
      <PillRow>
        {facts.map((fact) => (
          <Pill key={fact.label} {...fact} />
        ))}
      </PillRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  top: { flexGrow: 1, flexDirection: "row", alignItems: "flex-start", gap: space.md },
  words: { flex: 1, justifyContent: "center", gap: space.xxs, minHeight: space.xxxl },
  chevron: { height: space.xxxl, justifyContent: "center", marginHorizontal: -space.xs },
  progress: { flexDirection: "row", alignItems: "center", gap: space.md },
  bar: { flex: 1 },
});
