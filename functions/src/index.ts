export { issueToken } from "./auth/issue-token";
export { assignedRows } from "./projects/assigned-rows";
export { assignmentChanges } from "./projects/assignment-changes";
export { listProjects } from "./projects/list-projects";
export { projectContent } from "./projects/project-content";
export { projectFile } from "./projects/project-file";
export { projectProgress } from "./projects/project-progress";
export { uploadMedia } from "./upload-media/upload-media";
