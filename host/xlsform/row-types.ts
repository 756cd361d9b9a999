import { QUESTION_TYPE_NAMES, type QuestionTypeName } from "@/lib/engine";
import { questionType } from "@/lib/engine/question-types";

import { headerKey } from "../sheets/cells";
import type { Kind } from "./xpath/values";

export interface RowType {
  readonly role:
    "question" | "note" | "calculation" | "metadata" | "unsupported" | "group" | "repeat" | "end";
  /** What its value is in an expression. */
  readonly kind: Kind;
  readonly isWhole?: boolean;
  readonly type?: QuestionTypeName;
  /** Where its choices are, unless on the choices sheet. */
  readonly choicesIn?: "file" | "external_choices" | "none";
  /** How it differs from ODK, or why it is left out. */
  readonly remark?: string;
}

/** A `type` cell, such as `select_one brands or_other`. */
export interface WrittenType extends RowType {
  readonly name: string;
  /** The list of its options, and for a grid that of its columns. */
  readonly lists: readonly string[];
  readonly orOther: boolean;
}

const asks = (type: QuestionTypeName, kind: Kind, more?: Partial<RowType>): RowType => ({
  role: "question",
  type,
  kind,
  ...more,
});
const stored = (kind: Kind, remark?: string): RowType => ({ role: "metadata", kind, remark });
const unsupported = (remark: string): RowType => ({ role: "unsupported", kind: "opaque", remark });

/** Each type with its other names, separated by commas. */
const ODK_TYPES: Record<string, RowType> = {
  "text, string": asks("open", "text"),
  phone: asks("open", "text", { remark: "it takes a phone number of 6 to 15 digits" }),
  "integer, int": asks("numeric", "number", { isWhole: true }),
  decimal: asks("numeric", "number"),
  range: asks("slidebar", "number"),
  "select_one, select1, select one from": asks("single", "text"),
  select_one_external: asks("single", "text", { choicesIn: "external_choices" }),
  "select_multiple, select all that apply, select all that apply from": asks("multi", "codes"),
  select_one_from_file: asks("single", "text", { choicesIn: "file" }),
  select_multiple_from_file: asks("multi", "codes", { choicesIn: "file" }),
  rank: asks("ranking", "codes"),
  "acknowledge, trigger": asks("single", "text", { choicesIn: "none" }),
  date: asks("date", "day"),
  time: asks("time", "time"),
  dateTime: asks("date", "moment", { remark: "it is asked as a date and a time" }),
  "geopoint, gps": asks("location", "opaque"),
  "image, photo": asks("snapshot", "opaque"),
  audio: asks("audio_record", "opaque"),
  barcode: asks("barcode", "text"),
  note: { role: "note", kind: "text" },
  "calculate, hidden": { role: "calculation", kind: "text" },
  begin_group: { role: "group", kind: "opaque" },
  begin_repeat: { role: "repeat", kind: "opaque" },
  "end_group, end_repeat": { role: "end", kind: "opaque" },

  today: stored("day"),
  start: stored("moment"),
  username: stored("text"),
  "end, deviceid, imei, uri:deviceid, start-geopoint, csv-external": stored("opaque"),
  "audit, text audit": stored("opaque", "the time on each page is always stored instead"),
  "phonenumber, simserial, subscriberid, simid, email, caseid, comments":
    unsupported("it is not collected"),
  "background-audio, audio audit": unsupported(
    "an audit recording needs consent; set audioAudit.consent on the settings sheet",
  ),
  "video, file, geotrace, geoshape, osm, background-geopoint, xml-external": unsupported(
    "no question type does this",
  ),
};

function ownType(type: QuestionTypeName): RowType {
  const { kind } = questionType(type);
  const isShared = kind === "codes" || kind === "number" || kind === "text" || kind === "day";
  return asks(type, kind === "code" ? "text" : isShared ? kind : "opaque");
}

const TYPES = new Map<string, RowType & { readonly name: string }>([
  ...QUESTION_TYPE_NAMES.map((name) => [headerKey(name), { ...ownType(name), name }] as const),
  ...Object.entries(ODK_TYPES).flatMap(([written, type]) => {
    const [name = "", ...others] = written.split(", ");
    return [name, ...others].map((alias) => [headerKey(alias), { ...type, name }] as const);
  }),
]);

/** The names that a new form should use. */
export const TYPE_NAMES = [
  ...new Set(
    [...TYPES.values()].filter(({ role }) => role !== "unsupported").map(({ name }) => name),
  ),
  "end_repeat",
];

const OR_OTHER = /\s+or[\s_](specify\s+)?other$/i;

export function readType(cell: string): WrittenType | undefined {
  // Without its space, the old type "phone number" would be taken for the metadata "phonenumber".
  const words = cell
    .replace(OR_OTHER, "")
    .replace(/^phone\s+number$/i, "phone")
    .split(/\s+/);
  for (let length = words.length; length > 0; length--) {
    const type = TYPES.get(headerKey(words.slice(0, length).join("")));
    const lists = words.slice(length);
    const otherFile =
      /\.(xml|geojson)$/i.test(lists[0] ?? "") && unsupported("its list must be a CSV file");
    if (type) return { ...type, ...otherFile, lists, orOther: OR_OTHER.test(cell) };
  }
  return undefined;
}
