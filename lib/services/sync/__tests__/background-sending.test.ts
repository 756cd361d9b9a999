import { Failure } from "@/lib/api/failure";
import { storeInterview } from "@/lib/db/__tests__/interview-fixtures";

import { sendInBackground } from "../background-sending";
import { offlineRig, pass } from "./offline-rig";

const rig = offlineRig();
let system, interview;

beforeEach(async () => {
  system = { scheduled: false };
  const background = {
    watch: (listener) => (system.tell = listener),
    defineTask: (work) => (system.runTask = work),
    setScheduled: async (wanted) => (system.scheduled = wanted),
  };
  sendInBackground(background, async () => ({ sync: rig }));
  rig.autoSend.setEnabled(true);
  interview = await storeInterview(rig);
});

/** No time passes, because Android runs no timers in the background. */
async function leaveApp() {
  system.tell(true);
  await pass(0);
}

it("sends at once when the app is left, also from the interview's last screen", async () => {
  rig.sending.setInterviewing(true);
  await leaveApp();
  expect([await rig.stateOf(interview), system.scheduled]).toEqual(["sent", false]);
});

it("asks for the background task while something waits, and sends from it", async () => {
  rig.reply.mockRejectedValueOnce(new Failure("connection"));
  await leaveApp();
  expect([await rig.stateOf(interview), system.scheduled]).toEqual(["error", true]);
  await system.runTask();
  expect([await rig.stateOf(interview), system.scheduled]).toEqual(["sent", false]);
});

it("sends nothing when automatic sending is off, or the interview is about to be deleted", async () => {
  const letGo = rig.autoSend.hold(interview.id);
  await leaveApp();
  rig.autoSend.setEnabled(false);
  letGo();
  await leaveApp();
  await system.runTask();
  expect([await rig.stateOf(interview), system.scheduled]).toEqual(["complete", false]);
});
