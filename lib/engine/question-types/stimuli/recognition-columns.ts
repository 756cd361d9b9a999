import type { ExportColumn } from "../question-type.types";
import { YES_NO_LABELS } from "../toolkit";

export const recognitionColumns = <
  Value extends { recognized: boolean },
>(): ExportColumn<Value>[] => [
  {
    name: "recognized",
    label: "Recognised",
    kind: "number",
    valueLabels: YES_NO_LABELS,
    read: (value) => Number(value.recognized),
  },
  {
    name: "timingMs",
    label: "Time to recognition in ms",
    kind: "number",
    applies: (value) => value.recognized,
    read: (_, details) => details.timingMs ?? null,
  },
];
