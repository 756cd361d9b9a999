import { sendReport } from "../send-report";

const photo = { id: "photo", questionId: "Q1", kind: "photo", sizeBytes: 9000, uploaded: false };
const audit = { id: "audit", questionId: "", kind: "audio", sizeBytes: 500_000, uploaded: false };

/** All that the Sync sheet shows of one interview's parts. */
function shown(interview, step) {
  const progress = { running: Boolean(step), sent: [], steps: { one: step } };
  const { interviews, fraction } = sendReport([{ id: "one", ...interview }], progress);
  const [{ status, answers, files }] = interviews;
  return { status, answers, files, fraction };
}

test("a recorded interview looks like any other while it waits, goes and fails", () => {
  const plain = { state: "complete", delivery: "unsent", media: [photo] };
  const recorded = { ...plain, media: [audit, photo] };
  expect(shown(recorded)).toEqual(shown(plain));

  const auditLeft = { ...recorded, delivery: "confirmed" };
  const sendingAudit = { part: "file", mediaId: "audit", storedBytes: 1000 };
  expect(shown(auditLeft, sendingAudit)).toEqual(shown(plain, { part: "answers" }));
  expect(shown({ ...auditLeft, state: "error" })).toEqual(shown({ ...plain, state: "error" }));

  const auditSent = { ...auditLeft, media: [{ ...audit, uploaded: true }, photo] };
  expect(shown(auditSent)).toMatchObject({ answers: "sent", files: [{ file: photo }] });
});
