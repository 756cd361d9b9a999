export const EXPORT_FORMATS = ["csv", "xlsx", "sav", "spss", "jsonl"] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];
