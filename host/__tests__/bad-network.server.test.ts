import { Firestore } from "firebase-admin/firestore";
import { randomBytes } from "node:crypto";
import { readdirSync } from "node:fs";
import path from "node:path";

import { EMULATOR_PROJECT_ID } from "@/dev/emulator-settings";
import { startFaultyFirestore } from "@/dev/faulty-firestore";
import { madeUpInterview } from "@/dev/made-up-interviews";
import { pointAtEmulators } from "@/dev/tools/environment";
import { factsOf, host } from "@/functions/src/__tests__/support";
import { contentHash } from "@/lib/engine";
import { paths } from "@/lib/protocol/paths";
import { createChunkStore } from "@/server/chunk-store";

import { exportProject } from "../export/export-project";
import { newProject } from "./published-project";
import { folderWith, readCsv } from "./support";

async function projectWith(count, parts = {}) {
  const project = newProject();
  await project.publish([{ id: "Q1", type: "open", text: "Why?" }]);
  const header = { projectId: project.id, contentHash: contentHash(await project.document()) };
  const ids = Array.from({ length: count }, (_, at) => `i${1000 + at}`);
  const batch = host.db.batch();
  for (const id of ids) {
    const interview = madeUpInterview({ ...header, id, answers: { Q1: id }, ...parts });
    batch.set(host.db.doc(paths.interview(project.id, id)), interview);
  }
  await batch.commit();
  return { projectId: project.id, ids };
}

async function exportThrough(conditions, projectId) {
  const network = await startFaultyFirestore(conditions);
  process.env.FIRESTORE_EMULATOR_HOST = network.address;
  const db = new Firestore({ projectId: EMULATOR_PROJECT_ID });
  pointAtEmulators();
  const folder = folderWith();
  try {
    await exportProject({ ...host, db }, { projectId, format: "csv", folder });
  } finally {
    await db.terminate();
    await network.close();
  }
  return { ...network.seen, folder, rows: readCsv(folder, "interviews.csv").map(({ Q1 }) => Q1) };
}

test("pages that break off after a progress reply lose no interview", async () => {
  const { projectId, ids } = await projectWith(600);
  const exported = await exportThrough({ breaks: (replies) => replies > 30 }, projectId);
  expect(exported.broken).toBeGreaterThan(2);
  expect(exported.rows).toEqual(ids);
});

test("an export whose files take several deadlines keeps no call open meanwhile", async () => {
  const [photo, interviewerId] = [randomBytes(50_000), randomBytes(8).toString("hex")];
  const file = paths.uploadedFile(interviewerId, "photo");
  await createChunkStore(host.db).append(file, factsOf(photo), 0, photo);
  const parts = { interviewerId, mediaIds: ["photo"], note: "x".repeat(2000) };
  const { projectId, ids } = await projectWith(150, parts);

  const exported = await exportThrough({ bitsPerSecond: 1e8, deadlineBytes: 3e6 }, projectId);
  expect(exported).toMatchObject({ timedOut: 0, rows: ids });
  expect(readdirSync(path.join(exported.folder, "media"))).toHaveLength(150);
});
