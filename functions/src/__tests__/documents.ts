const NOON = new Date("2027-03-28T12:00:00Z");

/** A valid interview document. `answers` may be given as `{ Q1: value }`. */
export function interviewDocument({ id, answers = [], ...changes }) {
  const entries = Array.isArray(answers)
    ? answers
    : Object.entries(answers).map(([questionId, value]) => ({ questionId, value }));
  return {
    formatVersion: 1,
    id,
    projectId: "survey",
    projectVersion: 1,
    contentHash: "hash",
    interviewerId: "nobody",
    state: "complete",
    outcome: "complete",
    endReason: null,
    practice: false,
    cells: [],
    startedAt: NOON,
    completedAt: NOON,
    durationMs: 60_000,
    currentPageId: "p1",
    rotationSeed: 1,
    language: "en",
    answers: entries.map((entry) => ({ ...entry, interviewId: id, answeredAt: NOON })),
    variables: {},
    mediaIds: [],
    pageTimes: [],
    flags: [],
    label: null,
    note: null,
    deviceId: "tablet-1",
    appVersion: "1.0.0",
    utcOffsetMin: 0,
    sentAt: NOON,
    receivedAt: NOON,
    ...changes,
  };
}

export function mediaDocument(changes) {
  return {
    formatVersion: 1,
    questionId: "PHOTO",
    round: null,
    kind: "photo",
    contentType: "image/jpeg",
    sizeBytes: 10,
    remoteUrl: "https://example.test/file",
    uploaded: true,
    ...changes,
  };
}
