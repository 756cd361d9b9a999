import { pMapIterable } from "p-map";

import { contentHash } from "@/lib/engine";
import { createChunkStore } from "@/server/chunk-store";

import type { Host } from "../connection";
import { checkDocument, requireProjectDocument } from "../fieldwork/published-projects";
import { storedInterviews } from "../fieldwork/stored-interviews";
import { archivedQuestionnaires } from "../questionnaire/archived-questionnaires";
import type { ReportProgress } from "../terminal/progress";
import { writeDataSet } from "./data-set";
import type { ExportFormat } from "./export-format";
import { createLayout, type Layout } from "./layout";
import { saveMediaFiles } from "./media-files";

const INTERVIEWS_AT_ONCE = 8;

interface ExportRequest {
  readonly projectId: string;
  readonly format: ExportFormat;
  readonly folder: string;
  /** Includes practice interviews. */
  readonly practice?: boolean;
  /** False leaves photos and recordings on the server; their cells then hold media ids. */
  readonly media?: boolean;
  readonly report?: ReportProgress;
}

interface ExportSummary {
  interviews: number;
  practiceLeftOut: number;
  savedFiles: number;
  missingFiles: number;
  readonly setAside: { readonly id: string; readonly cause: string }[];
}

/** The published version, then every earlier one that has interviews. */
async function layoutOf(host: Host, projectId: string): Promise<Layout> {
  const doc = await requireProjectDocument(host, projectId);
  const checked = checkDocument(doc);
  const used = checked.ok
    ? [{ contentHash: contentHash(doc.data() ?? {}), project: checked.project }]
    : [];

  for (const copy of await archivedQuestionnaires(host, projectId)) {
    const known = used.some((version) => version.contentHash === copy.contentHash);
    if (!known && copy.hasInterviews) used.push(copy);
  }
  return createLayout(used);
}

export async function exportProject(
  host: Host,
  { projectId, format, folder, practice = false, media = true, report }: ExportRequest,
): Promise<ExportSummary & { readonly written: readonly string[] }> {
  const layout = await layoutOf(host, projectId);
  const store = createChunkStore(host.db);
  const summary: ExportSummary = {
    interviews: 0,
    practiceLeftOut: 0,
    savedFiles: 0,
    missingFiles: 0,
    setAside: [],
  };

  async function* wanted() {
    for await (const stored of storedInterviews(host, projectId, { report })) {
      const isPractice = "cause" in stored ? stored.document.practice === true : stored.practice;
      if (isPractice && !practice) summary.practiceLeftOut++;
      else yield stored;
    }
  }
  const withFiles = pMapIterable(
    wanted(),
    async (stored) => ({
      stored,
      files: media && !("cause" in stored) ? await saveMediaFiles(store, stored, folder) : null,
    }),
    { concurrency: INTERVIEWS_AT_ONCE },
  );

  const written = await writeDataSet({ layout, format, folder }, async (writer) => {
    function setAside(id: string, cause: string, document: object) {
      summary.setAside.push({ id, cause });
      return writer.setAside(id, cause, document);
    }

    for await (const { stored, files } of withFiles) {
      if ("cause" in stored) {
        await setAside(stored.id, `it is malformed (${stored.cause})`, stored.document);
        continue;
      }
      const unplaced = await writer.add(stored, files);
      if (unplaced.length > 0) await setAside(stored.id, unplaced.join("; "), stored);

      if (files) summary.missingFiles += new Set(stored.mediaIds).size - files.size;
      summary.savedFiles += files?.size ?? 0;
      summary.interviews++;
    }
  });
  return { ...summary, written };
}
