import type { Project } from "../schema/project.schema";
import type { Path } from "./place";

export interface Problem {
  /** An error keeps the project from running. A warning is for the host to look at. */
  readonly severity: "error" | "warning";
  /** The keys that lead to it in the file. */
  readonly path: Path;
  /** Such as `page "visit", question Q7, showIf`. */
  readonly place: string;
  /** Such as `Q33 does not exist`. */
  readonly cause: string;
  /** A near miss, such as `Q3`. */
  readonly suggestion?: string;
  /** It names something that a later release of the app may know. */
  readonly needsNewerApp?: boolean;
  /** The place, the cause and the suggestion, on one line. */
  readonly message: string;
}

/** Errors come ahead of warnings in `problems`. */
export type CheckResult =
  | { readonly ok: true; readonly project: Project; readonly problems: readonly Problem[] }
  | { readonly ok: false; readonly needsNewerApp: boolean; readonly problems: readonly Problem[] };

export interface CheckOptions {
  /** For the host tool. A misspelt key is then an error, and any other unknown key a warning. */
  readonly reportUnknownKeys?: boolean;
  /** Without the rows of its lists from files, their codes and attributes are not checked. */
  readonly listRows?: Project["listRows"];
}
