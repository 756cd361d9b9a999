/** Every Firestore path. Ids are checked with `documentIdSchema` before they get here. */
export const paths = {
  users: "users",
  user: (userId: string) => `users/${userId}`,
  interviewAllowance: (userId: string) => `users/${userId}/allowances/interviews`,
  fileAllowance: (userId: string) => `users/${userId}/allowances/files`,
  grant: (userId: string, projectId: string) => `users/${userId}/grants/${projectId}`,
  notices: (userId: string) => `users/${userId}/notices`,
  notice: (userId: string, interviewId: string) => `users/${userId}/notices/${interviewId}`,
  deviceReports: (userId: string) => `users/${userId}/reports/devices`,
  loginFailures: (key: string) => `loginFailures/${key}`,

  projects: "projects",
  project: (projectId: string) => `projects/${projectId}`,
  projectNotes: (projectId: string) => `projects/${projectId}/notes/published`,
  archive: (projectId: string) => `projects/${projectId}/archive`,
  archived: (projectId: string, contentHash: string) =>
    `projects/${projectId}/archive/${contentHash}`,

  firstCompany: (projectId: string) => `firstCompanies/${projectId}`,
  spareCopies: (projectId: string) => `spareArchives/${projectId}/spareCopies`,
  closures: (projectId: string) => `projects/${projectId}/closures`,

  assignments: (projectId: string) => `projects/${projectId}/assignments`,
  assignmentRevision: (projectId: string) => `projects/${projectId}/revisions/assignments`,
  visits: (projectId: string) => `projects/${projectId}/visits`,
  deletions: (projectId: string) => `projects/${projectId}/deletions`,
  interviews: (projectId: string) => `projects/${projectId}/interviews`,
  interview: (projectId: string, interviewId: string) =>
    `projects/${projectId}/interviews/${interviewId}`,
  recounts: (projectId: string) => `projects/${projectId}/recounts`,
  recount: (projectId: string, interviewId: string) =>
    `projects/${projectId}/recounts/${interviewId}`,
  reviews: (projectId: string) => `projects/${projectId}/reviews`,
  review: (projectId: string, interviewId: string) =>
    `projects/${projectId}/reviews/${interviewId}`,
  erasures: (projectId: string) => `projects/${projectId}/erasures`,
  erasure: (projectId: string, interviewId: string) =>
    `projects/${projectId}/erasures/${interviewId}`,
  mediaRecords: (projectId: string, interviewId: string) =>
    `projects/${projectId}/interviews/${interviewId}/media`,
  mediaRecord: (projectId: string, interviewId: string, mediaId: string) =>
    `projects/${projectId}/interviews/${interviewId}/media/${mediaId}`,

  publishedFile: (projectId: string, sha256: string) => `projects/${projectId}/files/${sha256}`,
  // The export needs a project's lists also after the project was deleted in the console.
  sharedList: (projectId: string, sha256: string) => `listFiles/${projectId}/sharedLists/${sha256}`,
  assignedList: (projectId: string, sha256: string) =>
    `listFiles/${projectId}/assignedLists/${sha256}`,
  filmShapes: (projectId: string) => `projects/${projectId}/fileFacts/filmShapes`,
  uploadedFiles: (userId: string) => `users/${userId}/uploads`,
  interviewParts: (userId: string, interviewId: string) =>
    `users/${userId}/interviewParts/${interviewId}`,
  uploadedFile: (userId: string, mediaId: string) => `users/${userId}/uploads/${mediaId}`,
} as const;
