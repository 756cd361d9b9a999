import { formatDuration, formatList, formatMoment } from "@/constants/wording/formats";
import { lockWording } from "@/constants/wording/lock";
import { reviewWording as wording } from "@/constants/wording/review";
import type { VariableValue } from "@/lib/engine";
import { firstLanguage, translate } from "@/lib/engine/text/languages";
import type { OpenedReview } from "@/lib/services/interview/runner.types";
import { LEFT_UNATTENDED } from "@/lib/services/lock/stand.service";
import { formatNumber } from "@/utils/app-language";
import { languageName } from "@/utils/language-name";

export interface Fact {
  readonly name: string;
  readonly value: string;
  /** The value is a sentence, so it needs a line of its own. */
  readonly long?: boolean;
}

function describeEndReason(reason: string): string {
  if (reason === "no_consent") return wording.noConsent;
  return reason === LEFT_UNATTENDED ? lockWording.leftUnattended : reason;
}

export function headerFacts({ interview, project }: OpenedReview, now: number): Fact[] {
  const { outcome, endReason, cells, note, language, durationMs } = interview.content;
  const cellName = (id: string) => project.quotas?.find((cell) => cell.id === id)?.label ?? id;
  const reason = outcome === "quota_full" ? cellName(endReason ?? "") : (endReason ?? "");
  return [
    { name: wording.started, value: formatMoment(interview.startedAt, now) },
    { name: wording.duration, value: formatDuration(durationMs) },
    { name: wording.version, value: String(interview.projectVersion) },
    { name: wording.language, value: project.languages ? languageName(language) : "" },
    { name: wording.quotaCells, value: cells.map(cellName).join("\n"), long: true },
    {
      name: wording.endReason,
      value: describeEndReason(reason),
      long: true,
    },
    { name: wording.note, value: note ?? "", long: true },
  ].filter(({ value }) => value !== "");
}

function inWords(value: VariableValue): string {
  if (value === null) return "–";
  if (typeof value === "boolean") return value ? wording.yes : wording.no;
  if (typeof value === "number") return formatNumber(value);
  return typeof value === "string" ? value : formatList(value.map(inWords));
}

export function variableFacts({ interview, project }: OpenedReview): Fact[] {
  const language = firstLanguage(project);
  return Object.entries(interview.content.variables).map(([id, value]) => {
    const split = project.splits?.find((one) => one.id === id);
    const group = split?.groups.find(({ code }) => code === value)?.label;
    return {
      name: (split ?? project.variables?.find((one) => one.id === id))?.label ?? id,
      value: group ? translate(group, language, language) : inWords(value),
    };
  });
}
