import type { ColumnView, OptionView } from "@/lib/engine";

export const rowName = ({ label, oppositeLabel }: OptionView) =>
  oppositeLabel ? `${label} – ${oppositeLabel}` : label;

export const columnName = ({ label, unit }: ColumnView) => (unit ? `${label} (${unit})` : label);
