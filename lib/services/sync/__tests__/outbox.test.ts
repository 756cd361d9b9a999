import { Failure } from "@/lib/api/failure";
import { storeInterview } from "@/lib/db/__tests__/interview-fixtures";

import { deletionTrace } from "../deletion-trace";
import { createOutboxService } from "../outbox.service";
import { offlineRig, pass } from "./offline-rig";

const rig = offlineRig();
const waiting = () => rig.outbox.state.get().waiting;

async function storeAndDelete(parts) {
  const { id } = await storeInterview(rig, parts);
  expect(await rig.storage.deleteUnsent(rig.interviews.summary(id))).toBe("deleted");
  return id;
}

it("keeps a trace without answers through the loss of the store, until the server confirms it", async () => {
  const content = { label: "Mrs Lee", note: "Mrs Lee", currentPageId: "p4" };
  const id = await storeAndDelete({
    outcome: null,
    values: { NAME: "Mrs Lee", AGE: null },
    content,
  });
  await storeAndDelete({ practice: true });
  rig.writeDocument.mockRejectedValueOnce(new Failure("connection"));
  await rig.sending.sendData();
  expect(waiting()).toMatchObject([{ cause: "offline" }]);

  rig.device.store.values.clear();
  const relaunched = createOutboxService(rig);
  await relaunched.load();
  await relaunched.send();
  const [[, first], [collection, trace]] = rig.writeDocument.mock.calls;
  expect([collection, trace]).toMatchObject([
    "deletions",
    {
      id,
      interviewerId: "anna",
      deletedAt: new Date(),
      outcome: null,
      currentPageId: "p4",
      answerCount: 1,
    },
  ]);
  expect(trace).toEqual(first);
  expect(JSON.stringify(trace)).not.toContain("Lee");
  await relaunched.load();
  expect(relaunched.state.get().waiting).toEqual([]);
});

it("sends by itself with growing waits, and leaves a refusal to Send data", async () => {
  rig.autoSend.setEnabled(true);
  rig.writeDocument
    .mockRejectedValueOnce(new Failure("connection"))
    .mockRejectedValueOnce(new Failure("refused"));
  await storeAndDelete();
  await pass(5000);
  expect(rig.writeDocument).toHaveBeenCalledTimes(1);
  await pass(3_600_000);
  expect(rig.writeDocument).toHaveBeenCalledTimes(2);
  await rig.sending.sendData();
  expect(waiting()).toEqual([]);
});

it("deletes on a full disk, and stores the trace in the room that this frees", async () => {
  const { id } = await storeInterview(rig);
  const { writeText } = rig.device.files;
  jest.spyOn(rig.device.files, "writeText").mockImplementation(async (...file) => {
    if (rig.interviews.summary(id)) throw new Error("No space left");
    await writeText(...file);
  });
  expect(await rig.storage.deleteUnsent(rig.interviews.summary(id))).toBe("deleted");
  expect(waiting()).toMatchObject([{ document: { id } }]);
});

it("never keeps both an interview and its trace, after a failure or a kill", async () => {
  const { id } = await storeInterview(rig);
  jest.spyOn(rig.device.store, "removeItem").mockRejectedValueOnce(new Error("Locked"));
  await expect(rig.storage.deleteUnsent(rig.interviews.summary(id))).rejects.toThrow("Locked");
  expect(waiting()).toEqual([]);

  await rig.outbox.add(deletionTrace(await rig.interviews.get(id), Date.now()));
  await rig.storage.finishDeletions();
  expect([await rig.interviews.get(id), waiting().length]).toEqual([null, 1]);
});
