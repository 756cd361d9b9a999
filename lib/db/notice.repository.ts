import type { HostNotice } from "@/lib/protocol/host-notice";

import type { AccountScope } from "./account-scope";
import { recordKind, storedRecord } from "./record";

/** It is kept apart from its interview, so that it outlasts "Delete sent local data". */
export interface Rejection extends Omit<HostNotice, "decision"> {
  /** Null also if the interview was not on this device when the rejection arrived. */
  readonly label: string | null;
  /** The interview's assignment, whose erasure removes `label`. */
  readonly assignmentId?: string;
}

export interface KnownNotices {
  /** The server's time up to which notices have been applied. */
  readonly until: number;
  /** Newest first. */
  readonly rejections: readonly Rejection[];
}

const NOTICES_RECORD = recordKind<KnownNotices>();

export const createNoticeRepository = ({ store, key }: AccountScope) =>
  storedRecord(NOTICES_RECORD, store, key("notices"));

const ERASED_ASSIGNMENTS_RECORD = recordKind<readonly string[]>();

/** Each entry is `PROJECT/ASSIGNMENT`, the latest last. */
export const createErasedAssignmentRepository = ({ store, key }: AccountScope) =>
  storedRecord(ERASED_ASSIGNMENTS_RECORD, store, key("erased-assignments"));
