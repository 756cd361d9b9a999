import { accountScope } from "@/lib/db/account-scope";

import { onePerPage, tabletWith, yesNo } from "../../interview/__tests__/tablet";
import { createLockService } from "../lock.service";

const HANDOVER = { kind: "handover", projectId: "survey", interviewId: "i1" };

async function lockedTablet() {
  const tablet = tabletWith({ pages: onePerPage(yesNo("Q1")) });
  async function restart(userId = "user") {
    const lock = createLockService(accountScope(tablet.device, userId), tablet.device);
    await new Promise(setImmediate);
    await lock.load();
    return lock;
  }
  const lock = await restart();
  await lock.setPin("0815");
  await lock.engage(HANDOVER);
  return { ...tablet, lock, restart };
}

test("the lock and the PIN outlast a restart, and belong to one account", async () => {
  const { restart } = await lockedTablet();
  const lock = await restart();
  expect(lock.state.get()).toEqual({ lock: HANDOVER, hasPin: true });
  expect((await restart("colleague")).state.get()).toEqual({ lock: null, hasPin: false });
  expect(["815", "0816", "0815"].map(lock.checkPin)).toEqual([false, false, true]);
  await lock.release();
  expect((await restart()).state.get()).toEqual({ lock: null, hasPin: true });
});

test("wrong PINs bring a wait that doubles, and that neither a restart nor a new date ends", async () => {
  const { lock, restart, time, device } = await lockedTablet();
  for (const pin of ["1111", "2222", "3333", "4444", "5555"]) lock.checkPin(pin);
  device.clock.now = () => time.now + 86_400_000;
  expect(lock.waitSec()).toBe(30);
  const restarted = await restart();
  expect([restarted.waitSec(), restarted.checkPin("0815")]).toEqual([30, false]);
  time.now += 30_000;
  restarted.checkPin("6666");
  expect(restarted.waitSec()).toBe(60);
  time.now += 60_000;
  expect(restarted.checkPin("0815")).toBe(true);
});

test("a full disk lets the interviewer back in, but refuses a lock that a restart would undo", async () => {
  const { lock, disk } = await lockedTablet();
  disk.full = true;
  await lock.release();
  await expect(lock.engage(HANDOVER)).rejects.toThrow("full");
  expect(lock.state.get().lock).toBeNull();
});
