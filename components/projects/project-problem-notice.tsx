import { Notice } from "@/components/ui";
import { projectWording as wording } from "@/constants/wording/project";
import { describeProjectProblem } from "@/constants/wording/project-problems";
import type { ProjectCard } from "@/lib/db/project.types";

export function ProjectProblemNotice({ project }: { readonly project: ProjectCard }) {
  const { problem, snapshot } = project;
  if (!problem) return null;
  return (
    <Notice
      tone="warning"
      title={snapshot ? wording.problem({ version: snapshot.version }) : undefined}
      message={describeProjectProblem(problem)}
    />
  );
}
