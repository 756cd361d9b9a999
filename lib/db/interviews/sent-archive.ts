import { own } from "@/lib/engine/records";

import type { AccountScope } from "../account-scope";
import type { Interview, InterviewSummary, SentTotals } from "../interview.types";
import { NewerRecordError, recordFile, recordKind, storedRecord } from "../record";
import { INTERVIEW_RECORD } from "./interview-record";
import { summarise } from "./interview-summary";

const PAGE_SIZE = 25;

interface Shelf extends SentTotals {
  /** Names its folder, since a project id need not be a valid file name. */
  readonly number: number;
  readonly snapshotIds: readonly string[];
  /** These are still in `count`, because the pages are named by it. */
  readonly erasedIds?: readonly string[];
}

interface Ledger {
  /** The last one added, so that adding it again after a kill lists it only once. */
  readonly lastId: string | null;
  readonly shelves: Readonly<Record<string, Shelf>>;
}

const totalsOf = ({ erasedIds = [], ...shelf }: Shelf): SentTotals =>
  erasedIds.length === 0
    ? shelf
    : {
        ...shelf,
        count: shelf.count - erasedIds.length,
        purged: (shelf.purged ?? 0) + erasedIds.length,
      };

const LEDGER_RECORD = recordKind<Ledger>();
const PAGE_RECORD = recordKind<readonly InterviewSummary[]>();

/**
 * Sent interviews are files, listed in pages of summaries. The store holds only one small index of
 * them, so it stays small and fast however many are sent.
 */
export function createSentArchive({ store, files, key, path }: AccountScope) {
  const storedLedger = storedRecord(LEDGER_RECORD, store, key("sent"));
  const root = path("interviews/sent");
  const recordPath = (id: string) => `${root}/records/${id}.json`;
  /** A page is named after the count at its last entry, so a growing page is always a new file. */
  const pagePath = (shelf: Shelf, upTo: number) => `${root}/lists/${shelf.number}/${upTo}.json`;
  const readPage = (shelf: Shelf, upTo: number) =>
    recordFile(PAGE_RECORD, files, pagePath(shelf, upTo)).read();

  let ledger: Ledger = { lastId: null, shelves: {} };
  let isNewer = false;

  async function switchTo(next: Ledger) {
    await storedLedger.write(next);
    ledger = next;
  }

  function shelfOf(projectId: string, shelves = ledger.shelves): Shelf {
    const number = Object.keys(shelves).length;
    return own(shelves, projectId) ?? { number, count: 0, lastSentAt: 0, snapshotIds: [] };
  }

  return {
    totals: (): Readonly<Record<string, SentTotals>> =>
      Object.fromEntries(
        Object.entries(ledger.shelves).map(([id, shelf]) => [id, totalsOf(shelf)]),
      ),
    lastId: () => ledger.lastId,
    snapshotIds: () => Object.values(ledger.shelves).flatMap((shelf) => shelf.snapshotIds),
    sizeBytes: () => files.folderSize(root),
    /** Whether a newer app keeps this archive. If so, nothing is added to it or cleared from it. */
    isNewer: () => isNewer,
    get: async (id: string) =>
      (await recordFile(INTERVIEW_RECORD, files, recordPath(id)).read()).record,

    async load() {
      const { status, record } = await storedLedger.read();
      ledger = record ?? ledger;
      isNewer = status === "newer";
    },

    /** Reads the files, so it also finds interviews whose index was lost with the store. */
    async ids() {
      return (await files.list(`${root}/records`)).map((name) => name.replace(/\.json$/, ""));
    },

    /** Calls must not overlap. */
    async add(interview: Interview) {
      if (ledger.lastId === interview.id) return;
      const shelf = shelfOf(interview.projectId);
      const pageHasRoom = shelf.count % PAGE_SIZE !== 0;
      const lastPage = pageHasRoom ? await readPage(shelf, shelf.count) : null;
      if (isNewer || lastPage?.status === "newer") throw new NewerRecordError();
      const page = [summarise(interview), ...(lastPage?.record ?? [])];
      await files.writeText(recordPath(interview.id), INTERVIEW_RECORD.encode(interview));
      await files.writeText(pagePath(shelf, shelf.count + 1), PAGE_RECORD.encode(page));
      const grown: Shelf = {
        ...shelf,
        count: shelf.count + 1,
        lastSentAt: interview.sentAt ?? shelf.lastSentAt,
        snapshotIds: [...new Set([...shelf.snapshotIds, interview.snapshotId])],
      };
      const shelves = { ...ledger.shelves, [interview.projectId]: grown };
      await switchTo({ lastId: interview.id, shelves });
      if (pageHasRoom) await files.remove(pagePath(shelf, shelf.count));
    },

    /** The record goes last, so that a second call finishes what a kill cut off. */
    async remove(projectId: string, id: string) {
      if ((await files.size(recordPath(id))) === null) return;
      if (isNewer) throw new NewerRecordError();
      const shelf = shelfOf(projectId);
      for (let upTo = shelf.count; upTo > 0; upTo -= upTo % PAGE_SIZE || PAGE_SIZE) {
        const page = (await readPage(shelf, upTo)).record ?? [];
        const others = page.filter((summary) => summary.id !== id);
        if (others.length === page.length) continue;
        const erasedIds = [...new Set([...(shelf.erasedIds ?? []), id])];
        await switchTo({
          ...ledger,
          shelves: { ...ledger.shelves, [projectId]: { ...shelf, erasedIds } },
        });
        await files.writeText(pagePath(shelf, upTo), PAGE_RECORD.encode(others));
        break;
      }
      await files.remove(recordPath(id));
    },

    /** A project's newest `limit`, newest first. */
    async list(projectId: string, limit: number): Promise<InterviewSummary[]> {
      const shelf = shelfOf(projectId);
      const pages: Promise<readonly InterviewSummary[]>[] = [];
      const oldest = Math.max(0, shelf.count - limit - (shelf.erasedIds?.length ?? 0));
      for (let upTo = shelf.count; upTo > oldest; upTo -= upTo % PAGE_SIZE || PAGE_SIZE) {
        pages.push(readPage(shelf, upTo).then(({ record }) => record ?? []));
      }
      return (await Promise.all(pages)).flat().slice(0, limit);
    },

    /**
     * Keeps only how many each project has sent, and when it last did. `unlisted` are purged ones
     * that never reached the archive. The records go first, to make room for the ledger.
     */
    async clear(unlisted: readonly InterviewSummary[]) {
      await files.remove(`${root}/records`);
      let { shelves } = ledger;
      for (const { projectId } of unlisted) {
        const shelf = shelfOf(projectId, shelves);
        shelves = { ...shelves, [projectId]: { ...shelf, count: shelf.count + 1 } };
      }
      const emptied = Object.entries(shelves).map(([projectId, shelf]) => {
        const purged = (shelf.purged ?? 0) + shelf.count;
        return [projectId, { ...shelf, count: 0, purged, snapshotIds: [], erasedIds: [] }] as const;
      });
      await switchTo({ lastId: null, shelves: Object.fromEntries(emptied) });
      await files.remove(root);
    },
  };
}
