import { fakeMediaStore } from "@/dev/fake-media-store";
import { nodeDevice } from "@/dev/stand-ins/node-device";
import { DEADLINE_MS, withDeadline } from "@/lib/api/deadline";
import { accountScope } from "@/lib/db/account-scope";
import { createInterviewRepository } from "@/lib/db/interview.repository";

import { createAutoSendService } from "../auto-send.service";
import { createSendInterview } from "../send-interview";
import { createSendService } from "../send.service";
import { createStorageService } from "../storage.service";

export const silence = () => new Promise(() => {});
export const after = (ms) => new Promise((resolve) => setTimeout(resolve, ms));
export const pass = (ms) => jest.advanceTimersByTimeAsync(ms);

/** The sending services on Jest's clock, with the fake media store and a scripted database. */
export function offlineRig() {
  const rig = {};

  beforeEach(async () => {
    jest.useFakeTimers();
    const clock = { now: () => Date.now(), monotonic: () => performance.now() };
    const device = { ...nodeDevice(), clock };
    const scope = accountScope(device, "anna");
    const interviews = createInterviewRepository(scope, device);
    const mediaStore = fakeMediaStore(device.files);
    const reply = jest.fn(async () => {});
    const afterSending = jest.fn(async () => {});
    const sendInterview = createSendInterview({
      interviews,
      mediaStore,
      device,
      sender: { interviewerId: "anna", deviceId: "tablet" },
      beforeSent: async () => {},
      api: {
        writeInterview: (document, { signal, onReply }) =>
          withDeadline(({ keepAlive }) => reply(document, () => (keepAlive(), onReply())), {
            signal,
          }),
        writeMediaRecord: async () => {},
      },
    });
    const sending = createSendService({
      interviews,
      sendInterview,
      afterSending,
      deadlineMs: DEADLINE_MS,
    });
    await interviews.load();
    Object.assign(rig, {
      device,
      interviews,
      mediaStore,
      reply,
      afterSending,
      sending,
      autoSend: createAutoSendService({ interviews, sending, device }),
      storage: createStorageService({ scope, interviews, sending, afterDeleting: async () => {} }),
      stateOf: async ({ id }) => (await interviews.get(id))?.state,
    });
  });

  afterEach(() => {
    rig.autoSend.close();
    rig.mediaStore.dispose();
    rig.device.dispose();
    jest.useRealTimers();
  });

  return rig;
}
