export const FUNCTIONS_REGION = "europe-west1";

/** The names under which functions/src/index.ts exports them. */
export const FUNCTION_NAMES = {
  assignedRows: "assignedRows",
  assignmentChanges: "assignmentChanges",
  issueToken: "issueToken",
  listProjects: "listProjects",
  projectContent: "projectContent",
  projectProgress: "projectProgress",
  projectFile: "projectFile",
  uploadMedia: "uploadMedia",
} as const;

export type FunctionName = keyof typeof FUNCTION_NAMES;
