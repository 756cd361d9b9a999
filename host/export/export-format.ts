export const EXPORT_FORMATS = ["csv", "xlsx", "spss", "jsonl"] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];
