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
  return projects.some(({ outcome }) => outcome?.problem)
    ? { tone: "warning", title: wording.someFailed, message, worthRetrying: true }
    : { tone: "success", title: wording.ready, message, worthRetrying: false };
}
