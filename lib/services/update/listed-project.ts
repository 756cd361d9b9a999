import { z } from "zod";

import type { ProjectDocument } from "@/lib/api/project-query";
import type { ProjectCard, ProjectTerms } from "@/lib/db/project.types";
import { checkProject, projectSchema, type CheckResult, type Project } from "@/lib/engine";

type CardFacts = Pick<ProjectCard, "title" | "description" | "terms">;

export interface ListedProject extends ProjectDocument {
  readonly checked: CheckResult;
  readonly facts: CardFacts;
  /** Its card as it was when the update began. */
  readonly before: ProjectCard | undefined;
}

function termsOf(source: ProjectTerms | Project): ProjectTerms {
  const { status, fieldStart, fieldEnd, quotaTarget, interviewerTarget } = source;
  const quotas = (source.quotas ?? []).map(({ id, label, target, interviewerTarget }) => {
    return { id, label, target, interviewerTarget };
  });
  return { status, fieldStart, fieldEnd, quotaTarget, interviewerTarget, quotas };
}

/** The last good version of a broken project still runs, so the host must be able to close it. */
function salvage({ id, data }: ProjectDocument, before: ProjectCard | undefined): CardFacts {
  const { shape } = projectSchema;
  const title = shape.title.catch(before?.title ?? id).parse(data.title);
  const known = before?.terms;
  if (!known) return { title, description: "", terms: null };

  const terms = z.object({
    status: shape.status.catch(known.status),
    fieldStart: shape.fieldStart.catch(known.fieldStart),
    fieldEnd: shape.fieldEnd.catch(known.fieldEnd),
    quotaTarget: shape.quotaTarget.catch(known.quotaTarget),
    interviewerTarget: shape.interviewerTarget.catch(known.interviewerTarget),
  });
  return {
    title,
    description: before.description,
    terms: termsOf({ ...terms.parse(data), quotas: known.quotas }),
  };
}

export function listedProject(
  document: ProjectDocument,
  before: ProjectCard | undefined,
): ListedProject {
  // Interviews are sent to the document's own path, whatever its `id` field says.
  const checked = checkProject({ ...document.data, id: document.id });
  if (!checked.ok) return { ...document, checked, before, facts: salvage(document, before) };
  const { title, description = "" } = checked.project;
  return {
    ...document,
    checked,
    before,
    facts: { title, description, terms: termsOf(checked.project) },
  };
}
