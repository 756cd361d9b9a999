import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import { isRecord } from "../records";

/** What a host may change during fieldwork without changing any interview. */
const FIELDWORK_KEYS = new Set([
  "$schema",
  "id",
  "licensee",
  "company",
  "restrictedCompany",
  "interviewers",
  "retired",
  "title",
  "description",
  "version",
  "status",
  "fieldStart",
  "fieldEnd",
  "quotaTarget",
  "interviewerTarget",
  "downloadedAt",
]);
const QUOTA_FIELDWORK_KEYS = new Set(["label", "target", "interviewerTarget"]);

const without = (keys: ReadonlySet<string>, record: object) =>
  Object.fromEntries(Object.entries(record).filter(([key]) => !keys.has(key)));

/** Firestore orders a map's keys in its own way, and each of its SDKs has its own timestamp. */
function canonical(_key: string, value: unknown): unknown {
  if (!isRecord(value)) return value ?? undefined;
  if ("seconds" in value && "nanoseconds" in value) return value.seconds;
  return Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)));
}

/** The part of a project document that matters to an interview. */
export function contentOf(document: object): Record<string, unknown> {
  const content = without(FIELDWORK_KEYS, document);
  if (Array.isArray(content.quotas)) {
    content.quotas = content.quotas.map((quota: unknown) =>
      isRecord(quota) ? without(QUOTA_FIELDWORK_KEYS, quota) : quota,
    );
  }
  return content;
}

/**
 * Names the exact questionnaire, as 64 hex digits. It takes the document as written, not as
 * checked, so that every release of the app and of the server gives it the same name.
 */
export function contentHash(document: object): string {
  return bytesToHex(sha256(utf8ToBytes(JSON.stringify(contentOf(document), canonical))));
}
