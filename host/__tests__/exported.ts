import { madeUpInterview } from "@/dev/made-up-interviews";

import { writeDataSet } from "../export/data-set";
import { createLayout } from "../export/layout";
import { requireValid } from "../questionnaire/require-valid";
import { folderWith, readCsv } from "./support";

/** `versions` maps each content hash to its definition, newest first. */
export async function exported(versions, interviews, format = "csv", request = {}) {
  const layout = createLayout(
    Object.entries(versions).map(([contentHash, written]) => ({
      contentHash,
      unused: contentHash === "unused",
      project: requireValid(written),
    })),
  );
  const folder = request.folder ?? folderWith();
  const unplaced = [];
  await writeDataSet({ ...request, layout, format, folder }, async (writer) => {
    for (const [index, parts] of interviews.entries()) {
      const interview = {
        ...madeUpInterview({ id: `i${index + 1}`, ...parts }),
        interviewer: "anna",
      };
      unplaced.push(...(await writer.add(interview, null)));
    }
  });
  const table = (name = "interviews") => readCsv(folder, `${name}.csv`);
  const cells = (...names) => table().map((row) => names.map((name) => row[name]));
  return { folder, unplaced, table, cells };
}
