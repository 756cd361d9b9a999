import { parseHTML } from "linkedom";
import { readFileSync } from "node:fs";

import { madeUpInterview } from "@/dev/made-up-interviews";
import { readCrossTables } from "@/dev/read-cross-tables";

import { folderWith } from "../../../__tests__/support";
import { requireValid } from "../../../questionnaire/require-valid";
import { collectResults } from "../collect-results";
import { writeResults } from "../write-results";

const plain = (element) => element?.textContent.replace(/\s+/g, " ").trim();

export function readResults(file) {
  const markup = readFileSync(file, "utf8");
  const { document } = parseHTML(markup);
  return {
    markup,
    document,
    ids: [...document.querySelectorAll("section")].map(({ id }) => id),
    text: (id) => plain(document.getElementById(id)),
    /** Each row of a section's tables, as its cells joined by " | ". */
    rows: (id) =>
      [...document.getElementById(id).querySelectorAll("tr")].map((row) =>
        [...row.children].map(plain).join(" | "),
      ),
  };
}

/** `versions` maps each content hash to its definition, newest first. */
export async function reported(versions, interviews, { by = [], files = {} } = {}) {
  const all = Object.entries(versions).map(([contentHash, written]) => ({
    contentHash,
    project: requireValid(written),
  }));
  const results = collectResults(all, by);
  for (const parts of interviews) results.add(madeUpInterview({ id: "i", ...parts }));
  const { written, missingPictures } = await writeResults(results, {
    project: all[0].project,
    folder: folderWith(),
    readStimulus: async (ref) => files[ref] ?? null,
  });
  return {
    ...readResults(written[0]),
    missingPictures,
    workbook: written[1],
    rowAt: await readCrossTables(written[1]),
  };
}
