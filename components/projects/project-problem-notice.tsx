import { Notice } from "@/components/ui";
import { describeProjectProblem } from "@/constants/wording/causes";
import { projectWording as wording } from "@/constants/wording/projects";
import type { ProjectCard } from "@/lib/db/project.types";

export function ProjectProblemNotice({ project }: { readonly project: ProjectCard }) {
  const { problem, snapshot } = project;
  if (!problem) return null;
  return (
    <Notice
      tone="warning"
      title={snapshot ? wording.problem(snapshot.version) : undefined}
      message={describeProjectProblem(problem)}
    />
  );
}
