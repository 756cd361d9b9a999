import { toFailure } from "@/lib/api/failure";
import type { InterviewsApi } from "@/lib/api/interviews.api";
import type { MediaStore } from "@/lib/api/media-store.types";
import type { InterviewRepository } from "@/lib/db/interview.repository";
import type { Interview, InterviewSummary, MediaFile, SendCause } from "@/lib/db/interview.types";
import { summarise } from "@/lib/db/interviews/interview-summary";
import type { DeviceCore } from "@/lib/device/device.types";

import { interviewDocument, mediaDocument, type Sender } from "./outgoing-documents";
import { causeOf, isRetryable } from "./send-cause";

interface Dependencies {
  readonly interviews: InterviewRepository;
  readonly api: InterviewsApi;
  readonly mediaStore: MediaStore;
  readonly device: Pick<DeviceCore, "clock" | "files" | "connectivity">;
  readonly sender: Sender;
  beforeSent(interview: InterviewSummary): Promise<void>;
}

export interface SendAttempt {
  readonly signal: AbortSignal;
  /** Whether the signal was aborted to delete the interview or to sign out, which is no failure. */
  isWithdrawn(): boolean;
  /** Called on any reply from the server, even a refusal. */
  onReply(): void;
  onFileProgress(mediaId: string, storedBytes: number): void;
}

/** Resolves with the interview if it is now sent. */
export type SendInterview = (id: string, attempt: SendAttempt) => Promise<InterviewSummary | null>;

const failedWith = (cause: SendCause) => ({ state: "error", cause, lastError: cause }) as const;

const lacksAFile = ({ content, media }: Interview) =>
  content.mediaIds.some((mediaId) => !media.some(({ id }) => id === mediaId));

const withNothingConfirmed = ({ media }: Interview): Partial<Interview> => ({
  delivery: "unconfirmed",
  media: media.map(({ cause: _, ...file }) => ({ ...file, remoteUrl: null, uploaded: false })),
});

/** Answers first, then each file and its record. Every confirmed part is stored before the next. */
export function createSendInterview(dependencies: Dependencies): SendInterview {
  const { interviews, api, mediaStore, device, sender, beforeSent } = dependencies;

  return async (id, { signal, isWithdrawn, onReply, onFileProgress }) => {
    const amend = (change: Partial<Interview>) => interviews.amend(id, () => change);
    const amendFile = (mediaId: string, change: Partial<MediaFile>) =>
      interviews.amend(id, ({ media }) => ({
        media: media.map((file) => (file.id === mediaId ? { ...file, ...change } : file)),
      }));

    async function fail(cause: SendCause, change?: Partial<Interview>) {
      if (!isWithdrawn()) await amend({ ...change, ...failedWith(cause) });
      return null;
    }

    async function sendAnswers(): Promise<Interview | null> {
      const delivery = interviews.summary(id)?.delivery ?? "unsent";
      if (delivery === "confirmed") return amend({});
      const interview = await amend({ delivery: "unconfirmed" });
      const onlineStates = new Set<boolean>();
      const stopWatching = device.connectivity.watch((online) => onlineStates.add(online));
      try {
        const outgoing = interviewDocument(interview, sender, device.clock.now());
        await api.writeInterview(outgoing, { signal, onReply, isRepeat: delivery !== "unsent" });
      } catch (error) {
        const failure = toFailure(error);
        const cause = causeOf(failure, "answers");
        const turnedDown = failure.kind === "refused" || failure.kind === "lapsed";
        const neverLeft = cause === "offline" && onlineStates.has(false) && !onlineStates.has(true);
        if (turnedDown) onReply();
        return fail(cause, turnedDown || neverLeft ? { delivery } : {});
      } finally {
        stopWatching();
      }
      onReply();
      return amend({ delivery: "confirmed" });
    }

    async function storeBytes(file: MediaFile): Promise<string> {
      const { remoteUrl } = await mediaStore.upload(id, file.id, file.localPath, {
        signal,
        onProgress(storedBytes) {
          onReply();
          onFileProgress(file.id, storedBytes);
        },
      });
      await amendFile(file.id, { remoteUrl });
      return remoteUrl;
    }

    async function sendFile(projectId: string, file: MediaFile): Promise<SendCause | null> {
      onFileProgress(file.id, file.remoteUrl ? file.sizeBytes : 0);
      try {
        const remoteUrl = file.remoteUrl ?? (await storeBytes(file));
        await api.writeMediaRecord(projectId, mediaDocument(file, remoteUrl, sender), { signal });
      } catch (error) {
        const failure = toFailure(error);
        if (failure.kind === "refused") onReply();
        const missing = failure.kind === "device" && !(await device.files.size(file.localPath));
        const cause = missing ? "file-missing" : causeOf(failure, "file");
        if (!isWithdrawn()) await amendFile(file.id, { cause });
        return cause;
      }
      onReply();
      await amendFile(file.id, { uploaded: true });
      return null;
    }

    async function sendFiles(interview: Interview): Promise<SendCause[]> {
      const causes: SendCause[] = lacksAFile(interview) ? ["file-missing"] : [];
      for (const file of interview.media.filter(({ uploaded }) => !uploaded)) {
        const cause = signal.aborted ? "timeout" : await sendFile(interview.projectId, file);
        if (cause) causes.push(cause);
      }
      return causes;
    }

    const interview = signal.aborted ? await fail("timeout") : await sendAnswers();
    if (!interview) return null;
    let causes = await sendFiles(interview);

    // Deleting a project deletes the answers that have arrived, and no file is taken without them.
    const hasAnswers = () => api.hasInterview(interview, { signal }).catch(() => true);
    if (causes.includes("file-refused") && !(await hasAnswers())) {
      await interviews.amend(id, withNothingConfirmed);
      const again = await sendAnswers();
      if (!again) return null;
      causes = await sendFiles(again);
    }
    // If any file can still get through, the interview gets a cause that is retried automatically.
    const cause = causes.find(isRetryable) ?? causes[0];
    if (cause) return fail(cause);

    // The quota figures are fetched again after the run, so failing to note this one loses nothing.
    await beforeSent(summarise(interview)).catch(() => undefined);
    return summarise(await amend({ state: "sent", sentAt: device.clock.now() }));
  };
}
