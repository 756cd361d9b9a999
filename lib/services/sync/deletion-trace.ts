import type { Interview } from "@/lib/db/interview.types";
import { summarise } from "@/lib/db/interviews/interview-summary";
import type { OutboxEntry } from "@/lib/db/outbox.repository";
import { INTERVIEW_FORMAT_VERSION } from "@/lib/protocol/interview-document";

/** Says how far a deleted interview had come, and holds nothing that the respondent said. */
export function deletionTrace(interview: Interview, deletedAt: number): OutboxEntry {
  const { content } = interview;
  return {
    collection: "deletions",
    document: {
      formatVersion: INTERVIEW_FORMAT_VERSION,
      id: interview.id,
      projectId: interview.projectId,
      projectVersion: interview.projectVersion,
      startedAt: new Date(interview.startedAt),
      deletedAt: new Date(deletedAt),
      outcome: content.outcome,
      currentPageId: content.currentPageId,
      answerCount: summarise(interview).answerCount,
      durationMs: content.durationMs,
    },
  };
}
