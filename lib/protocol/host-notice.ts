import { z } from "zod";

/**
 * What the host decided about an interview, as its interviewer's devices learn it. `cleared` takes
 * a rejection back. It holds nothing about the respondent, since a lost tablet can fetch it.
 */
export const hostNoticeSchema = z.object({
  interviewId: z.string(),
  projectId: z.string(),
  decision: z.enum(["rejected", "cleared", "erased"]),
  reason: z.string(),
  /** When the interview began, in milliseconds since 1970. It names one that has been purged. */
  startedAt: z.number(),
  /** The assignment that was erased with it. Everyone who has had that assignment gets the notice. */
  assignmentId: z.string().optional(),
});
export type HostNotice = z.infer<typeof hostNoticeSchema>;

export const erasureNotice = (
  erased: Pick<HostNotice, "projectId" | "interviewId" | "assignmentId">,
): HostNotice => ({ ...erased, decision: "erased", reason: "", startedAt: 0 });

export const noticePageSchema = z.object({
  notices: z.array(hostNoticeSchema),
  /** The `noticesSince` of the next request. */
  until: z.number(),
});
export type NoticePage = z.infer<typeof noticePageSchema>;
