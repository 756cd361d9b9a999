import { countOf } from "@/utils/format";

import { note, oneLine, print } from "../terminal/output";

interface WrittenReport {
  readonly completes: number;
  readonly written: readonly string[];
  readonly missingPictures: readonly string[];
}

export function describeWritten({ completes, written, missingPictures }: WrittenReport): void {
  for (const ref of missingPictures)
    note(oneLine(`The picture "${ref}" could not be read, and is left out.`));
  print(`Reported on ${countOf(completes, "complete")}. Open the pages in a browser:`);
  for (const file of written) print(`  ${file}`);
}
