import { createHash, randomUUID } from "node:crypto";
import { writeFileSync } from "node:fs";
import path from "node:path";
import { pathToFileURL } from "node:url";

export const ANSWERED_AT = "2027-03-15T10:00:00.000Z";

let interviewsBegun = 0;

/** Bytes that begin as a JPEG does, and that follow from `seed`. */
export function photoBytes(size, seed = randomUUID()) {
  const bytes = createHash("shake128", { outputLength: size }).update(seed).digest();
  bytes.set([0xff, 0xd8, 0xff, 0xe0]);
  return bytes;
}

/** What the runner would save. It is complete unless `outcome` is null. */
export function draftOf(parts = {}) {
  const { values = { Q1: "1" }, outcome = "complete", media = [], content, ...header } = parts;
  return {
    id: randomUUID(),
    projectId: "survey",
    projectTitle: "Test survey",
    projectVersion: 1,
    snapshotId: "snapshot-1",
    contentHash: "hash-1",
    practice: false,
    startedAt: Date.parse(ANSWERED_AT) + interviewsBegun++,
    ...header,
    media,
    content: {
      rotationSeed: 7,
      currentPageId: "p1",
      language: "en",
      outcome,
      endReason: null,
      answers: Object.entries(values).map(([questionId, value]) => ({
        questionId,
        value,
        answeredAt: ANSWERED_AT,
      })),
      variables: {},
      cells: [],
      mediaIds: media.map(({ id }) => id),
      durationMs: 60_000,
      pageTimes: [{ pageId: "p1", ms: 60_000 }],
      flags: [],
      label: null,
      note: null,
      working: {
        today: "2027-03-15",
        currentRound: null,
        balance: {},
        visits: [],
        setAside: [],
        progress: {},
      },
      ...content,
    },
  };
}

/** Puts a photo in the cache as the camera does, and adds it to the interview as the runner does. */
export function addPhoto({ device, interviews }, interviewId, bytes, contentType = "image/jpeg") {
  const cached = path.join(device.folder, `cache-${randomUUID()}`);
  writeFileSync(cached, bytes);
  const sourceUri = pathToFileURL(cached).href;
  return interviews.addMedia({ interviewId, questionId: "PHOTO", contentType, sourceUri });
}

export async function storeInterview(account, { id = randomUUID(), photos = [], ...parts } = {}) {
  const media = [];
  for (const bytes of photos) media.push(await addPhoto(account, id, bytes));
  const draft = draftOf({ ...parts, id, media });
  await account.interviews.save(draft, { paused: true });
  return draft;
}

/** Marks it as sending would, with no server. */
export async function markSent({ interviews }, id) {
  await interviews.amend(id, () => ({ state: "sent", delivery: "confirmed", sentAt: Date.now() }));
  await interviews.archiveSent();
}
