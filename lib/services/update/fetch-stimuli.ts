import pLimit from "p-limit";

import type { AccountBackend } from "@/lib/api/account-backend";
import { Failure, toFailure, type FailureReason } from "@/lib/api/failure";
import { isWebAddress, publishedSource, webSource, type FileSource } from "@/lib/api/file-source";
import type { AccountScope } from "@/lib/db/account-scope";
import { createListRepository, LIST_PREFIX } from "@/lib/db/list.repository";
import type { DownloadCause, ProjectProblem } from "@/lib/db/project.types";
import { createStimulusRepository } from "@/lib/db/stimulus.repository";
import { referencedFiles, type Project, type ReferencedFile } from "@/lib/engine";
import { fileListsOf } from "@/lib/engine/lists/file-lists";

import { downloadFile, downloadKey, refuseOversize, type Download } from "./download-file";
import { createDownloadMeter, type DownloadMeter } from "./download-meter";
import { createListPlanner, type ListDownload } from "./list-downloads";
import { createRetrying } from "./retries";

const DOWNLOADS_AT_ONCE = 8;
const CHECKS_AT_ONCE = 32;
/** An update leaves this much space free for the day's interviews. */
const KEEP_FREE_BYTES = 50_000_000;

const DOWNLOAD_CAUSES: Partial<Record<FailureReason, DownloadCause>> = {
  "web-page": "web-page",
  "not-found": "missing",
  "too-large": "too-large",
  damaged: "damaged",
  "not-https": "not-https",
};

export interface Stimuli {
  /** By the name or address in the questionnaire. */
  readonly paths: Map<string, string>;
  /** The first problem that keeps the project from running. A missing font does not. */
  problem: ProjectProblem | null;
}

type Needed = Pick<ReferencedFile, "ref"> &
  Partial<Pick<ReferencedFile, "role"> & Pick<ListDownload, "unpack">>;
type Missing = Needed & Download & { readonly receivedBytes: number };

function problemOf(ref: string, { kind, reason }: Failure): ProjectProblem {
  if (kind === "device") return { kind: "not-saved" };
  const general = kind === "connection" || kind === "server" ? kind : "forbidden";
  return { kind: "file", ref, trouble: (reason && DOWNLOAD_CAUSES[reason]) ?? general };
}

/** One update's downloads. All its projects share the connections and the free space. */
export function createStimulusFetcher(
  scope: AccountScope,
  backend: AccountBackend,
  signal: AbortSignal,
) {
  const { files } = scope;
  const stimuli = createStimulusRepository(scope);
  const retrying = createRetrying(signal, backend.deadlineMs);
  const planList = createListPlanner({
    lists: createListRepository(scope),
    backend,
    retrying,
    signal,
  });
  const [checks, downloads] = [pLimit(CHECKS_AT_ONCE), pLimit(DOWNLOADS_AT_ONCE)];
  const started = new Map<string, Promise<string>>();
  const promisedBytes = new Map<string, number>();

  function sourceOf(project: Project, ref: string): FileSource {
    if (isWebAddress(ref)) return webSource(ref, backend.deadlineMs);
    const published = project.files?.find((file) => file.ref === ref);
    if (!published) throw new Failure("refused", { reason: "not-found" });
    return publishedSource(backend, project.id, published);
  }

  async function describe(source: FileSource) {
    const facts = await retrying(source.url, async (reportProgress) => {
      const described = await source.describe(signal);
      reportProgress();
      return described;
    });
    refuseOversize(facts.sizeBytes);
    return facts;
  }

  /** Reserves the space and returns 0, or returns how many bytes are missing. */
  async function reserveRoom(missing: readonly Missing[]): Promise<number> {
    const free = await files.freeBytes();
    const promised = new Map(promisedBytes);
    for (const file of missing.filter((file) => !started.has(downloadKey(file)))) {
      promised.set(downloadKey(file), (file.facts.sizeBytes ?? 0) - file.receivedBytes);
    }
    const needed = [...promised.values()].reduce((total, bytes) => total + bytes, KEEP_FREE_BYTES);
    if (needed <= free) promised.forEach((bytes, key) => promisedBytes.set(key, bytes));
    return Math.max(0, needed - free);
  }

  /** A file that several projects use is fetched once. */
  function download(file: Missing, meter: DownloadMeter): Promise<string> {
    const key = downloadKey(file);
    const onProgress = (receivedBytes: number) => {
      promisedBytes.set(key, Math.max(0, (file.facts.sizeBytes ?? 0) - receivedBytes));
      meter.advance(file.ref, receivedBytes);
    };
    const path =
      started.get(key) ??
      downloads(() => {
        meter.advance(file.ref);
        return downloadFile(file, { files, stimuli, retrying, signal, onProgress });
      }).finally(() => promisedBytes.delete(key));
    started.set(key, path);
    return path;
  }

  return async function fetchStimuli(
    project: Project,
    onProgress: (meter: DownloadMeter) => void,
    assignmentIds: readonly string[] = [],
  ) {
    const result: Stimuli = { paths: new Map(), problem: null };
    const missing: Missing[] = [];
    const wanted: string[] = [];

    /** One file's failure stops no other: whatever arrives is kept for the next update. */
    async function forAll<File extends Needed>(
      list: readonly File[],
      work: (file: File) => Promise<void>,
    ) {
      const settled = await Promise.allSettled(list.map(work));
      if (signal.aborted) throw new Failure("cancelled");
      list.forEach(({ ref, role }, index) => {
        const end = settled[index];
        if (end?.status !== "rejected" || role === "font") return;
        result.problem ??= problemOf(ref, toFailure(end.reason));
      });
    }

    async function keep({ ref, unpack }: Needed, path: string) {
      if (unpack) await unpack(path);
      else result.paths.set(ref, path);
    }

    const look = (file: Needed, source: FileSource) =>
      checks(async () => {
        const facts = await describe(source);
        const key = downloadKey({ source, facts });
        const path = facts.version && (await stimuli.find(key, facts.sizeBytes));
        wanted.push(key);
        if (path) return keep(file, path);
        const receivedBytes = (await files.size(stimuli.partialPath(key))) ?? 0;
        missing.push({ ...file, source, facts, receivedBytes });
      });

    await forAll(referencedFiles(project), async (file) => look(file, sourceOf(project, file.ref)));
    const lists = fileListsOf(project).map(([name, list]) => ({ ref: list.file, name, list }));
    await forAll(lists, async ({ name, list }) => {
      const { path, lacking } = await planList(project, [name, list], assignmentIds);
      result.paths.set(LIST_PREFIX + name, path);
      await forAll(lacking, (rows) => look(rows, rows.source));
    });
    if (result.problem) return result;

    const missingBytes = missing.length > 0 ? await reserveRoom(missing) : 0;
    if (missingBytes > 0) {
      const needed = missing.some((file) => file.role !== "font");
      return { ...result, problem: needed ? { kind: "no-space" as const, missingBytes } : null };
    }
    await stimuli.want(project.id, wanted);

    const expected = missing.map(({ ref, receivedBytes, facts: { sizeBytes } }) => {
      return { ref, receivedBytes, sizeBytes };
    });
    const meter = createDownloadMeter(expected, () => onProgress(meter));
    if (missing.length > 0) onProgress(meter);
    await forAll(missing, async (file) => {
      let hasArrived = false;
      try {
        await keep(file, await download(file, meter));
        hasArrived = true;
      } finally {
        meter.end(file.ref, hasArrived);
      }
    });
    return result;
  };
}
