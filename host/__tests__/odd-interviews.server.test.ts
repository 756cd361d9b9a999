import fc from "fast-check";
import { Bytes, doc, GeoPoint, serverTimestamp, setDoc, Timestamp } from "firebase/firestore/lite";
import { readFileSync } from "node:fs";
import path from "node:path";
import pMap from "p-map";

import { randomInterview } from "@/dev/made-up-interviews";
import { createAgency } from "@/e2e/support/agency";
import { LATER_FIELDS } from "@/functions/src/__tests__/later-fields";
import { contentHash } from "@/lib/engine";
import { paths } from "@/lib/protocol/paths";
import { openTablet } from "@/lib/services/__tests__/tablet";

import { EXPORT_FORMATS } from "../export/export-format";
import { requireValid } from "../questionnaire/require-valid";
import { tool } from "./published-project";
import { folderWith, readCsv } from "./support";

const isPlain = (value) => Array.isArray(value) || value?.constructor === Object;

/** Replaces the part that `turns` leads to. It goes on downwards while it can. */
function withPart(whole, [turn, ...turns], part) {
  const keys = isPlain(whole) ? Object.keys(whole) : [];
  if (turn === undefined) return part;
  if (keys.length === 0) return Array.isArray(whole) ? [part] : part;
  const key = keys[turn % keys.length];
  const changed = { [key]: withPart(whole[key], turns, part) };
  return Object.assign(Array.isArray(whole) ? [...whole] : { ...whole }, changed);
}

const oddValues = (db) =>
  fc.oneof(
    fc.constantFrom(
      { toDate: 1 },
      { toString: 1 },
      [{ toString: 1 }, 1],
      { toJSON: 1 },
      { steps: "x" },
      {},
      [],
    ),
    fc.constantFrom(
      "",
      "a\nb",
      "../x",
      "constructor",
      "=1+1",
      "\u0000\u001b[2J",
      "é".repeat(40_000),
    ),
    fc.constantFrom(null, true, NaN, Infinity, -1e300, 2 ** 53, -0.5),
    fc.constantFrom(new GeoPoint(1, 2), Bytes.fromBase64String("AA=="), doc(db, "a/b")),
    fc.constantFrom(new Timestamp(-62_135_596_800, 0), new Timestamp(253_402_300_799, 0)),
  );

test("whatever the rules accept is exported or set aside by name, and stops nothing", async () => {
  const [agency, tablet] = await Promise.all([createAgency(), openTablet()]);
  const published = await agency.publishSample("brand-tracker");
  await tablet.signIn(await agency.hire());
  const { db, userId } = tablet.account().backend;
  const hash = contentHash((await agency.projectDocument(published).get()).data());
  const project = requireValid(published);
  const sound = (seed) => ({
    ...randomInterview(project, seed),
    ...LATER_FIELDS,
    interviewerId: userId,
    contentHash: hash,
  });

  // The rules cannot look inside lists and maps, so most changes go there.
  const field = fc.oneof(
    fc.constantFrom(...Object.keys(sound(0))),
    fc.constantFrom(
      "variables",
      "pageTimes",
      "mediaIds",
      "cells",
      "flags",
      ...Object.keys(LATER_FIELDS),
    ),
    { arbitrary: fc.constant("answers"), weight: 2 },
  );
  const change = fc.tuple(
    field,
    fc.array(fc.nat(50), { minLength: 1, maxLength: 4 }),
    oddValues(db),
  );
  const odd = fc.sample(change, { seed: 25, numRuns: 150 }).map(([name, turns, value], seed) => {
    const interview = sound(seed + 1);
    return { ...interview, [name]: withPart(interview[name], turns, value), id: `odd\n${seed}` };
  });
  const [answer] = sound(0).answers;
  odd.push({ ...sound(0), id: "no-date", answers: [{ ...answer, answeredAt: { toDate: 1 } }] });

  const send = async (interview) => {
    const place = doc(db, paths.interview(project.id, interview.id));
    await setDoc(place, { ...interview, receivedAt: serverTimestamp() });
    return interview.id;
  };
  const sent = await pMap([sound(0), ...odd], (it) => send(it).catch(() => []), {
    concurrency: 10,
  });
  await tablet.close();
  // The rules of the first release accepted this one.
  const earlier = { ...sound(0), id: "earlier", mediaIds: ["a\nb"] };
  await agency.host.db.doc(paths.interview(project.id, earlier.id)).set(earlier);
  const accepted = [...sent.flat(), earlier.id];
  expect(accepted.length).toBeGreaterThan(80);

  const out = folderWith();
  for (const format of [...EXPORT_FORMATS].reverse())
    expect((await tool(["export", project.id, "-o", out, "-f", format])).error).toBeUndefined();
  const inTable = readCsv(out, "interviews.csv").map((row) => row.interview_id);
  const lines = readFileSync(path.join(out, "set_aside.jsonl"), "utf8").trim().split("\n");
  const setAside = lines.map((line) => JSON.parse(line).id);

  expect(new Set([...inTable, ...setAside])).toEqual(new Set(accepted));
  expect(setAside).toEqual(expect.arrayContaining(["no-date", "earlier"]));
  expect(setAside).not.toContain(sound(0).id);
  const status = await tool(["status", project.id, "--all"]);
  expect(status).toMatchObject({ error: undefined, out: expect.stringContaining("no-date") });
  expect(status.out).not.toContain("\u001b");
}, 120_000);
