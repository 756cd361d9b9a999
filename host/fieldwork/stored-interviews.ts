import { FieldPath, type DocumentData, type QueryDocumentSnapshot } from "firebase-admin/firestore";
import { z } from "zod";

import { documentIdSchema } from "@/lib/protocol/ids";
import { interviewDocumentSchema } from "@/lib/protocol/interview-document";
import { paths } from "@/lib/protocol/paths";

import type { Host } from "../connection";
import type { ReportProgress } from "../terminal/progress";
import type { NamedInterview } from "./interview-facts";

const PAGE_SIZE = 500;
const MINUTES_A_DAY = 24 * 60;

/** Narrowed where the tool builds a path or a date from what a device sent. */
const documentSchema = interviewDocumentSchema.extend({
  interviewerId: documentIdSchema,
  mediaIds: z.array(documentIdSchema),
  utcOffsetMin: z.int().min(-MINUTES_A_DAY).max(MINUTES_A_DAY),
});

/** These make up most of a document, so counting is several times as fast without them. */
const NO_ANSWERS = { answers: [], pageTimes: [], variables: {} };
const HEADER_FIELDS = Object.keys(documentSchema.shape).filter((field) => !(field in NO_ANSWERS));

export interface MalformedInterview {
  readonly id: string;
  readonly cause: string;
  readonly document: DocumentData;
}

async function userNames(host: Host): Promise<Map<string, string>> {
  const { docs } = await host.db.collection(paths.users).select("userName").get();
  return new Map(docs.map((doc) => [doc.id, String(doc.get("userName"))]));
}

/** Every interview of a project, one at a time. By id, since any other order skips documents that lack its field. */
export async function* storedInterviews(
  host: Host,
  projectId: string,
  { report, headersOnly }: { readonly report?: ReportProgress; readonly headersOnly?: boolean },
): AsyncGenerator<NamedInterview | MalformedInterview> {
  const all = host.db.collection(paths.interviews(projectId));
  const [names, counted] = await Promise.all([userNames(host), all.count().get()]);
  const wanted = headersOnly ? all.select(...HEADER_FIELDS) : all;
  const firstPage = wanted.orderBy(FieldPath.documentId()).limit(PAGE_SIZE);
  let lastId: string | undefined;
  let read = 0;

  for (let pages = 0; read === pages * PAGE_SIZE; pages++) {
    const page = (lastId ? firstPage.startAfter(lastId) : firstPage).stream();
    for await (const doc of page as AsyncIterable<unknown> as AsyncIterable<QueryDocumentSnapshot>) {
      lastId = doc.id;
      read++;
      report?.("Reading interviews", read, counted.data().count);
      const document = headersOnly ? { ...doc.data(), ...NO_ANSWERS } : doc.data();
      const { data, error } = documentSchema.safeParse(document);
      if (data) {
        yield {
          ...data,
          id: doc.id,
          interviewer: names.get(data.interviewerId) ?? data.interviewerId,
        };
      } else {
        const cause = error.issues
          .slice(0, 1)
          .map(({ path, message }) => `${path.join(".")}: ${message}`)
          .join();
        yield { id: doc.id, cause, document };
      }
    }
  }
}
