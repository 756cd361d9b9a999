import { Failure } from "@/lib/api/failure";
import { storeInterview } from "@/lib/db/__tests__/interview-fixtures";

import { after, offlineRig, pass } from "./offline-rig";

const MINUTE = 60_000;
const rig = offlineRig();

let interview;
beforeEach(async () => {
  rig.autoSend.setEnabled(true);
  interview = await storeInterview(rig);
});

async function stateAfter(ms) {
  await pass(ms);
  return rig.stateOf(interview);
}

it("leaves an interview alone for two minutes after its completion", async () => {
  expect(await stateAfter(2 * MINUTE - 1)).toBe("complete");
  expect(await stateAfter(1)).toBe("sent");
});

it("leaves it alone while it is reviewed, and sends the others", async () => {
  const other = await storeInterview(rig);
  const letGo = rig.autoSend.hold(interview.id);
  expect([await stateAfter(10 * MINUTE), await rig.stateOf(other)]).toEqual(["complete", "sent"]);
  letGo();
  expect(await stateAfter(1)).toBe("sent");
});

it("takes one out of a long queue when its review opens, and sends it afterwards", async () => {
  for (let count = 0; count < 10; count++) interview = await storeInterview(rig);
  rig.reply.mockImplementation(() => after(1000));
  await pass(2 * MINUTE);
  const letGo = rig.autoSend.hold(interview.id);
  expect(await stateAfter(MINUTE)).toBe("complete");
  letGo();
  expect(await stateAfter(MINUTE)).toBe("sent");
});

it("waits for a connection", async () => {
  rig.device.setOnline(false);
  expect(await stateAfter(10 * MINUTE)).toBe("complete");
  rig.device.setOnline(true);
  expect(await stateAfter(1000)).toBe("sent");
});

it("does nothing while the setting is off", async () => {
  rig.autoSend.setEnabled(false);
  expect(await stateAfter(10 * MINUTE)).toBe("complete");
});

it("does not wait a year when the clock is set back by one", async () => {
  jest.setSystemTime(Date.now() - 365 * 24 * 60 * MINUTE);
  expect(await stateAfter(2 * MINUTE)).toBe("sent");
});

it("retries a connection failure with growing waits, and soon after reconnecting", async () => {
  const tries = [];
  rig.reply.mockImplementation(async () => {
    tries.push(Date.now());
    throw new Failure("connection");
  });
  expect(await stateAfter(9 * MINUTE)).toBe("error");
  const waits = tries.slice(1).map((time, index) => (time - tries[index]) / 1000);
  expect(waits).toEqual([5, 10, 20, 40, 80, 120, 120]);

  rig.reply.mockResolvedValue();
  rig.device.setOnline(false);
  rig.device.setOnline(true);
  expect(await stateAfter(1000)).toBe("sent");
});

it("leaves a refusal to Send data or Retry", async () => {
  rig.reply.mockRejectedValueOnce(new Failure("refused"));
  expect(await stateAfter(60 * MINUTE)).toBe("error");
  expect(rig.reply).toHaveBeenCalledTimes(1);
});
