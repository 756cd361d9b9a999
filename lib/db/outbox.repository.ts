import type { DeletionDocument } from "@/lib/protocol/deletion-document";
import { decodeDocument, encodeDocument } from "@/lib/protocol/sent-documents";
import type { VisitDocument } from "@/lib/protocol/visit-document";

import type { AccountScope } from "./account-scope";
import { recordFile, recordKind } from "./record";

interface Entry<Collection, Document> {
  readonly collection: Collection;
  /** The fields that are left out are added when it is sent. */
  readonly document: Omit<Document, "interviewerId" | "deviceId" | "sentAt" | "receivedAt">;
}

/** A small document that waits to be sent. A new kind is one more member of this union. */
export type OutboxEntry = Entry<"deletions", DeletionDocument> | Entry<"visits", VisitDocument>;

const ENTRY_RECORD = recordKind<{ readonly entry: string }>();

export const entryName = ({ collection, document }: OutboxEntry) =>
  `${collection}-${document.id}.json`;

/** Each entry is a file, so it outlasts the loss of the store. */
export function createOutboxRepository({ files, path }: AccountScope) {
  const root = path("outbox");
  const fileOf = (name: string) => recordFile(ENTRY_RECORD, files, `${root}/${name}`);

  return {
    /** A file that cannot be read is left in place. */
    async readAll(): Promise<OutboxEntry[]> {
      const readings = await Promise.all(
        (await files.list(root)).map((name) => fileOf(name).read()),
      );
      return readings.flatMap(({ record }) =>
        record ? [decodeDocument<OutboxEntry>(record.entry, (ms) => new Date(ms))] : [],
      );
    },
    save: (entry: OutboxEntry) => fileOf(entryName(entry)).write({ entry: encodeDocument(entry) }),
    remove: (entry: OutboxEntry) => fileOf(entryName(entry)).remove(),
  };
}
