import { once } from "es-toolkit/function";
import { isJSONValue } from "es-toolkit/predicate";
import type { DocumentData } from "firebase-admin/firestore";
import { z } from "zod";

import { forAssignment } from "@/lib/engine/lists/file-lists";
import { documentIdSchema } from "@/lib/protocol/ids";
import { interviewDocumentSchema } from "@/lib/protocol/interview-document";
import { paths } from "@/lib/protocol/paths";

import type { Host } from "../connection";
import { messageOf } from "../host-error";
import {
  archivedQuestionnaires,
  type ArchivedQuestionnaire,
} from "../questionnaire/archived-questionnaires";
import type { ReportProgress } from "../terminal/progress";
import { allDocuments, type ReadDocument } from "./all-documents";
import type { NamedInterview } from "./interview-facts";
import { isListed, withListedOrders } from "./listed-orders";
import { openStartFlags } from "./start-flags";

const MINUTES_A_DAY = 24 * 60;

/** Stricter for the fields from which the tool builds a path or a date. */
const documentSchema = interviewDocumentSchema.extend({
  interviewerId: documentIdSchema,
  mediaIds: z.array(documentIdSchema),
  utcOffsetMin: z.int().min(-MINUTES_A_DAY).max(MINUTES_A_DAY),
});

export interface MalformedInterview extends Pick<NamedInterview, "review"> {
  readonly id: string;
  readonly cause: string;
  readonly document: DocumentData;
}

export async function userNames(host: Host): Promise<Map<string, string>> {
  const { docs } = await host.db.collection(paths.users).select("userName").get();
  return new Map(docs.map((doc) => [doc.id, String(doc.get("userName"))]));
}

async function readInterview(
  { id, data: document }: ReadDocument,
  names: ReadonlyMap<string, string>,
  archived: () => Promise<readonly ArchivedQuestionnaire[]>,
): Promise<NamedInterview | MalformedInterview> {
  const { data, error } = documentSchema.safeParse(document);
  if (!data) {
    const causes = error.issues.map(({ path, message }) => `${path.join(".")}: ${message}`);
    return { id, cause: causes[0] ?? "", document };
  }
  const odd = data.answers.find(({ value }) => !isJSONValue(value));
  if (odd) return { id, cause: `the answer to ${odd.questionId} is not plain data`, document };
  // An answer that named another interview would be joined to that one in the export.
  for (const answer of data.answers) answer.interviewId = id;
  const copies = data.answers.every(isListed) ? [] : await archived();
  const fielded = copies.find((copy) => copy.contentHash === data.contentHash)?.project;
  const project = fielded && forAssignment(fielded, data.assignment?.id);
  try {
    const answers = data.answers.map((answer) => withListedOrders(answer, project));
    return {
      ...data,
      id,
      answers,
      interviewer: names.get(data.interviewerId) ?? data.interviewerId,
    };
  } catch (error) {
    return { id, cause: messageOf(error), document };
  }
}

interface ReadOptions {
  readonly report?: ReportProgress;
  /** Gives the fields to read in place of the stored ones. */
  replacedFields(id: string): Promise<DocumentData> | undefined;
}

/** Every interview of a project, one at a time, in the order of their ids. */
export async function* storedInterviews(
  host: Host,
  projectId: string,
  { report, replacedFields }: ReadOptions,
): AsyncGenerator<NamedInterview | MalformedInterview> {
  const all = host.db.collection(paths.interviews(projectId));
  const names = await userNames(host);
  const archived = once(() => archivedQuestionnaires(host, projectId));
  const documents = allDocuments(all, (read, total) => report?.("Reading interviews", read, total));
  const startFlagsOf = await openStartFlags(host, projectId);
  for await (const { id, data } of documents) {
    const document = { id, data: { ...data, ...(await replacedFields(id)) } };
    const read = await readInterview(document, names, archived);
    yield "cause" in read ? read : { ...read, flags: [...read.flags, ...startFlagsOf(read)] };
  }
}
