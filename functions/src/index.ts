export { issueToken } from "./auth/issue-token";
export { projectFile } from "./projects/project-file";
