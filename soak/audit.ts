import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";

import { valuesOf } from "@/e2e/support/agency";
import { countsTowardQuota } from "@/lib/engine";
import { visitEvent } from "@/lib/protocol/assignment-state";
import { interviewDocumentSchema } from "@/lib/protocol/interview-document";
import { paths } from "@/lib/protocol/paths";
import { visitDocumentSchema } from "@/lib/protocol/visit-document";

import { CELLS, photosOf } from "./fieldwork";
import { bytesOnServer } from "./simulated-tablet";

const sortedIds = (list) => list.map(({ id }) => id).sort();
const plain = (value) => JSON.parse(JSON.stringify(value));
const assertSame = (actual, expected) => assert.deepEqual(plain(actual), plain(expected));

/** A sent interview is never sent again, so one that was falsely marked is still incomplete here. */
export async function auditInterview(host, { account, disk }, planned) {
  const local = await account.interviews.get(planned.id);
  assert.equal(local?.state, "sent", `on the device it is ${local?.state}: ${local?.lastError}`);
  assertSame(valuesOf(local.content), planned.values);

  const stored = await host.db.doc(paths.interview(planned.projectId, planned.id)).get();
  const remote = interviewDocumentSchema.parse(stored.data());
  const { working, answers, ...header } = local.content;
  for (const [field, value] of Object.entries(header)) assertSame([remote[field]], [value]);
  assertSame(
    remote.answers,
    answers.map((answer) => ({ ...answer, interviewId: planned.id })),
  );
  assert.equal(remote.interviewerId, account.session.userId);

  const records = await host.db.collection(paths.mediaRecords(planned.projectId, planned.id)).get();
  assertSame(sortedIds(records.docs), sortedIds(local.media));
  assert.equal(local.media.length, planned.photoSizes.length);
  for (const [index, taken] of photosOf(planned).entries()) {
    const { id, localPath } = local.media[index];
    const arrived = await bytesOnServer(host, remote.interviewerId, id);
    assert(arrived?.equals(taken), `photo ${index + 1} differs on the server`);
    const kept = readFileSync(path.join(disk.folder, localPath));
    assert(kept.equals(taken), `photo ${index + 1} differs on the device`);
  }
}

export async function auditServerList({ db }, projectId, planned) {
  const { docs } = await db.collection(paths.interviews(projectId)).select().get();
  assertSame(sortedIds(docs), sortedIds(planned));
}

export async function auditDeviceList({ account }, projectId, planned) {
  assertSame(sortedIds(await account.interviews.listSent(projectId, Infinity)), sortedIds(planned));
  const { unsent, damaged, sent } = account.interviews.overview.get();
  assertSame([unsent, damaged, sent[projectId].count], [[], [], planned.length]);
}

/** Each visit is on the server once and unchanged, and once in the device's history. */
export async function auditVisits({ db }, { account }, visits) {
  const [{ projectId, assignmentId }] = visits;
  const facts = (note, outcome, appointmentAt) => [note, outcome, appointmentAt ?? 0].join();
  const expected = visits.map((it) => facts(it.note, it.outcome.code, it.appointmentAt?.getTime()));

  const sent = db.collection(paths.visits(projectId)).where("assignmentId", "==", assignmentId);
  const remote = (await sent.get()).docs.map((doc) =>
    visitEvent(visitDocumentSchema.parse(doc.data())),
  );
  await account.assignments.load(projectId);
  const [{ events: local }] = account.visits.list(projectId).get().rows;
  for (const events of [remote, local])
    assertSame(
      events.map((it) => facts(it.note, it.outcome, it.appointmentAt)).sort(),
      expected.sort(),
    );
}

export async function auditQuota({ account }, projectId, everyones, slips) {
  assertSame(slips, []);
  await account.quotas.refresh([projectId]);
  const { team, cells } = account.quotas.progress(projectId);
  const counted = everyones.filter(countsTowardQuota);
  const inCell = (cell) => counted.filter(({ content }) => content.cells.includes(cell)).length;
  assertSame(
    [team.count, ...cells.map((cell) => cell.team.count)],
    [counted.length, ...CELLS.map(inCell)],
  );
}
