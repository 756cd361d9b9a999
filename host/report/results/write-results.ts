import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

import type { Project } from "@/lib/engine";

import { today } from "../../fieldwork/field-state";
import { HostError, messageOf } from "../../host-error";
import { openTheme } from "../page/theme";
import { EVERYBODY, type Results } from "./collect-results";
import { bannersOf, shownTopics } from "./comparisons";
import { wholeText } from "./draw/figure-text";
import { drawResults } from "./draw/results-page";
import { longDate, type Report } from "./report";
import { VARIABLE } from "./subjects";
import { tablesWorkbook } from "./tables-workbook";

interface ResultsRequest extends Pick<Report, "readStimulus" | "progress"> {
  /** The version whose title and theme the report has. */
  readonly project: Project;
  readonly folder: string;
  readonly facts?: Report["facts"];
  readonly isSimulated?: boolean;
}

async function save(file: string, content: string | Buffer): Promise<string> {
  try {
    await mkdir(path.dirname(file), { recursive: true });
    await writeFile(file, content);
    return file;
  } catch (error) {
    throw new HostError(
      `Could not write ${file}. Is it open in another program? (${messageOf(error)})`,
    );
  }
}

/** Writes results.html and tables.xlsx into `client` inside the folder. */
export async function writeResults(results: Results, request: ResultsRequest) {
  const { project, readStimulus, progress, facts = [], isSimulated = false } = request;
  const completes = results.sizes.get(EVERYBODY) ?? 0;
  const topics = shownTopics(results);
  const questions = topics.filter(({ type }) => type !== VARIABLE);
  const report: Report = {
    ...{ title: project.title, sizes: results.sizes, isSimulated, readStimulus, progress },
    facts: [
      [isSimulated ? "Simulated interviews" : "Completed interviews", wholeText(completes)],
      ["Questions", wholeText(questions.length)],
      ...facts,
    ],
    madeOn: longDate.format(new Date(today())),
    theme: await openTheme(project, readStimulus),
    topics,
    banners: bannersOf(results).filter(({ groups }) => groups.length > 0),
  };
  const { page, missingPictures } = await drawResults(report);

  const files = { "results.html": page, "tables.xlsx": await tablesWorkbook(report) };
  const saving = Object.entries(files).map(([name, content]) =>
    save(path.join(request.folder, "client", name), content),
  );
  return { completes, missingPictures, written: await Promise.all(saving) };
}
