import type {
  ProjectChange,
  ProjectOutcome,
  ProjectUpdate,
} from "@/lib/services/update/update.types";
import { countOf, formatBytes } from "@/utils/format";

import { describeProjectProblem } from "./causes";
import { projectWording } from "./projects";

export const updateWording = {
  title: "Update projects",
  listing: "Looking for your projects…",
  progress: (done: number, total: number) => `${done} of ${countOf(total, "project")} ready`,
  files: (done: number, total: number, bytes: number) =>
    `${done} of ${countOf(total, "file")} · ${formatBytes(bytes)}`,
  fileBytes: (received: number, size: number | null) =>
    size === null ? formatBytes(received) : `${formatBytes(received)} of ${formatBytes(size)}`,
  waiting: "Checking…",
  unfinished: "Not finished",
  ready: "Ready to work offline",
  upToDate: "Everything is up to date",
  someFailed: "Not everything arrived",
  none: "No projects are assigned to you",
  noneHint: "Ask your project host, then update again.",
  news: (changes: string) => `Projects: ${changes}`,
  done: "Done",
} as const;

export const changeLabels: Record<ProjectChange, string> = {
  new: "New",
  updated: "Updated",
  reopened: "Reopened",
  closed: "Closed",
  withdrawn: "Withdrawn",
  failed: "Failed",
  unchanged: "Up to date",
};

/** "2 new, 1 closed". Empty when nothing changed. */
export function describeChanges(projects: readonly ProjectUpdate[]): string {
  return Object.keys(changeLabels)
    .filter((change) => change !== "unchanged")
    .flatMap((change) => {
      const count = projects.filter(({ outcome }) => outcome?.change === change).length;
      return count > 0 ? [`${count} ${change}`] : [];
    })
    .join(", ");
}

/** What there is to say about one project, beyond its label and version. */
export function describeOutcome(outcome: ProjectOutcome): string {
  const { change, version, closed, problem, fontMissing, unsentCount } = outcome;
  if (change === "withdrawn") {
    return unsentCount > 0
      ? `It is no longer assigned to you, and stays for its ${countOf(unsentCount, "unsent interview")}.`
      : "It is no longer assigned to you, and has left your list.";
  }
  return [
    problem && describeProjectProblem(problem),
    problem && version !== null && !closed && projectWording.stillRuns(version),
    closed && "The host has closed it to new interviews.",
    fontMissing && "Its font did not arrive, so it uses the system font.",
  ]
    .filter(Boolean)
    .join("\n");
}
