import fc from "fast-check";

import { killableDevice } from "@/dev/stand-ins/killable-device";
import { nodeDevice } from "@/dev/stand-ins/node-device";
import { accountScope } from "@/lib/db/account-scope";
import { NOTHING_HELD, withDeltas } from "@/lib/db/assignment.repository";
import { visitOutcomes } from "@/lib/engine/assignments/visit-outcomes";
import { distanceOverLimit } from "@/lib/protocol/assignment";
import { assignmentStatus } from "@/lib/protocol/assignment-state";

import { buildList } from "../assignment-list";
import { createAssignmentService } from "../assignment.service";
import { mapLink, phoneLink } from "../contact-links";
import { findAssignments, nearestFirst } from "../find-assignments";

const USUAL = visitOutcomes(undefined);
const place = (id, position, more = {}) => ({ id, label: id, fields: {}, position, ...more });
const idsOf = (rows) => rows.map(({ id }) => id);

/** "visit:refused interview:complete:rejected" stands for two events, in that order. */
const eventsOf = (text, assignmentId = "a") =>
  text
    .split(" ")
    .filter(Boolean)
    .map((word, at) => {
      const [kind, outcome, cancelled] = word.split(":");
      return { id: `${assignmentId}${at}`, assignmentId, at, kind, outcome, cancelled };
    });

test.each([
  ["", "open"],
  ["visit:nobody_there", "tried"],
  ["visit:nobody_there visit:not_found", "failed"],
  ["visit:refused visit:appointment", "tried"],
  ["interview:broken_off", "tried"],
  ["interview:no_consent", "failed"],
  ["interview:screened_out", "failed"],
  ["interview:complete visit:refused", "done"],
  ["interview:complete:deleted", "open"],
  ["visit:nobody_there interview:complete:deleted", "tried"],
  ["visit:refused interview:complete:rejected", "open"],
  ["interview:complete interview:complete:rejected", "done"],
])("after %j an assignment is %s", (events, state) => {
  expect(assignmentStatus(eventsOf(events).reverse(), USUAL).state).toBe(state);
});

test("the host's outcomes decide what is final, also for a refused consent", () => {
  const outcomes = [{ code: "refused", label: "Try again" }];
  for (const events of ["visit:refused", "interview:no_consent"])
    expect(assignmentStatus(eventsOf(events), outcomes).state).toBe("tried");
  const [dropped] = eventsOf("visit:demolished");
  expect(assignmentStatus([{ ...dropped, final: true }], outcomes).state).toBe("failed");
});

describe("the list", () => {
  const appointment = (id, appointmentAt) => ({
    ...eventsOf("visit:appointment", id)[0],
    appointmentAt,
  });
  const changed = [
    place("done", 1, { due: "2020-01-01", latitude: 0, longitude: 0 }),
    place("undated", 2, { label: "Café Müller", phone: "030 12-34", latitude: 0, longitude: 1 }),
    place("may", 3, { due: "2027-05-01", fields: { chain: "North" }, latitude: 0, longitude: 2 }),
    place("march", 4, { due: "2027-03-01" }),
    ...["later", "sooner", "paused"].map((id, index) => place(id, 5 + index)),
  ];
  const events = [
    ...eventsOf("interview:complete", "done"),
    appointment("later", 9),
    appointment("sooner", 8),
  ];
  const { rows, counts } = buildList(withDeltas(NOTHING_HELD, [{ changed, events }]), {
    unsent: [{ id: "i", state: "in_progress", outcome: null, assignment: { id: "paused" } }],
    ...{ unsentVisits: [], rejectedIds: new Set(), outcomes: USUAL },
  });

  test("begins with paused interviews, appointments and what is due", () => {
    expect(idsOf(rows)).toEqual(["paused", "sooner", "later", "march", "may", "undated", "done"]);
    expect(counts).toEqual({ open: 4, tried: 2, done: 1, failed: 0 });
  });

  test("by distance keeps finished ones last", () => {
    const ordered = idsOf(nearestFirst(rows, { latitude: 0, longitude: 0 }));
    expect([...ordered.slice(0, 2), ordered.at(-1)]).toEqual(["undated", "may", "done"]);
  });

  test.each([
    ["all", " muller CAFE", ["undated"]],
    ["all", "0301234", ["undated"]],
    ["open", "north", ["may"]],
    ["tried", "", ["sooner", "later"]],
  ])("is filtered to %s with %j", (filter, typed, ids) => {
    expect(idsOf(findAssignments(rows, filter, typed))).toEqual(ids);
  });
});

test("a fix counts as far only beyond its own inaccuracy", () => {
  const from = (accuracyM) => ({ latitude: 0, longitude: 0.01, accuracyM });
  expect(distanceOverLimit(from(20), { latitude: 0, longitude: 0 }, 200)).toBe(1113);
  expect(distanceOverLimit(from(1000), { latitude: 0, longitude: 0 }, 200)).toBeNull();
});

test("the sheet's texts stay text in a link", () => {
  expect(mapLink({ address: "A & B #1\nTown" }, "android")).toBe(
    "geo:0,0?q=A%20%26%20B%20%231%2C%20Town",
  );
  expect(mapLink({ address: "x", latitude: 1.5, longitude: -2 }, "ios")).toBe("maps:?q=1.5,-2");
  expect(mapLink({}, "ios")).toBeUndefined();
  const phones = [
    "+44 (0)20 7946-0000, ext. 12",
    "030/12 34",
    "(030) 1234 or 5678",
    "*#06#",
    "none",
  ];
  expect(phones.map((phone) => phoneLink({ phone }))).toEqual([
    ...["tel:+442079460000", "tel:0301234", "tel:0301234", "tel:06", undefined],
  ]);
});

test("a kill at any write leaves a list from which the next update reaches the server's", async () => {
  const change = fc.record({ id: fc.constantFrom("a", "b", "c", "d"), removed: fc.boolean() });
  const property = fc.asyncProperty(
    fc.array(change, { minLength: 1 }),
    fc.nat(25),
    async (changes, writes) => {
      async function fetchPage(cursor) {
        const at = Number(cursor);
        const { id, removed } = changes[at] ?? {};
        return {
          ...{ reset: false, events: [], cursor: String(at + 1), hasMore: at + 1 < changes.length },
          changed: id && !removed ? [place(id, at)] : [],
          removed: removed ? [id] : [],
        };
      }
      const expected = new Map();
      changes.forEach(({ id, removed }, at) =>
        removed ? expected.delete(id) : expected.set(id, place(id, at)),
      );

      const disk = nodeDevice();
      const open = (device) => createAssignmentService(accountScope(device, "user"));
      const life = killableDevice(disk, writes);
      await Promise.race([open(life.device).refresh("p", fetchPage), life.killed]);
      await open(disk).refresh("p", fetchPage);
      expect((await open(disk).load("p")).assignments).toEqual(expected);
      disk.dispose();
    },
  );
  await fc.assert(property, { seed: 23, numRuns: 60 });
});
