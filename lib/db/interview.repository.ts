import pLimit from "p-limit";

import type { DeviceCore } from "@/lib/device/device.types";
import type { Signal } from "@/utils/signal";

import type { AccountScope } from "./account-scope";
import type { Capture, Interview, InterviewDraft, InterviewOverview } from "./interview.types";
import { createInterviewIndex } from "./interviews/interview-index";
import { INTERVIEW_RECORD } from "./interviews/interview-record";
import { createInterviewStorage } from "./interviews/interview-storage";
import { mayBeOnServer, summarise } from "./interviews/interview-summary";

export type InterviewRepository = ReturnType<typeof createInterviewRepository>;

type DeviceFacts = Pick<DeviceCore, "clock" | "appVersion" | "randomId">;

const idsOf = (list: readonly { readonly id: string }[]) => list.map(({ id }) => id);

function interviewOf(draft: InterviewDraft, endedAt: number, appVersion: string): Interview {
  const { content, media } = draft;
  const ended = content.outcome !== null;
  return {
    ...draft,
    media: ended ? media.filter(({ id }) => content.mediaIds.includes(id)) : media,
    state: ended ? "complete" : "in_progress",
    completedAt: ended ? endedAt : null,
    sentAt: null,
    delivery: "unsent",
    lastError: null,
    cause: null,
    appVersion,
    utcOffsetMin: 0 - new Date(draft.startedAt).getTimezoneOffset(),
  };
}

export function createInterviewRepository(scope: AccountScope, device: DeviceFacts) {
  const storage = createInterviewStorage(scope);
  const { keys, copies, media, archive } = storage;
  const index = createInterviewIndex(storage);
  const { summaries, damaged, unwritten, inTurn } = index;
  const overview: Signal<InterviewOverview> = index.overview;
  const archiveTurn = pLimit(1);
  /** The interview, page and round of the last save. */
  let lastPlace = "";

  const inArchiveTurn = <T>(task: () => Promise<T>) => index.load().then(() => archiveTurn(task));
  const readUnsent = async (id: string) => unwritten.get(id) ?? (await keys.read(id)).record;

  async function save(draft: InterviewDraft, paused: boolean) {
    const { id } = draft;
    const before = summaries.get(id);
    if (index.gone.has(id) || (before && mayBeOnServer(before))) {
      throw new Error("The interview was sent or deleted, and can no longer change");
    }
    const endedAt = before?.completedAt ?? device.clock.now();
    const interview = interviewOf(draft, endedAt, device.appVersion);
    const encoded = INTERVIEW_RECORD.encode(interview);
    await keys.write(id, encoded);
    unwritten.delete(id);
    summaries.set(id, summarise(interview));

    const { currentPageId, working } = draft.content;
    const place = [id, currentPageId, working.currentRound].join();
    const ended = interview.state === "complete";
    const isKept = (mediaId: string) => interview.media.some((file) => file.id === mediaId);
    const dropped = idsOf(before?.media ?? []).filter((mediaId) => !isKept(mediaId));
    if (paused || ended || dropped.length > 0) {
      // The interview is saved by now, so neither of these may fail the save.
      await copies.write(id, encoded).catch(() => undefined);
      await media
        .removeWhere(id, (mediaId) => (ended ? !isKept(mediaId) : dropped.includes(mediaId)))
        .catch(() => undefined);
    } else if (place !== lastPlace) {
      copies.writeLater(id, encoded);
    }
    lastPlace = place;
    if (paused || ended || !before) index.publish();
  }

  /**
   * Stops at the first failure, and retries that interview first next time. The archive's `lastId`
   * relies on this.
   */
  async function moveSentToArchive() {
    const ids = idsOf(index.sentInStore());
    const halfMoved = ids.filter((id) => id === archive.lastId());
    for (const id of new Set([...halfMoved, ...ids])) {
      const interview = await readUnsent(id);
      if (!interview) return;
      await archive.add(interview);
      await copies.remove(id);
      await keys.remove(id);
      index.forget(id);
    }
  }

  async function erase(id: string) {
    await storage.erase(id);
    index.forget(id);
  }

  async function rewrite(id: string, change: (interview: Interview) => Promise<Interview>) {
    const archived = await archive.get(id);
    const changed = archived && (await change(archived));
    if (changed && changed !== archived) await archive.replace(changed);

    const stored = await readUnsent(id);
    const interview = stored && (await change(stored));
    if (interview && interview !== stored) {
      const encoded = INTERVIEW_RECORD.encode(interview);
      await keys.write(id, encoded);
      unwritten.delete(id);
      summaries.set(id, summarise(interview));
      await copies.write(id, encoded);
    }
    index.publish();
  }

  /** On a full disk they stay in the store, still listed as sent. */
  const archiveSent = () => inArchiveTurn(moveSentToArchive).catch(() => undefined);

  return {
    /**
     * Changes when an interview is begun, paused, ended or deleted, and at each step of sending it.
     */
    overview,
    archiveSent,
    summary: (id: string) => summaries.get(id),

    /** Reads the unsent interviews, and restores those that the store has lost. */
    load: () => index.load().then(archiveSent),

    /** Null when there is no such interview, or it cannot be read. */
    get: (id: string) => inTurn(id, async () => (await readUnsent(id)) ?? archive.get(id)),

    /**
     * Resolves once the interview would survive a kill. The file of any media that it no longer lists
     * is removed. A complete one can be saved again, as for a note, until sending begins.
     */
    save: (draft: InterviewDraft, { paused = false } = {}) =>
      inTurn(draft.id, () => save(draft, paused)),

    /** Moves the file into the interview's folder. It belongs to the interview once a save lists it. */
    addMedia: (capture: Capture) => media.adopt(device.randomId(), capture),
    /** For recordings, which are written straight into the interview's folder. */
    mediaFolder: media,

    /**
     * Stores a step of sending. If the store refuses, the step is kept in memory: a full device is
     * the one that most needs to send, and after a kill the step is safely repeated.
     */
    amend: (id: string, change: (interview: Interview) => Partial<Interview>) =>
      inTurn(id, async () => {
        const before = await readUnsent(id);
        if (!before) {
          await index.markDamaged(id);
          throw new Error("The interview cannot be read");
        }
        const interview = { ...before, ...change(before) };
        await keys.write(id, INTERVIEW_RECORD.encode(interview)).then(
          () => unwritten.delete(id),
          () => unwritten.set(id, interview),
        );
        summaries.set(id, summarise(interview));
        index.publish();
        return interview;
      }),

    /**
     * Only the storage service may call this, after making sure that the interview is not being
     * sent.
     */
    remove: (id: string) => inTurn(id, () => erase(id)),

    /** Removes all that the device holds of an interview, sent or not. Nothing may be sending it. */
    removeErased: (projectId: string, id: string) =>
      inArchiveTurn(async () => {
        await inTurn(id, () => erase(id));
        await archive.remove(projectId, id);
        index.publish();
      }),

    /** Changes an interview, sent or not, in every place that holds it. */
    rewrite: (id: string, change: (interview: Interview) => Promise<Interview>) =>
      inArchiveTurn(() => inTurn(id, () => rewrite(id, change))),

    /** Replaces a damaged record with its copy from the last page turn, Pause or its end. */
    recover: (id: string) =>
      inTurn(id, async () => {
        const copy = damaged.get(id)?.hasCopy && (await copies.read(id)).record;
        if (!copy) return;
        await keys.write(id, INTERVIEW_RECORD.encode(copy));
        damaged.delete(id);
        summaries.set(id, summarise(copy));
        index.publish();
      }),

    /** A project's newest `limit` sent interviews, last sent first. */
    listSent: (projectId: string, limit: number) =>
      inArchiveTurn(async () => {
        const unlisted = index.unlisted().filter((summary) => summary.projectId === projectId);
        return [...unlisted.reverse(), ...(await archive.list(projectId, limit))].slice(0, limit);
      }),

    /** Frees room before it writes anything, so that it works on a full disk. */
    purgeSent: () =>
      inArchiveTurn(async () => {
        const unlisted = index.unlisted();
        for (const { id } of index.sentInStore()) await erase(id);
        if (archive.isNewer()) return;
        const archived = new Set(await archive.ids());
        for (const id of await media.interviewIds()) {
          // An interview that was restored from its copy is unsent again, and needs its files.
          if (archived.has(id) && !summaries.has(id) && !damaged.has(id)) await media.remove(id);
        }
        await archive.clear(unlisted);
        index.publish();
      }),

    /** Unless `complete`, some record is unreadable and may need any version. */
    async versionsInUse() {
      await index.load();
      const inStore = [...summaries.values()].map(({ snapshotId }) => snapshotId);
      const complete = damaged.size === 0 && !archive.isNewer();
      return { ids: new Set([...inStore, ...archive.snapshotIds()]), complete };
    },

    measure: () =>
      inArchiveTurn(() => {
        const unsentIds = [...idsOf(overview.get().unsent), ...damaged.keys()];
        return storage.measure(unsentIds, idsOf(index.sentInStore()));
      }),
  };
}
