import type { Project } from "@/lib/engine";
import { scalarsOf } from "@/lib/engine/expressions/values";
import { personalData } from "@/lib/engine/questionnaire/personal";
import { parseKey } from "@/lib/engine/round-path";
import type { AuditPage, AuditPart, InterviewAudit } from "@/lib/protocol/evidence";
import type { AnswerEntry } from "@/lib/protocol/interview-document";

import type { NamedInterview } from "../fieldwork/interview-facts";

/** An export has two parts: the data set, and on request the personal answers. */
export type Part = "data" | "personal";

export interface PersonalFilter {
  readonly isEmpty: boolean;
  /** Where the question or variable with this id belongs. */
  partOf(id: string): Part;
  /** Whether the mere rounds of this loop would give a personal answer away. */
  isPersonalLoop(id: string): boolean;
  /** The interview with only the answers, variables, files and labels that belong in this part. */
  keep<Interview extends NamedInterview>(part: Part, interview: Interview): Interview;
}

/** Searches the whole answer, so that a file is found without the questionnaire too. */
export function mediaIdsIn(answer: AnswerEntry, mediaIds: ReadonlySet<string>): string[] {
  if (mediaIds.size === 0) return [];
  const parts = scalarsOf([answer.value, answer.takenEarlier]).map(String);
  return [...new Set(parts)].filter((part) => mediaIds.has(part));
}

function withoutRounds(audit: InterviewAudit, pageIds: ReadonlySet<string>): InterviewAudit {
  const strip = <Page extends AuditPage>(page: Page) =>
    pageIds.has(page.pageId) ? { ...page, round: undefined } : page;
  const parts = audit.parts.map((part) => ({ ...part, pages: part.pages.map(strip) }));
  return { ...audit, parts, gaps: audit.gaps.map(strip) };
}

/** The data set says when a personal audit file was recorded, and does not name the file. */
function withoutFiles(audit: InterviewAudit, mediaIds: ReadonlySet<string>): InterviewAudit {
  const parts = audit.parts.map((it) => (mediaIds.has(it.mediaId) ? { ...it, mediaId: "" } : it));
  return { ...audit, parts };
}

/** What any version marks as personal is personal in all, so a forgotten mark can be added later. */
export function createPersonalFilter(versions: readonly Project[]): PersonalFilter {
  const marked = new Set(versions.flatMap((project) => [...personalData(project).questions]));
  const hasAssignments = versions.some(({ assignments }) => assignments);
  const found =
    marked.size === 0 && !hasAssignments
      ? []
      : versions.map((project) => personalData(project, { ids: marked }));
  const ids = new Set(found.flatMap(({ questions, variables }) => [...questions, ...variables]));
  const loopIds = new Set(found.flatMap(({ loops }) => [...loops]));
  const pageIds = new Set(found.flatMap(({ pages }) => [...pages]));
  const isLabelPersonal = found.some(({ label }) => label);
  const isEmpty = ids.size === 0 && !hasAssignments;
  const partOf = (id: string) => (ids.has(id) ? "personal" : "data");

  const spokenPageIds = new Set(
    versions
      .flatMap(({ pages }) => pages)
      .filter((page) => page.questions.some(({ id, type }) => ids.has(id) && type !== "signature"))
      .map(({ id }) => id),
  );
  // The audit of a very large interview lists no pages.
  const mayHoldPersonalAnswer = ({ pages }: AuditPart) =>
    pages.length === 0 ? spokenPageIds.size > 0 : pages.some((it) => spokenPageIds.has(it.pageId));

  const keep: PersonalFilter["keep"] = (part, interview) => {
    if (isEmpty && part === "data") return interview;
    const { answers, variables, mediaIds, label, assignment, pageTimes, audit } = interview;
    const sentIds = new Set(mediaIds);
    const personalFiles = new Set([
      ...answers.flatMap((it) => (ids.has(it.questionId) ? mediaIdsIn(it, sentIds) : [])),
      ...(audit?.parts ?? []).filter(mayHoldPersonalAnswer).map(({ mediaId }) => mediaId),
    ]);
    return {
      ...interview,
      ...(part === "personal" && { location: undefined, audit: undefined }),
      ...(part === "data" && assignment && { assignment: { ...assignment, label: "" } }),
      ...(part === "data" && {
        pageTimes: pageTimes.filter(({ pageId }) => !pageIds.has(pageId)),
        audit: audit && withoutFiles(withoutRounds(audit, pageIds), personalFiles),
      }),
      label: isLabelPersonal && part === "data" ? null : label,
      answers: answers.filter(({ questionId }) => partOf(questionId) === part),
      variables: Object.fromEntries(
        Object.entries(variables).filter(([key]) => partOf(parseKey(key).id) === part),
      ),
      mediaIds: mediaIds.filter((id) => personalFiles.has(id) === (part === "personal")),
    };
  };
  return { isEmpty, partOf, isPersonalLoop: (id) => loopIds.has(id), keep };
}
