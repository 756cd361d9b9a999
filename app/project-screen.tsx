import { ScrollView } from "react-native";

import { AssignmentsTile } from "@/components/assignments/assignments-tile";
import { UnreadNotes } from "@/components/projects/host-notes";
import { PausedInterviews } from "@/components/projects/paused-interviews";
import { ProjectAbout } from "@/components/projects/project-about";
import { ProjectActions } from "@/components/projects/project-actions";
import { ProjectCover } from "@/components/projects/project-cover";
import { ProjectProblemNotice } from "@/components/projects/project-problem-notice";
import { ProjectProgress } from "@/components/projects/project-progress";
import { QuotaCells } from "@/components/projects/quota-cells";
import { RejectedInterviews } from "@/components/projects/rejected-interviews";
import { CentredPage } from "@/components/shared/centred-page";
import { Screen } from "@/components/shared/screen";
import { TwoPanes } from "@/components/shared/two-panes";
import { SelfCompletionButton } from "@/components/stand/self-completion-button";
import { Button, EmptyState } from "@/components/ui";
import { space } from "@/constants/tokens";
import { projectWording as wording } from "@/constants/wording/project";
import { projectsWording } from "@/constants/wording/projects";
import { usePageMargins } from "@/hooks/use-page-margins";
import { useProjectStatus } from "@/hooks/use-project-status";
import type { ProjectCard } from "@/lib/db/project.types";
import { useAppSelector } from "@/store/hooks";
import { selectProject } from "@/store/projects.slice";

import type { ScreenProps } from "./navigation.types";

interface ProjectDetailProps extends Pick<ScreenProps<"Project">, "navigation"> {
  readonly project: ProjectCard;
}

function ProjectDetail({ project, navigation }: ProjectDetailProps) {
  const margins = usePageMargins();
  const status = useProjectStatus(project);
  const projectId = project.id;
  const assignments = project.snapshot?.assignments;
  return (
    <ScrollView contentContainerStyle={[margins, { gap: space.lg }]}>
      {project.snapshot && <ProjectCover version={project.snapshot} />}
      <TwoPanes
        first={
          <>
            <ProjectProblemNotice project={project} />
            <UnreadNotes project={project} />
            {project.terms && <ProjectProgress terms={project.terms} status={status} />}
            <ProjectActions
              status={status}
              assignmentsTile={
                assignments && (
                  <AssignmentsTile
                    projectId={projectId}
                    onPress={() => navigation.navigate("Assignments", { projectId })}
                  />
                )
              }
              assignmentsOnly={assignments?.only}
              onStart={(practice) => navigation.navigate("Runner", { projectId, practice })}
              onInterviews={() => navigation.navigate("Interviews", { projectId })}
            >
              {project.snapshot?.selfCompletion && !status.block && (
                <SelfCompletionButton
                  projectId={projectId}
                  onLocked={() => navigation.navigate("Stand", { projectId })}
                />
              )}
            </ProjectActions>
            <PausedInterviews
              projectId={projectId}
              onResume={(interviewId) => navigation.navigate("Runner", { projectId, interviewId })}
            />
            <RejectedInterviews projectId={projectId} />
          </>
        }
        second={
          <>
            <QuotaCells status={status} />
            <ProjectAbout project={project} status={status} />
          </>
        }
      />
    </ScrollView>
  );
}

export default function ProjectScreen({ navigation, route }: ScreenProps<"Project">) {
  const project = useAppSelector((state) => selectProject(state, route.params.projectId));
  return (
    <Screen title={project?.title ?? projectsWording.title} onBack={navigation.goBack}>
      {project ? (
        <ProjectDetail project={project} navigation={navigation} />
      ) : (
        // An automatic update can withdraw the project while it is on screen.
        <CentredPage underHeader>
          <EmptyState icon="archive-outline" title={wording.gone} message={wording.goneHint}>
            <Button label={wording.backToProjects} onPress={navigation.goBack} />
          </EmptyState>
        </CentredPage>
      )}
    </Screen>
  );
}
