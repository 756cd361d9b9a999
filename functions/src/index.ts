export { issueToken } from "./auth/issue-token";
export { projectFile } from "./projects/project-file";
export { projectProgress } from "./projects/project-progress";
export { uploadMedia } from "./upload-media/upload-media";
