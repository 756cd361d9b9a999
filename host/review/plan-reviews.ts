import { once } from "es-toolkit/function";
import type { DocumentData } from "firebase-admin/firestore";
import pMap from "p-map";

import { openCorrections } from "@/lib/engine/correction/correct-answer";
import type { CorrectedContent } from "@/lib/engine/correction/retrace-sent";
import { memoize } from "@/lib/engine/memoize";
import { interviewDocumentSchema } from "@/lib/protocol/interview-document";
import { paths } from "@/lib/protocol/paths";
import { sentInterview } from "@/server/recount-record";

import type { Host } from "../connection";
import { userNames } from "../fieldwork/stored-interviews";
import { HostError } from "../host-error";
import { entryOf } from "../maps";
import { archivedQuestionnaires } from "../questionnaire/archived-questionnaires";
import { createInterviewFinder } from "./find-interview";
import { createReviewDraft, type ReviewRequest } from "./review-draft";
import { stepsOf, type ReviewStep } from "./review-steps";

const AT_ONCE = { concurrency: 16 };

export type NamedRequest = ReviewRequest & {
  /** An id, the start of one, or a label. */
  readonly interview: string;
  /** Is told if the request is refused, and whether the interview's name was the cause. */
  refuse(cause: string, part: "interview" | "request"): void;
};

/** What will change for one interview. */
export interface ReviewPlan {
  readonly interviewId: string;
  readonly saved: readonly ReviewStep[];
  readonly added: readonly ReviewStep[];
  readonly corrected: CorrectedContent | null;
  readonly concerns: readonly string[];
}

const refusing = (request: NamedRequest, part: "interview" | "request") => (error: unknown) => {
  if (!(error instanceof HostError)) throw error;
  request.refuse(error.message, part);
};

/** Checks every request and writes nothing. An interview's requests are applied in their order. */
export async function planReviews(
  host: Host,
  { projectId, reviewer }: { readonly projectId: string; readonly reviewer: string },
  requests: readonly NamedRequest[],
): Promise<ReviewPlan[]> {
  const signature = { reviewer, at: new Date().toISOString() };
  const versionsOf = once(() => archivedQuestionnaires(host, projectId));
  const namesOf = once(() => userNames(host));

  async function engineFor(id: string, data: DocumentData) {
    const interview = interviewDocumentSchema.safeParse(data).data;
    if (!interview) throw new HostError(`Interview ${id} is malformed, so it cannot be corrected.`);
    const interviewer = (await namesOf()).get(interview.interviewerId);
    const version = (await versionsOf()).find((it) => it.contentHash === interview.contentHash);
    if (!version) throw new HostError("The interview's questionnaire is not in the archive.");
    return openCorrections(version.project, { ...sentInterview(interview), interviewer });
  }

  async function plan([interviewId, own]: [string, NamedRequest[]]): Promise<ReviewPlan[]> {
    const places = [paths.interview, paths.review].map((at) =>
      host.db.doc(at(projectId, interviewId)),
    );
    const [interview, review] = (await host.db.getAll(...places)).map((doc) => doc.data());
    if (!interview) {
      for (const request of own)
        request.refuse(`Interview ${interviewId} was erased.`, "interview");
      return [];
    }
    const draft = createReviewDraft(stepsOf(review), signature, () =>
      engineFor(interviewId, interview),
    );
    for (const request of own) await draft.add(request).catch(refusing(request, "request"));
    return [{ interviewId, ...(await draft.finish()) }];
  }

  const find = memoize(createInterviewFinder(host, projectId));
  const ids = await pMap(
    requests,
    (it) => find(it.interview).catch(refusing(it, "interview")),
    AT_ONCE,
  );
  const byInterview = new Map<string, NamedRequest[]>();
  requests.forEach((request, at) => {
    const id = ids[at];
    if (id) entryOf(byInterview, id, () => []).push(request);
  });
  return (await pMap(byInterview, plan, AT_ONCE)).flat();
}
