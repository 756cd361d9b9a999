import path from "node:path";

import { checkProject, type Problem, type Project } from "@/lib/engine";
import { fileListsOf } from "@/lib/engine/lists/file-lists";
import { isRecord } from "@/lib/engine/records";

import { HostError } from "../host-error";
import type { LocalLists } from "../lists/local-lists";
import { note } from "../terminal/output";
import { adjustedColors } from "./adjusted-colors";
import { unsupportedFiles } from "./device-support";
import { findLocalFiles } from "./local-files";
import { readQuestionnaire } from "./read-questionnaire";

export interface ValidFile {
  readonly definition: unknown;
  /** With the rows of its lists from files. */
  readonly project: Project;
  readonly folder: string;
  readonly lists?: LocalLists;
}

/** Replaces what the file says. An XLSForm may say nothing, which matters only for publishing. */
export type Owner = Partial<Pick<Project, "licensee" | "company">>;

const ANY_OWNER: Owner = { licensee: 0, company: "none" };

interface Line {
  readonly severity: Problem["severity"];
  readonly text: string;
}

const lineAt = (place: string, severity: Line["severity"], message: string): Line => ({
  severity,
  text: `${place}: ${severity === "warning" ? "warning: " : ""}${message}`,
});

const isError = ({ severity }: Line) => severity === "error";
const textsOf = (lines: readonly Line[]) => lines.map(({ text }) => text);

/** Codes and attributes can be checked only once the questionnaire has said where its lists are. */
async function checkWithLists(definition: unknown, folder: string) {
  const options = { reportUnknownKeys: true };
  const checked = checkProject(definition, options);
  if (!checked.ok || fileListsOf(checked.project).length === 0) return { checked };
  const { readLocalLists } = await import("../lists/local-lists");
  const lists = await readLocalLists(checked.project, folder);
  return { checked: checkProject(definition, { ...options, listRows: lists.listRows }), lists };
}

async function checkDefinition(file: string, owner?: Owner) {
  const { findings, cellAt, definition: written } = await readQuestionnaire(file);
  const { licensee, company } = owner ?? {};
  const given = {
    ...(licensee !== undefined && { licensee }),
    ...(company !== undefined && { company }),
  };
  const definition = isRecord(written)
    ? { ...(cellAt && { id: written.id, ...(owner ? given : ANY_OWNER) }), ...written, ...given }
    : written;

  const ofReading = findings.map(({ place, severity, cause }) => lineAt(place, severity, cause));
  if (ofReading.some(isError)) return { definition, ofReading, lines: ofReading };
  const { checked, lists } = await checkWithLists(definition, path.dirname(file));
  const problems = checked.problems.map(({ severity, message, place, path: keys }) => {
    if (cellAt && place in ANY_OWNER && /missing/.test(message))
      return lineAt(
        file,
        severity,
        `${message}; pass --${place}, or add that column to the settings sheet`,
      );
    const cell = cellAt?.(keys);
    return lineAt(
      cell ?? file,
      severity,
      /, column /.test(cell ?? "") ? message.slice(place.length + 2) : message,
    );
  });
  return {
    definition,
    lists,
    ofReading,
    lines: [...ofReading, ...problems],
    project: checked.ok ? checked.project : undefined,
  };
}

/** One line for each problem, each naming the file. `valid` is there if none is an error. */
export async function checkFile(
  file: string,
  owner?: Owner,
): Promise<{ lines: string[]; valid?: ValidFile }> {
  try {
    const { definition, project, lists, lines: found } = await checkDefinition(file, owner);
    if (!project) return { lines: textsOf(found) };
    const folder = path.dirname(file);
    const onDevices = [
      ...(await findLocalFiles(project, folder)).problems,
      ...unsupportedFiles(project),
      ...adjustedColors(project),
    ];
    const all = [
      ...found,
      ...onDevices.map(({ severity, message }) => lineAt(file, severity, message)),
    ];
    const lines = textsOf(all);
    return all.some(isError) ? { lines } : { lines, valid: { definition, project, folder, lists } };
  } catch (error) {
    if (error instanceof HostError) return { lines: [error.message] };
    throw error;
  }
}

/** Prints the warnings, or throws with every problem. */
export async function requireValidFile(file: string, owner?: Owner): Promise<ValidFile> {
  const { valid, lines } = await checkFile(file, owner);
  if (!valid) throw new HostError(lines.join("\n"));
  for (const line of lines) note(line);
  return valid;
}

/** For commands that only run the questionnaire. It prints what a conversion changed, and no other warning. */
export async function readProject(file: string, owner?: Owner): Promise<ValidFile> {
  const { definition, project, lists, ofReading, lines } = await checkDefinition(file, owner);
  if (!project) throw new HostError(textsOf(lines.filter(isError)).join("\n"));
  for (const { text } of ofReading) note(text);
  return { definition, project, folder: path.dirname(file), lists };
}
