import pLimit from "p-limit";

import type { MediaFile, StoredAudit } from "@/lib/db/interview.types";
import type { DeviceCore } from "@/lib/device/device.types";
import type { Recording } from "@/lib/device/microphone.types";
import { AUDIT_QUESTION_ID, type AuditGapReason, type AuditPage } from "@/lib/protocol/evidence";

import type { RecordingFiles } from "../recording/recording-files";
import { soundFocus } from "../recording/sound-focus";

/** About 0.16 MB a minute. */
export const AUDIT_QUALITY = { sampleRate: 16_000, bitRate: 20_000 };
/** The audit stops before it takes the room that answers and photos need. */
const SPARE_BYTES = 40_000_000;
const CHECK_INTERVAL_MS = 3000;
/** This keeps every file far below the server's limit. */
const LONGEST_PART_MS = 60 * 60_000;

type AuditTrack = Pick<StoredAudit, "parts" | "gaps" | "openPart">;

interface AuditRecorderOptions {
  readonly device: Pick<DeviceCore, "microphone" | "clock">;
  readonly recordings: RecordingFiles;
  readonly stored: AuditTrack | undefined;
  readonly storedFiles: readonly MediaFile[];
  /** Saves the interview, and tells whether that worked. */
  save(): Promise<boolean>;
}

const isSamePage = (a: AuditPage, b: AuditPage | null | undefined) =>
  a.pageId === b?.pageId && a.round === b.round;

/** Records the pages that it is told to, in as many files as there are interruptions. */
export function createAuditRecorder(options: AuditRecorderOptions) {
  const { device, recordings, stored, save } = options;
  const inTurn = pLimit(1);
  let { parts = [], gaps = [], openPart } = stored ?? {};
  let files = options.storedFiles;
  /** The page to record, or null while nothing is to be recorded. */
  let page: AuditPage | null = null;
  let recording: Recording | null = null;
  /** Why it is not recording, once that has been noted as a gap. */
  let obstacle: AuditGapReason | null = null;
  let checks: ReturnType<typeof setInterval> | undefined;
  let stopWaitingForSave: ((saved: boolean) => void) | undefined;

  const now = () => new Date(device.clock.now()).toISOString();

  function addGap(reason: AuditGapReason, { pageId, round }: AuditPage, at = now()) {
    gaps = [...gaps, { reason, at, pageId, ...(round && { round }) }];
  }

  function noteObstacle(reason: AuditGapReason | null) {
    if (reason && reason !== obstacle && page) addGap(reason, page);
    obstacle = reason;
  }

  function markPage() {
    if (!page || !recording || !openPart || isSamePage(page, openPart.pages.at(-1))) return;
    const atMs = Math.round(recording.read().elapsedMs);
    openPart = { ...openPart, pages: [...openPart.pages, { ...page, atMs }] };
  }

  /** Adds the open part to the audit, or removes it if its file holds no sound. Returns its length. */
  async function keepOpenPart(): Promise<number> {
    if (!openPart) return 0;
    const { mediaId } = openPart;
    const durationMs = await recordings.lengthMs(mediaId).catch(() => 0);
    const file = await recordings
      .describe(mediaId, { questionId: AUDIT_QUESTION_ID })
      .catch(() => null);
    if (file && durationMs > 0) {
      const pages = openPart.pages.filter(({ atMs }) => atMs <= durationMs);
      parts = [...parts, { ...openPart, durationMs, pages }];
      files = [...files, file];
    } else await recordings.remove(mediaId);
    openPart = undefined;
    void save();
    return durationMs;
  }

  /** Returns what prevented it, or null. */
  async function openNextPart(): Promise<AuditGapReason | null> {
    if (!(await device.microphone.permission.isGranted())) return "denied";
    if (!(await recordings.hasRoom(SPARE_BYTES))) return "disk_full";
    if (!page) return null;

    const part = { mediaId: recordings.newId(), startedAt: now(), durationMs: 0 };
    openPart = { ...part, pages: [{ ...page, atMs: 0 }] };
    // The save for Pause or the end waits for `stop`, so `stop` must not wait for a save.
    const saved = await new Promise<boolean>((resolve) => {
      stopWaitingForSave = resolve;
      void save().then(resolve);
    });
    if (!page) return null;
    if (!saved) return "disk_full";

    soundFocus.setBackgroundRecording(() => inTurn(closePart));
    recording = await recordings.open(part.mediaId, AUDIT_QUALITY);
    if (page) openPart = { ...part, startedAt: now(), pages: [{ ...page, atMs: 0 }] };
    return null;
  }

  async function closePart() {
    const closing = recording;
    recording = null;
    await closing?.close().catch(() => undefined);
    soundFocus.setBackgroundRecording(null);
    await keepOpenPart();
  }

  /** Opens the microphone if it should be open, and notices when the system has closed it. */
  async function keepRecording() {
    if (page && recording) {
      const { capturing, elapsedMs } = recording.read();
      if (!capturing) noteObstacle("unavailable");
      const hasRoom = await recordings.hasRoom(SPARE_BYTES).catch(() => false);
      if (!capturing || !hasRoom || elapsedMs >= LONGEST_PART_MS) await closePart();
    }
    if (!page || recording) return;
    noteObstacle(await openNextPart().catch(() => "unavailable" as const));
    if (!recording) await closePart();
  }

  async function recoverOpenPart() {
    const lastPage = openPart?.pages.at(-1);
    if (!openPart || !lastPage) return;
    const endedAt = Date.parse(openPart.startedAt) + (await keepOpenPart());
    addGap("killed", lastPage, new Date(endedAt).toISOString());
  }

  /** A reason notes a gap, if a page was being recorded. Resolves once the file is kept. */
  function stop(reason?: AuditGapReason): Promise<void> {
    if (reason && page) addGap(reason, page);
    page = obstacle = null;
    clearInterval(checks);
    stopWaitingForSave?.(true);
    return inTurn(closePart);
  }

  void inTurn(recoverOpenPart);

  return {
    stop,
    read: () => ({ track: { parts, gaps, openPart } satisfies AuditTrack, files }),
    isOn: () => page !== null,
    /** Tries again at once, as after a permission was given. */
    retry: () => inTurn(keepRecording),

    record(shown: AuditPage) {
      if (isSamePage(shown, page)) return;
      if (!page) checks = setInterval(() => void inTurn(keepRecording), CHECK_INTERVAL_MS);
      page = shown;
      markPage();
      if (!recording) void inTurn(keepRecording);
    },

    /** Deletes all that was recorded. Only the fact of the withdrawal remains. */
    erase(shown: AuditPage) {
      void stop();
      return inTurn(async () => {
        const unwanted = files;
        [parts, files] = [[], []];
        gaps = gaps.filter(({ reason }) => reason === "withdrawn");
        addGap("withdrawn", shown);
        void save();
        await Promise.all(unwanted.map(({ id }) => recordings.remove(id)));
      });
    },
  };
}
