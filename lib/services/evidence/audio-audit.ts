import type { MediaFile, StoredAudit } from "@/lib/db/interview.types";
import type { DeviceCore } from "@/lib/device/device.types";
import { askIfNeeded } from "@/lib/device/permission";
import type { InterviewRun, PageView } from "@/lib/engine";
import { parseKey, pathText } from "@/lib/engine/round-path";
import type { AuditPage } from "@/lib/protocol/evidence";
import { createSignal, type Signal } from "@/utils/signal";

import type { RecordingFiles } from "../recording/recording-files";
import { HANDOVER_MS, soundFocus } from "../recording/sound-focus";
import { createAuditRecorder } from "./audit-recorder";

/** Why the interview is not in front of anybody. */
export type Absence = "paused" | "background";

/** What the screen knows. It is the same whether or not this interview is recorded. */
export type ConsentState = "none" | "given" | "withdrawing";

interface AudioAuditOptions {
  readonly device: Pick<DeviceCore, "microphone" | "clock">;
  readonly run: InterviewRun;
  readonly recordings: RecordingFiles;
  readonly stored: StoredAudit | undefined;
  readonly storedFiles: readonly MediaFile[];
  /** Shows and saves the interview as it is now. */
  save(): Promise<boolean>;
}

export type AudioAudit = ReturnType<typeof createAudioAudit>;

function auditPageOf({ id, key }: PageView): AuditPage {
  return key !== id ? { pageId: id, round: pathText(parseKey(key).path) } : { pageId: id };
}

function restoreAnswers(run: InterviewRun, earlier: PageView) {
  for (const { key, value, missing } of earlier.questions) {
    const current = run.page().questions.find((question) => question.key === key);
    if (current?.value !== value) run.answer(key, value);
    run.setMissing(key, missing);
  }
}

/** Decides when the audit records: never without consent, and never in the way of a question. */
export function createAudioAudit(options: AudioAuditOptions) {
  const { device, run, stored, save } = options;
  const recorder = createAuditRecorder(options);
  const consent = createSignal<ConsentState>(stored && !stored.withdrawn ? "given" : "none");
  const tellEngine = () => run.setAuditConsent(consent.get() !== "none");
  consent.subscribe(tellEngine);
  tellEngine();
  const drawn = Boolean(run.auditStatus()?.drawn);
  let withdrawn = stored?.withdrawn ?? false;
  /** After a withdrawal the old answer is no consent. Only a new answer is. */
  let answerCounts = !withdrawn;
  let everGiven = stored !== undefined;
  let permissionAsked = false;
  let absence: Absence | null = "paused";
  let before = { page: run.page(), consents: Boolean(run.auditStatus()?.consents) };
  /** The page before the answer that would withdraw the consent. */
  let consentingPage: PageView | null = null;
  let soundWasInUse = false;
  let handover: ReturnType<typeof setTimeout> | undefined;

  function withdraw() {
    withdrawn = true;
    answerCounts = false;
    consentingPage = null;
    consent.set("none");
    void recorder.erase(auditPageOf(run.page()));
  }

  function followConsent(consents: boolean, pastConsent: boolean) {
    const page = run.page();
    // Going back also makes the condition false, but only an answer changes the consent.
    const changedByAnswer = page.key === before.page.key && consents !== before.consents;
    if (changedByAnswer && consents) answerCounts = true;
    if (changedByAnswer && !consents && consent.get() === "given") {
      consentingPage = before.page;
      consent.set("withdrawing");
    }
    before = { page, consents };

    const isFinal = pastConsent || run.ending() !== null;
    if (isFinal && !consents && consent.get() !== "none") withdraw();
    if (pastConsent && consents && answerCounts && consent.get() === "none") {
      everGiven = true;
      withdrawn = false;
      consent.set("given");
    }
  }

  function update() {
    const status = run.auditStatus();
    if (!status) return;
    followConsent(status.consents, status.pastConsent);
    const mayRecord = consent.get() !== "none" && status.pastConsent && !run.ending();

    // Every consenting interview asks, so that the prompt does not tell which ones are recorded.
    if (mayRecord && !absence && !permissionAsked) {
      permissionAsked = true;
      void askIfNeeded(device.microphone.permission).then(recorder.retry);
    }

    const soundUse = soundFocus.use.get();
    if (soundWasInUse && !soundUse) {
      clearTimeout(handover);
      handover = setTimeout(endHandover, HANDOVER_MS);
    }
    soundWasInUse = soundUse !== null;

    const isWanted = mayRecord && drawn && status.coversPage;
    const obstacle = absence ?? soundUse;
    if (isWanted && !obstacle && !handover) recorder.record(auditPageOf(run.page()));
    else if (recorder.isOn()) void recorder.stop((isWanted && obstacle) || undefined);
  }

  function endHandover() {
    handover = undefined;
    update();
  }

  return {
    consent: consent as Signal<ConsentState>,
    askToWithdraw: () => consent.set("withdrawing"),
    confirmWithdrawal: withdraw,
    cancelWithdrawal() {
      if (consent.get() !== "withdrawing") return;
      consent.set("given");
      if (consentingPage) restoreAnswers(run, consentingPage);
      consentingPage = null;
      void save();
    },

    /** Call it after every change of the interview or of the sound focus. */
    update(newAbsence: Absence | null) {
      absence = newAbsence;
      update();
    },

    /** Resolves once the last file is kept. Call it only when nothing is to be recorded. */
    finish: () => recorder.stop(),

    read(): { audit: StoredAudit | undefined; files: readonly MediaFile[] } {
      const { track, files } = recorder.read();
      if (!everGiven) return { audit: undefined, files: [] };
      // Nothing of a withdrawn audit is listed, even while its files are still being deleted.
      return withdrawn
        ? { audit: { drawn, withdrawn, parts: [], gaps: track.gaps }, files: [] }
        : { audit: { drawn, withdrawn, ...track }, files };
    },
  };
}
