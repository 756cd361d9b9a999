import type { InterviewDocument } from "@/lib/protocol/interview-document";
import { readClosures } from "@/server/closures";

import type { Host } from "../connection";
import { clockErrorSec, hasWrongClock, localDay } from "./interview-facts";
import { checkDocument, requireProjectDocument } from "./published-projects";

/**
 * Gives the flags of an interview that should not have begun. The app refuses to start such a one,
 * so only the server can notice a stale project, a clock that was set, or a changed app.
 */
export async function openStartFlags(host: Host, projectId: string) {
  const [document, knewOfClosure] = await Promise.all([
    requireProjectDocument(host, projectId),
    readClosures(host.db, projectId),
  ]);
  const checked = checkDocument(document);
  const period = checked.ok && checked.project;

  return (interview: InterviewDocument): string[] => {
    if (interview.practice) return [];
    const byDevice = interview.startedAt.getTime();
    const began = hasWrongClock(interview) ? byDevice - clockErrorSec(interview) * 1000 : byDevice;
    const day = localDay(new Date(began), interview);
    const isOutside = period && (day < period.fieldStart || day > period.fieldEnd);
    // A clock that is only slightly ahead must not move an honest start past the closure.
    const earliest = Math.min(began, byDevice - clockErrorSec(interview) * 1000);
    return [
      ...(isOutside ? ["outside_field_period"] : []),
      ...(knewOfClosure(interview, earliest) ? ["after_closure"] : []),
    ];
  };
}
