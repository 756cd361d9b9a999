import type { z } from "zod";

import type { ProjectCard, ProjectTerms } from "@/lib/db/project.types";
import { projectSchema, type Project } from "@/lib/engine";
import { cleanInput } from "@/lib/engine/check/clean-input";
import type { ChangedProject } from "@/lib/protocol/project-list";

export type CardFacts = Pick<ProjectCard, "title" | "description" | "terms">;

function termsOf(source: ProjectTerms | Project): ProjectTerms {
  const { status, fieldStart, fieldEnd, quotaTarget, interviewerTarget } = source;
  const quotas = (source.quotas ?? []).map(({ id, label, target, interviewerTarget }) => {
    return { id, label, target, interviewerTarget };
  });
  return { status, fieldStart, fieldEnd, quotaTarget, interviewerTarget, quotas };
}

export function factsOfProject(project: Project): CardFacts {
  return { title: project.title, description: project.description ?? "", terms: termsOf(project) };
}

/**
 * Reads the list's entry for a project. A field that is not valid keeps its known value, so the
 * host can close a broken project whose last good version still runs.
 */
export function factsOfHeader({ id, header }: ChangedProject, before?: ProjectCard): CardFacts {
  const { shape } = projectSchema;
  const known = before?.terms;

  function field<T, Known>(name: string, schema: z.ZodType<T>, fallback: Known): T | Known {
    const parsed = schema.safeParse(cleanInput(header[name] ?? undefined));
    return parsed.success ? parsed.data : fallback;
  }

  const status = field("status", shape.status, known?.status);
  const fieldStart = field("fieldStart", shape.fieldStart, known?.fieldStart);
  const fieldEnd = field("fieldEnd", shape.fieldEnd, known?.fieldEnd);
  const targets = {
    quotaTarget: field("quotaTarget", shape.quotaTarget, known?.quotaTarget),
    interviewerTarget: field(
      "interviewerTarget",
      shape.interviewerTarget,
      known?.interviewerTarget,
    ),
    quotas: field("quotas", shape.quotas, known?.quotas) ?? [],
  };
  return {
    title: field("title", shape.title, before?.title ?? id),
    description: field("description", shape.description, before?.description) ?? "",
    terms:
      status && fieldStart && fieldEnd
        ? termsOf({ status, fieldStart, fieldEnd, ...targets })
        : null,
  };
}
