import { fakeMediaStore } from "@/dev/fake-media-store";
import { nodeDevice } from "@/dev/stand-ins/node-device";
import { DEADLINE_MS, withDeadline } from "@/lib/api/deadline";
import { accountScope } from "@/lib/db/account-scope";
import { createInterviewRepository } from "@/lib/db/interview.repository";

import { createAutoSendService } from "../auto-send.service";
import { createOutboxService } from "../outbox.service";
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
    const beforeSent = jest.fn(async () => {});
    const writeDocument = jest.fn(async () => {});
    const api = {
      writeInterview: (document, { signal, onReply }) =>
        withDeadline(({ keepAlive }) => reply(document, () => (keepAlive(), onReply())), {
          signal,
        }),
      hasInterview: async () => true,
      writeMediaRecord: async () => {},
      writeDocument,
    };
    const sender = { interviewerId: "anna", deviceId: "tablet" };
    const hooks = { beforeSent, afterSending, isErased: () => false };
    const parts = { device, scope, interviews, mediaStore, api, sender, ...hooks };
    const sendInterview = createSendInterview(parts);
    const outbox = createOutboxService(parts);
    const sending = createSendService({ ...parts, sendInterview, outbox, deadlineMs: DEADLINE_MS });
    await interviews.load();
    Object.assign(rig, {
      ...parts,
      reply,
      writeDocument,
      outbox,
      sending,
      autoSend: createAutoSendService({ ...parts, sending, outbox }),
      storage: createStorageService({ ...parts, sending, outbox, afterDeleting: async () => {} }),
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
