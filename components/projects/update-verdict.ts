import type { Tone } from "@/constants/palette.types";
import { describeChanges, updateWording as wording } from "@/constants/wording/update";
import { updateStopWording } from "@/constants/wording/update-stops";
import type { UpdateState } from "@/lib/services/update/update.types";

interface UpdateVerdict {
  readonly tone: Tone;
  readonly title: string;
  readonly message: string;
  readonly worthRetrying: boolean;
}

/** How an update that has ended went, in one notice. */
export function updateVerdict({ stop, projects }: UpdateState): UpdateVerdict {
  if (stop) {
    const tone = stop === "cancelled" ? "neutral" : "danger";
    return { ...updateStopWording[stop], tone, worthRetrying: true };
  }
  if (projects.length === 0) {
    return { tone: "info", title: wording.none, message: wording.noneHint, worthRetrying: false };
  }
  const message = describeChanges(projects) || wording.upToDate;
  const problems = projects.flatMap(({ outcome }) => outcome?.problem ?? []);
  const worthRetrying = problems.some(({ kind }) => kind !== "needs-newer-app");
  return problems.length > 0
    ? { tone: "warning", title: wording.someFailed, message, worthRetrying }
    : { tone: "success", title: wording.ready, message, worthRetrying };
}
