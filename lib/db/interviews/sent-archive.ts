import { own } from "@/lib/engine/records";

import type { AccountScope } from "../account-scope";
import type { Interview, InterviewSummary, SentTotals } from "../interview.types";
import { NewerRecordError, recordFile, recordKind, storedRecord } from "../record";
import { INTERVIEW_RECORD } from "./interview-record";
import { summarise } from "./interview-summary";

const PAGE_SIZE = 25;

interface ProjectIndex extends SentTotals {
  /** Names its folder, since a project id need not be a valid file name. */
  readonly number: number;
  readonly snapshotIds: readonly string[];
  /** These are still in `count`, because the pages are named by it. */
  readonly erasedIds?: readonly string[];
}

interface ArchiveIndex {
  /** The last one added, so that adding it again after a kill lists it only once. */
  readonly lastId: string | null;
  readonly shelves: Readonly<Record<string, ProjectIndex>>;
}

const totalsOf = ({ erasedIds = [], ...projectIndex }: ProjectIndex): SentTotals =>
  erasedIds.length === 0
    ? projectIndex
    : {
        ...projectIndex,
        count: projectIndex.count - erasedIds.length,
        purged: (projectIndex.purged ?? 0) + erasedIds.length,
      };

const INDEX_RECORD = recordKind<ArchiveIndex>();
const PAGE_RECORD = recordKind<readonly InterviewSummary[]>();

/**
 * Sent interviews are files, listed in pages of summaries. The store holds only one small index of
 * them, so it stays small and fast however many are sent.
 */
export function createSentArchive({ store, files, key, path }: AccountScope) {
  const storedLedger = storedRecord(INDEX_RECORD, store, key("sent"));
  const root = path("interviews/sent");
  const recordPath = (id: string) => `${root}/records/${id}.json`;
  /** A page is named after the count at its last entry, so a growing page is always a new file. */
  const pagePath = (projectIndex: ProjectIndex, upTo: number) =>
    `${root}/lists/${projectIndex.number}/${upTo}.json`;
  const readPage = (projectIndex: ProjectIndex, upTo: number) =>
    recordFile(PAGE_RECORD, files, pagePath(projectIndex, upTo)).read();

  let archiveIndex: ArchiveIndex = { lastId: null, shelves: {} };
  let isNewer = false;

  async function switchTo(next: ArchiveIndex) {
    await storedLedger.write(next);
    archiveIndex = next;
  }

  function projectIndexOf(projectId: string, shelves = archiveIndex.shelves): ProjectIndex {
    const number = Object.keys(shelves).length;
    return own(shelves, projectId) ?? { number, count: 0, lastSentAt: 0, snapshotIds: [] };
  }

  async function findPage(projectIndex: ProjectIndex, id: string) {
    if (isNewer) throw new NewerRecordError();
    for (let upTo = projectIndex.count; upTo > 0; upTo -= upTo % PAGE_SIZE || PAGE_SIZE) {
      const file = recordFile(PAGE_RECORD, files, pagePath(projectIndex, upTo));
      const summaries = (await file.read()).record ?? [];
      if (summaries.some((summary) => summary.id === id)) return { summaries, write: file.write };
    }
    return undefined;
  }

  return {
    totals: (): Readonly<Record<string, SentTotals>> =>
      Object.fromEntries(
        Object.entries(archiveIndex.shelves).map(([id, projectIndex]) => [
          id,
          totalsOf(projectIndex),
        ]),
      ),
    lastId: () => archiveIndex.lastId,
    snapshotIds: () =>
      Object.values(archiveIndex.shelves).flatMap((projectIndex) => projectIndex.snapshotIds),
    sizeBytes: () => files.folderSize(root),
    /** Whether a newer app keeps this archive. If so, nothing is added to it or cleared from it. */
    isNewer: () => isNewer,
    get: async (id: string) =>
      (await recordFile(INTERVIEW_RECORD, files, recordPath(id)).read()).record,

    async load() {
      const { status, record } = await storedLedger.read();
      archiveIndex = record ?? archiveIndex;
      isNewer = status === "newer";
    },

    /** Reads the files, so it also finds interviews whose index was lost with the store. */
    async ids() {
      return (await files.list(`${root}/records`)).map((name) => name.replace(/\.json$/, ""));
    },

    /** Calls must not overlap. */
    async add(interview: Interview) {
      if (archiveIndex.lastId === interview.id) return;
      const projectIndex = projectIndexOf(interview.projectId);
      const pageHasRoom = projectIndex.count % PAGE_SIZE !== 0;
      const lastPage = pageHasRoom ? await readPage(projectIndex, projectIndex.count) : null;
      if (isNewer || lastPage?.status === "newer") throw new NewerRecordError();
      const page = [summarise(interview), ...(lastPage?.record ?? [])];
      await files.writeText(recordPath(interview.id), INTERVIEW_RECORD.encode(interview));
      await files.writeText(
        pagePath(projectIndex, projectIndex.count + 1),
        PAGE_RECORD.encode(page),
      );
      const grown: ProjectIndex = {
        ...projectIndex,
        count: projectIndex.count + 1,
        lastSentAt: interview.sentAt ?? projectIndex.lastSentAt,
        snapshotIds: [...new Set([...projectIndex.snapshotIds, interview.snapshotId])],
      };
      const shelves = { ...archiveIndex.shelves, [interview.projectId]: grown };
      await switchTo({ lastId: interview.id, shelves });
      if (pageHasRoom) await files.remove(pagePath(projectIndex, projectIndex.count));
    },

    async replace(interview: Interview) {
      const { id, projectId } = interview;
      const page = await findPage(projectIndexOf(projectId), id);
      await page?.write(page.summaries.map((it) => (it.id === id ? summarise(interview) : it)));
      await files.writeText(recordPath(id), INTERVIEW_RECORD.encode(interview));
    },

    /** The record goes last, so that a second call finishes what a kill cut off. */
    async remove(projectId: string, id: string) {
      if ((await files.size(recordPath(id))) === null) return;
      const projectIndex = projectIndexOf(projectId);
      const page = await findPage(projectIndex, id);
      if (page) {
        const erasedIds = [...new Set([...(projectIndex.erasedIds ?? []), id])];
        await switchTo({
          ...archiveIndex,
          shelves: { ...archiveIndex.shelves, [projectId]: { ...projectIndex, erasedIds } },
        });
        await page.write(page.summaries.filter((summary) => summary.id !== id));
      }
      await files.remove(recordPath(id));
    },

    /** A project's newest `limit`, newest first. */
    async list(projectId: string, limit: number): Promise<InterviewSummary[]> {
      const projectIndex = projectIndexOf(projectId);
      const pages: Promise<readonly InterviewSummary[]>[] = [];
      const oldest = Math.max(
        0,
        projectIndex.count - limit - (projectIndex.erasedIds?.length ?? 0),
      );
      for (let upTo = projectIndex.count; upTo > oldest; upTo -= upTo % PAGE_SIZE || PAGE_SIZE) {
        pages.push(readPage(projectIndex, upTo).then(({ record }) => record ?? []));
      }
      return (await Promise.all(pages)).flat().slice(0, limit);
    },

    /**
     * Keeps only how many each project has sent, and when it last did. `unlisted` are purged ones
     * that never reached the archive. The records go first, to make room for the ledger.
     */
    async clear(unlisted: readonly InterviewSummary[]) {
      await files.remove(`${root}/records`);
      let { shelves } = archiveIndex;
      for (const { projectId } of unlisted) {
        const projectIndex = projectIndexOf(projectId, shelves);
        shelves = { ...shelves, [projectId]: { ...projectIndex, count: projectIndex.count + 1 } };
      }
      const emptied = Object.entries(shelves).map(([projectId, projectIndex]) => {
        const purged = (projectIndex.purged ?? 0) + projectIndex.count;
        return [
          projectId,
          { ...projectIndex, count: 0, purged, snapshotIds: [], erasedIds: [] },
        ] as const;
      });
      await switchTo({ lastId: null, shelves: Object.fromEntries(emptied) });
      await files.remove(root);
    },
  };
}
