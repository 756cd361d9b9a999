import path from "node:path";

import { countOf } from "@/utils/format";

import { SET_ASIDE_FILE } from "../export/data-set";
import type { ExportFormat } from "../export/export-format";
import { exportProject } from "../export/export-project";
import { safeName } from "../export/unique-names";
import { note, oneLine, print } from "../terminal/output";
import { withProgressBar } from "../terminal/progress";
import { openHost, type FirebaseOption } from "./open-host";

interface ExportOptions extends FirebaseOption {
  readonly format: ExportFormat;
  readonly out?: string;
  readonly practice?: boolean;
  readonly rejected?: boolean;
  readonly personal?: boolean;
  readonly media: boolean;
}

export async function exportData(projectId: string, options: ExportOptions) {
  const host = await openHost(options);
  const folder = options.out ?? path.join("exports", safeName(projectId, 80, "-"));
  const summary = await withProgressBar((report) =>
    exportProject(host, { ...options, projectId, folder, report }),
  );

  for (const { id, cause } of summary.setAside)
    note(oneLine(`Interview ${id}: ${cause}. See ${SET_ASIDE_FILE}.`));
  if (summary.missingFiles > 0) {
    const missing = countOf(summary.missingFiles, "media file");
    note(
      `Missing or incomplete on the server, and marked [file_missing]: ${missing}. See "status".`,
    );
  }

  const files = summary.savedFiles > 0 ? ` and ${countOf(summary.savedFiles, "media file")}` : "";
  print(`Exported ${countOf(summary.interviews, "interview")}${files} to ${folder}`);
  for (const name of summary.written) print(`  ${name}`);
  const leftOut = { practice: summary.practiceLeftOut, rejected: summary.rejectedLeftOut };
  for (const [kind, count] of Object.entries(leftOut)) {
    if (count > 0)
      print(`Left out ${countOf(count, `${kind} interview`)}; --${kind} includes them.`);
  }
  if (summary.hasPersonalAnswers && !options.personal)
    print("Left out the personal answers; --personal writes them to files of their own.");
}
