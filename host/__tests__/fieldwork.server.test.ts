import { randomBytes } from "node:crypto";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { buffer } from "node:stream/consumers";

import { EMULATOR_PROJECT_ID } from "@/dev/emulator-settings";
import { TEST_PASSWORDS } from "@/dev/test-logins";
import { factsOf, host, newUser, unique } from "@/functions/src/__tests__/support";
import { paths } from "@/lib/protocol/paths";
import { archiveContent } from "@/server/archive";
import { createChunkStore, MAX_APPEND_BYTES } from "@/server/chunk-store";
import { verifyPassword } from "@/server/password";

import { findUser } from "../users/user-accounts";
import { newProject, tool } from "./published-project";
import { options, question } from "./questionnaires";
import { folderWith, readCsv } from "./support";

const store = createChunkStore(host.db);
const choice = (...labels) => question("Q1", "single", { options: options(...labels) });

test("users are added, listed, disabled and given a new password", async () => {
  const name = { licensee: 7, company: unique("Acme"), userName: "Anna" };
  const user = (args, input?) =>
    tool(["user", ...args, "--licensee", "7", "--company", name.company], input);

  expect((await user(["add", "Anna"], "short")).error).toMatch(/at least 8 characters/);
  expect(await user(["add", "Anna"], `${TEST_PASSWORDS.first}\r\n`)).toMatchObject({
    err: `Firebase project: ${EMULATOR_PROJECT_ID} (emulators)\n`,
    exitCode: 0,
  });
  expect((await user(["add", " anna "], TEST_PASSWORDS.changed)).error).toMatch(
    /already is a user/,
  );
  expect((await user(["disable", "ben"])).error).toMatch(/no user "ben"/);

  await user(["disable", "ANNA"]);
  expect((await user(["list"])).out).toMatch(/^.*State\n.*Anna +interviewer +disabled\n$/);
  await user(["enable", "anna"]);
  await user(["password", "anna"], `${TEST_PASSWORDS.changed}\n`);

  const account = await findUser(host, name);
  expect([
    account.disabled,
    await verifyPassword(TEST_PASSWORDS.changed, account.passwordHash),
  ]).toEqual([false, true]);
});

describe("publish", () => {
  test("uploads each file once, and raises the version only for new content", async () => {
    const picture = randomBytes(MAX_APPEND_BYTES + 5);
    const project = newProject({ "media/pack.jpg": picture });
    const questions = [
      { ...choice("Yes"), mediaRefs: ["media\\pack.jpg", "https://example.test/a.jpg"] },
    ];

    expect((await project.publish(questions)).out).toMatch(
      /version 1: a new project, 1 file uploaded/,
    );
    const { files, company } = await project.document();
    const stored = paths.publishedFile(project.id, files[0].sha256);
    expect([company, files]).toMatchObject([
      "acme",
      [{ ref: "media\\pack.jpg", ...factsOf(picture) }],
    ]);
    expect((await buffer(store.read(stored, await store.stat(stored)))).equals(picture)).toBe(true);

    expect((await project.publish(questions, { quotaTarget: 50 })).out).toMatch(
      /version 1: its content is as before\./,
    );
    writeFileSync(path.join(project.folder, "media/pack.jpg"), "retouched");
    expect((await project.publish(questions)).out).toMatch(
      /version 2: its content changed, 1 file uploaded/,
    );
  });

  test.each([
    [{ showIf: "Q9 = 1" }, /survey\.json: .*Q9 does not exist/],
    [{ mediaRefs: ["gone.jpg"] }, /"gone.jpg": not found/],
    [{ mediaRefs: ["survey.json"] }, /not that of a picture/],
  ])("writes nothing for a question with %j", async (fault, cause) => {
    const project = newProject();

    expect((await project.publish([{ ...choice("Yes"), ...fault }])).error).toMatch(cause);
    expect(await project.document()).toBeUndefined();
  });

  test("says why nobody could start the project", async () => {
    const parts = { company: unique("Acne"), fieldEnd: "2020-12-31", client: "Morvena" };
    const { err, exitCode } = await newProject().publish([choice("Yes")], parts);

    expect(exitCode).toBe(0);
    expect(err).toMatch(/unknown key "client"[^]*today: ended, 2020-01-01 to[^]*has no user yet/);
  });

  test("asks once about a reused code, even versions later, but not about a draft", async () => {
    const project = newProject();
    await project.publish([choice("Cola", "Draft")]);
    expect((await project.publish([choice("Cola", "Soda")])).exitCode).toBe(0);
    await archiveContent(host.db, project.id, await project.document(), { fielded: true });
    expect((await project.publish([choice("Cola")])).exitCode).toBe(0);

    expect(await project.publish([choice("Cola", "Tea")])).toMatchObject({
      err: expect.stringContaining('question Q1, code 2: "Soda" becomes "Tea"'),
      error: expect.stringContaining("Nothing was published"),
    });
    expect((await project.publish([choice("Cola", "Tea")], {}, "--yes")).out).toContain(
      "version 4",
    );
    expect((await project.publish([choice("Cola", "Tea", "Milk")])).out).toContain("version 5");
  });

  test("neither reopens a closed project unasked nor takes over another company's", async () => {
    const project = newProject();
    await project.publish([choice("Yes")]);
    await project.receive({ id: "i1" });
    await tool(["close", project.id]);

    expect((await project.publish([choice("Yes")])).err).toContain("opens it again");
    expect((await project.publish([choice("Yes")], { company: "Rival" }, "--yes")).error).toContain(
      "Choose another id",
    );
    expect(await project.document()).toMatchObject({ status: "closed", company: "acme" });
    await tool(["open", project.id]);
    expect((await project.document()).status).toBe("open");
    expect((await tool(["open", `${project.id}x`])).error).toContain(
      `Did you mean "${project.id}"?`,
    );
  });
});

describe("after a day in the field", () => {
  const photo = Buffer.from("a photo");
  let project;

  beforeAll(async () => {
    const company = unique("Agency");
    const { userId: interviewerId } = await newUser({ company });
    project = newProject();
    const quotas = [
      { id: "yes", label: "Said yes", when: "Q1 = 1", target: 2, interviewerTarget: 3 },
    ];
    const snapshot = question("PHOTO", "snapshot", { params: { maxPhotos: 3 } });
    await project.publish([choice("Yes", "No"), question("OLD", "open")], { company, quotas });
    await project.receive({
      id: "a",
      interviewerId,
      answers: { Q1: "1", OLD: "kept" },
      cells: ["yes"],
      flags: ["too_fast"],
      utcOffsetMin: 13 * 60,
    });
    await project.publish([choice("Yes", "No"), snapshot], { company, quotas, quotaTarget: 10 });

    const mediaIds = ["whole", "absent", "damaged"];
    await project.receive({
      id: "b",
      interviewerId,
      label: "../Store 7",
      answers: { Q1: "1", PHOTO: mediaIds },
      cells: ["yes"],
      mediaIds,
    });
    await project.receive({
      id: "c",
      interviewerId,
      outcome: "screened_out",
      deviceId: "tablet-2",
      sentAt: new Date("2027-03-28T09:00:00Z"),
    });
    await project.receive({ id: "d", interviewerId, practice: true, cells: ["yes"] });
    await host.db.doc(paths.interview(project.id, "bb")).set({ answers: "typed in the console" });

    const damaged = paths.uploadedFile(interviewerId, "damaged");
    for (const file of [paths.uploadedFile(interviewerId, "whole"), damaged])
      await store.append(file, factsOf(photo), 0, photo);
    await host.db
      .doc(`${damaged}/attempts/${(await store.stat(damaged)).attempt}/chunks/7`)
      .update({ bytes: Buffer.from("rotten!") });
  });

  test("status shows progress and what needs a look", async () => {
    const report = (await tool(["status", project.id])).out.replace(/ +/g, " ");

    for (const line of [
      "Completes: 2 of 10 (20%)\nNot counted: 1 screened out, 1 practice",
      "Said yes 2 2 full",
      "Anna 2 2 of 3",
      "2027-03-28 1\n 2027-03-29 1",
      "a Anna too_fast",
      "tablet-2 Anna 3 hours behind 1",
      "b ../Store 7 Anna 1 of 3",
      "1 malformed interview",
    ]) {
      expect(report).toContain(line);
    }
  });

  test("export reads each interview by its version, saves only checked files and reports the rest", async () => {
    const out = folderWith();
    const { err, exitCode } = await tool(["export", project.id, "--out", out]);

    expect(exitCode).toBe(0);
    expect(err).toMatch(
      /Interview bb: it is malformed[^]*Missing or incomplete on the server.*: 2 media files/,
    );
    expect(readCsv(out, "interviews.csv")).toMatchObject([
      { interview_id: "a", interviewer: "Anna", Q1: "1", OLD: "kept", PHOTO_1: "" },
      {
        interview_id: "b",
        OLD: "",
        PHOTO_1: "media/Store-7_b_PHOTO_1.jpg",
        PHOTO_2: "[file_missing]",
        PHOTO_3: "[file_missing]",
      },
      { interview_id: "c", outcome: "screened_out", clock_error_sec: "-10800" },
    ]);
    expect(readdirSync(path.join(out, "media"))).toEqual(["Store-7_b_PHOTO_1.jpg"]);
    expect(readFileSync(path.join(out, "media/Store-7_b_PHOTO_1.jpg"))).toEqual(photo);
    expect(JSON.parse(readFileSync(path.join(out, "set_aside.jsonl"), "utf8")).document).toEqual({
      answers: "typed in the console",
    });
  });

  test("JSON Lines has practice interviews when asked", async () => {
    const out = folderWith();
    await tool([
      "export",
      project.id,
      "--out",
      out,
      "--format",
      "jsonl",
      "--practice",
      "--no-media",
    ]);
    const lines = readFileSync(path.join(out, "interviews.jsonl"), "utf8").trim().split("\n");

    expect(lines.map((line) => JSON.parse(line))).toMatchObject([
      {
        id: "a",
        startedAt: "2027-03-28T12:00:00.000Z",
        answers: [{ value: "1" }, { value: "kept" }],
      },
      { id: "b" },
      { id: "c" },
      { id: "d", practice: true },
    ]);
    expect(readdirSync(out)).not.toContain("media");
  });
});
