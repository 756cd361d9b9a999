import { Divider } from "react-native-paper";

import { FactRow } from "@/components/shared/fact-row";
import { Section } from "@/components/shared/section";
import { Card, Text } from "@/components/ui";
import { assignmentsWording } from "@/constants/wording/assignments";
import { evidenceWording } from "@/constants/wording/evidence";
import { formatDay, formatMoment } from "@/constants/wording/formats";
import { projectWording as wording } from "@/constants/wording/project";
import { newsWording } from "@/constants/wording/project-news";
import { projectsWording } from "@/constants/wording/projects";
import type { ProjectStatus } from "@/hooks/use-project-status";
import { hasFieldPeriod } from "@/lib/engine/field-period";
import type { ProjectCard } from "@/lib/db/project.types";

interface ProjectAboutProps {
  readonly project: ProjectCard;
  readonly status: ProjectStatus;
}

export function ProjectAbout({ project, status }: ProjectAboutProps) {
  const { description, terms, snapshot } = project;
  return (
    <Section title={wording.about}>
      <Card>
        {description ? (
          <>
            <Text>{description}</Text>
            <Divider bold />
          </>
        ) : null}
        {snapshot?.location && (
          <FactRow
            icon="location-outline"
            label={evidenceWording.location}
            value={(snapshot.assignments ? assignmentsWording : evidenceWording).locationUse}
          />
        )}
        {snapshot?.audioAudit && (
          <FactRow
            icon="mic-outline"
            label={evidenceWording.audit}
            value={evidenceWording.auditUse}
          />
        )}
        {terms && hasFieldPeriod(terms) && (
          <FactRow
            icon="calendar-outline"
            label={wording.fieldPeriod}
            value={wording.period({
              start: formatDay(terms.fieldStart),
              end: formatDay(terms.fieldEnd),
            })}
          />
        )}
        {snapshot && (
          <FactRow
            icon="document-text-outline"
            label={wording.questionnaire}
            value={projectsWording.version({ version: snapshot.version })}
          />
        )}
        <FactRow
          icon="sync-outline"
          label={wording.lastSync}
          value={
            status.lastSyncAt
              ? formatMoment(status.lastSyncAt, status.now)
              : newsWording.neverSynced
          }
        />
      </Card>
    </Section>
  );
}
