import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { factsOf, host, newUser } from "@/functions/src/__tests__/support";
import { paths } from "@/lib/protocol/paths";
import { createChunkStore } from "@/server/chunk-store";
import { countQuotas } from "@/server/quota-counts";

import { readSheets } from "../sheets/__tests__/all-sheets";
import { newProject, tool } from "./published-project";
import { options, question } from "./questionnaires";
import { fileWith, folderWith, readCsv } from "./support";

const QUESTIONS = [
  question("NAME", "open", { personal: true, namesInterview: true }),
  question("AGE", "numeric", { params: { max: 99 } }),
  question("CAR", "single", { options: options("Yes", "No") }),
  question("MAKE", "open", { showIf: "CAR = 1" }),
  question("WHY", "open", { showIf: "CAR = 2" }),
  question("DOOR", "snapshot"),
];
const PEOPLE = { a1: "Zelda", a2: "Yara", b1: "Xenia" };

let project, interviewerId, out;

beforeAll(async () => ({ userId: interviewerId } = await newUser()));
beforeEach(async () => {
  [project, out] = [newProject(), folderWith()];
  await project.publish(QUESTIONS, {
    variables: [{ id: "DOUBLE", value: "AGE * 2" }],
    quotas: [{ id: "young", when: "AGE < 40", target: 3 }],
  });
  for (const [id, NAME] of Object.entries(PEOPLE)) {
    const mediaIds = [`${project.id}-${id}`];
    const answers = { NAME, AGE: 34, CAR: "1", MAKE: "Fiat", DOOR: mediaIds };
    const parts = { label: NAME, cells: ["young"], variables: { DOUBLE: 68 } };
    await project.receive({ id, interviewerId, answers, mediaIds, ...parts });
  }
});

const review = (command, ...args) => tool([command, project.id, ...args, "--reviewer", "Hana"]);
const read = async (place) => (await host.db.doc(place).get()).data();

async function counts() {
  const query = { projectId: project.id, interviewerId, ownCellIds: [], unconfirmedIds: [] };
  const { team } = await countQuotas(host.db, { ...query, cellIds: ["young"] });
  return [team.total, team.cells.young];
}

async function exported(...flags) {
  expect((await tool(["export", project.id, "--out", out, ...flags])).error).toBeUndefined();
  return readCsv(out, "interviews.csv");
}
const decisions = async (...flags) =>
  (await exported(...flags)).map((row) => `${row.interview_id} ${row.review_decision}`.trim());

test("a store number names its interview, and never one whose id starts with it", async () => {
  for (const [id, store] of [
    ["c1", "0230"],
    ["c2", "17"],
    ["17f", "18"],
  ]) {
    const assignment = { id: store, label: "Store", fields: {} };
    await project.receive({ id, interviewerId, answers: {}, assignment });
  }

  expect((await review("reject", "0230", "--reason", "x")).out).toBe("c1: rejected\n");
  expect((await review("reject", "17", "--reason", "x")).error).toContain('"17" fits several');
});

test("a rejection leaves the quotas and the data set, is logged, and can be undone", async () => {
  const sent = await read(paths.interview(project.id, "b1"));
  expect((await review("reject", "b", "a", "--reason", "x")).error).toContain('"a" fits several');
  expect((await review("reject", "b", "--reason", " ")).error).toContain("Give a reason");
  expect(await counts()).toEqual([3, 3]);

  expect((await review("reject", "b", "--reason", "Not at home")).out).toBe("b1: rejected\n");
  await review("accept", " zelda ");
  expect(await read(paths.interview(project.id, "b1"))).toEqual(sent);
  await host.db.doc(paths.interview(project.id, "b1")).set({ ...sent, sentAt: new Date() });
  expect(await counts()).toEqual([2, 2]);
  expect(await decisions()).toEqual(["a1 accepted", "a2"]);
  expect(await decisions("--rejected")).toEqual(["a1 accepted", "a2", "b1 rejected"]);
  const status = (await tool(["status", project.id])).out.replace(/ +/g, " ");
  expect(status).toContain("Not counted: 1 rejected\nReviewed: 1 accepted");
  expect(status).toContain("Anna 2 0 0 0 1 0 1:00 min");

  await review("undo", "b1", "--reason", "Reached at last");
  expect([await counts(), await decisions()]).toEqual([
    [3, 3],
    ["a1 accepted", "a2", "b1"],
  ]);
  expect(readCsv(out, "review_log.csv")).toMatchObject([
    { interview_id: "a1", action: "accept", reviewed_at: expect.stringMatching(/^20.*Z$/) },
    { action: "reject", reviewer: "Hana", reason: "Not at home", earlier_value: "" },
    { action: "undo", undoes_step: "1", earlier_value: "rejected", new_value: "" },
  ]);
});

test("a correction is checked, moves variables and cells, and asks before it changes the route", async () => {
  const correct = (...args) => review("correct", "a1", ...args, "--reason", "Typo");
  const sent = await read(paths.interview(project.id, "a1"));
  expect((await correct("AGE", "340")).error).toMatch(/^AGE: .*99/);
  expect((await correct("AGE", "43")).out).toBe("a1: AGE is now 43, and was 34\n");
  expect(await counts()).toEqual([3, 2]);

  expect(await correct("CAR", "no")).toMatchObject({
    err: expect.stringContaining("a1: Drops out: MAKE\na1: Now missing: WHY"),
    error: expect.stringContaining("--yes"),
  });
  await correct("CAR", "no", "--yes");
  await correct("NAME", "Zilda");
  expect((await exported("--personal"))[0]).toMatchObject({
    ...{ AGE: "43", DOUBLE: "86", quota_cells: "", CAR: "2", MAKE: "", WHY: "" },
    corrected_answers: "AGE | CAR | NAME",
  });
  expect(readCsv(out, "review_log.csv").map((row) => row.earlier_value)).toEqual([
    "34",
    "1",
    "[personal]",
  ]);
  expect(readCsv(out, "personal_review_log.csv")).toMatchObject([
    { earlier_value: "Zelda", new_value: "Zilda" },
  ]);

  await review("undo", "a1", "--question", "CAR", "--yes");
  expect((await exported())[0]).toMatchObject({ AGE: "43", CAR: "1", MAKE: "Fiat" });
  expect(await read(paths.interview(project.id, "a1"))).toEqual(sent);
});

test("a back-check is drawn the same way twice, and its sheet is read back whole or not at all", async () => {
  const [xlsx, csv] = ["draw.xlsx", "draw.csv"].map((name) => path.join(out, name));
  const draw = (file) => tool(["status", project.id, "--back-check", "50", "--out", file]);
  await draw(xlsx);
  await draw(csv);
  const drawn = readCsv(out, "draw.csv").map(({ interview }) => interview);
  expect(drawn).toHaveLength(2);
  expect((await readSheets(xlsx))[0].rows.slice(1).map(({ cells }) => cells[0])).toEqual(drawn);

  const faulty =
    "Interview;Decision;Reason;Question;Value\na1;accept\nzz;accept\na2;maybe\nb1;;Typo;AGE;340";
  const { error } = await review("review", fileWith(faulty, "r.csv"));
  expect(error.match(/row \d, column \w/g).sort()).toEqual([
    "row 3, column A",
    "row 4, column B",
    "row 5, column E",
  ]);
  expect(await read(paths.review(project.id, "a1"))).toBeUndefined();

  writeFileSync(
    csv,
    readFileSync(csv, "utf8").replace(/"","","",""\r/, "Rejected,Never asked,AGE,41\r"),
  );
  expect((await review("review", csv)).out).toBe(
    `${drawn[0]}: AGE is now 41, and was 34\n${drawn[0]}: rejected\n`,
  );
  expect((await review("review", csv)).out).toBe("Nothing to change in 1 interview.\n");
  expect((await draw(csv)).error).toContain("holds other work");
});

test("an erasure that is cut off finishes on the next run, and leaves no content", async () => {
  const [photo, file] = [
    Buffer.from("a door"),
    paths.uploadedFile(interviewerId, `${project.id}-a1`),
  ];
  await createChunkStore(host.db).append(file, factsOf(photo), 0, photo);
  await host.db.doc(paths.mediaRecord(project.id, "a1", "m")).set({ id: "m" });
  await review("correct", "a1", "NAME", "Zelda Z.", "--reason", "Initial");
  await exported("--personal");
  expect(readdirSync(path.join(out, "media"))).toEqual(["a1_DOOR_1.jpg"]);

  expect((await review("erase", "Zelda")).error).toContain("Nothing was erased");
  const cut = jest.spyOn(host.db, "recursiveDelete").mockRejectedValueOnce(new Error("cut off"));
  expect((await review("erase", "Zelda", "--yes")).error).toBe("cut off");
  cut.mockRestore();
  expect((await tool(["status", project.id])).out).toContain("The erasure of a1 was cut off");
  expect((await review("erase", "Zelda", "--yes")).out).toContain("Erased 1 interview");

  const places = [paths.interview, paths.review, paths.recount].map((at) => at(project.id, "a1"));
  for (const place of [...places, file])
    expect([await read(place), await host.db.doc(place).listCollections()]).toEqual([
      undefined,
      [],
    ]);
  expect(JSON.stringify(await read(paths.erasure(project.id, "a1")))).not.toContain("Zelda");
  expect([await counts(), await decisions()]).toEqual([
    [2, 2],
    ["a2", "b1"],
  ]);
  expect(readdirSync(out).filter((name) => /media|personal/.test(name))).toEqual([]);
  expect(readCsv(out, "review_log.csv")).toMatchObject([{ interview_id: "a1", action: "erase" }]);
  expect((await review("accept", "a1")).error).toContain("was erased");
});
