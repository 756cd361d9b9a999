import type { AccountBackend } from "@/lib/api/account-backend";
import { createFunctionMediaStore } from "@/lib/api/function-media-store";
import { createInterviewsApi } from "@/lib/api/interviews.api";
import type { MediaStore } from "@/lib/api/media-store.types";
import { createUplink } from "@/lib/api/uplink";
import type { AccountScope } from "@/lib/db/account-scope";
import { readDeviceId } from "@/lib/db/device-id.repository";
import type { InterviewRepository } from "@/lib/db/interview.repository";
import type { InterviewSummary } from "@/lib/db/interview.types";
import { createSettingsRepository, type Settings } from "@/lib/db/settings.repository";
import type { DeviceCore } from "@/lib/device/device.types";
import type { Role } from "@/lib/protocol/login";
import { createSignal } from "@/utils/signal";

import { createAutoSendService } from "./auto-send.service";
import { createOutboxService } from "./outbox.service";
import { endsWithContact } from "./send-cause";
import { createSendInterview } from "./send-interview";
import { createSendService } from "./send.service";
import { createStorageService } from "./storage.service";

interface SyncDependencies {
  readonly device: DeviceCore;
  readonly scope: AccountScope;
  readonly backend: AccountBackend;
  readonly role: Role;
  readonly interviews: InterviewRepository;
  /** Defaults to the store that posts to `uploadMedia`. */
  readonly mediaStore?: MediaStore;
  isErased(projectId: string, assignmentId: string): boolean;
  /** The server has this interview's answers, and the device is about to stop listing it as unsent. */
  beforeSent(interview: InterviewSummary): Promise<void>;
  afterSending(projectIds: string[]): Promise<unknown>;
  afterDeleting(deleted?: InterviewSummary): Promise<unknown>;
}

/** The services that send and delete one account's interviews. Opening them needs no network. */
export async function openSync(dependencies: SyncDependencies) {
  const { device, scope, backend, interviews } = dependencies;
  const settingsRepository = createSettingsRepository(scope);
  const [deviceId, storedSettings] = await Promise.all([
    readDeviceId(device),
    settingsRepository.read(),
    interviews.load(),
  ]);

  const uplink = createUplink(backend, device.clock);
  const mediaStore =
    dependencies.mediaStore ?? createFunctionMediaStore(backend, uplink, device.files);
  const api = createInterviewsApi(backend, uplink, dependencies.role);
  const sender = { interviewerId: backend.userId, deviceId };
  const sendInterview = createSendInterview({ ...dependencies, mediaStore, api, sender });
  const outbox = createOutboxService({ ...dependencies, api, sender });
  const { deadlineMs } = backend;
  const sending = createSendService({ ...dependencies, sendInterview, outbox, deadlineMs });
  const storage = createStorageService({ ...dependencies, sending, outbox });
  await outbox.load();
  await storage.finishDeletions();

  const autoSend = createAutoSendService({ interviews, sending, outbox, device });
  const settings = createSignal(storedSettings);
  autoSend.setEnabled(storedSettings.autoSend);

  return {
    deviceId,
    settings,
    mediaStore,
    sending,
    outbox,
    storage,
    autoSend,

    /** Clears the failures that are disproved by a sign-in, or by an update that listed these projects. */
    afterContact: (assignedIds: readonly string[] = []) =>
      sending.clearFailures(
        ({ cause, projectId }) =>
          endsWithContact(cause) ||
          (cause === "answers-refused" && assignedIds.includes(projectId)),
      ),

    async changeSettings(change: Partial<Settings>) {
      const next = { ...settings.get(), ...change };
      await settingsRepository.save(next);
      settings.set(next);
      autoSend.setEnabled(next.autoSend);
    },

    async close() {
      autoSend.close();
      await Promise.all([sending.close(), outbox.close()]);
    },
  };
}
