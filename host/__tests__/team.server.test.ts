import { appendFileSync, existsSync, statSync } from "node:fs";
import path from "node:path";

import { EMULATOR_PROJECT_ID } from "@/dev/emulator-settings";
import { call, host, unique } from "@/functions/src/__tests__/support";
import { paths } from "@/lib/protocol/paths";
import { userIdOf } from "@/server/account";

import { connectHost } from "../connection";
import { definition, question } from "./questionnaires";
import { fileWith, readCsv, run } from "./support";

const importInto = (firebase, company, file) =>
  run(["user", "import", file, "--licensee", "7", "--company", company, "--firebase", firebase]);

test("user import creates a team, and running it again changes no account or password", async () => {
  const company = unique("Acme");
  const file = fileWith("\ufeffOur team;\n User ;Phone\nAnna;1\n;\n007;2\n", "team.csv");
  const importTeam = () => importInto(EMULATOR_PROJECT_ID, company, file);
  const logins = () => readCsv(path.dirname(file), "team-passwords.csv");

  expect((await importTeam()).out).toMatch(/Added 2 users.*team-passwords\.csv/s);
  const first = logins();
  expect(first.map(({ user }) => user)).toEqual(["Anna", "007"]);
  expect(statSync(file.replace(".csv", "-passwords.csv")).mode & 0o077).toBe(0);
  expect((await importTeam()).out).toMatch(/Added 0 users.*2 already existed/s);

  // A run that was cut off has written this password and not yet created its account.
  await host.db.doc(paths.user(userIdOf({ licensee: 7, company, userName: "007" }))).delete();
  appendFileSync(file, "Jürgen;3\n");
  expect((await importTeam()).out).toContain("Added 2 users");
  expect(logins()).toEqual([...first, expect.objectContaining({ user: "Jürgen" })]);
  for (const { user: userName, password } of logins()) {
    expect((await call("issueToken", { licensee: 7, company, userName, password })).status).toBe(
      200,
    );
  }
});

test("a sheet with errors lists them all by row, and creates nobody", async () => {
  const company = unique("Acme");
  const file = fileWith("user,phone\nAnna,1\n,2\nANNA,3\n", "team.csv");
  const { error } = await importInto(EMULATOR_PROJECT_ID, company, file);

  expect(error).toMatch(/row 3.*is empty\n.*row 4.*already in row 2/);
  expect((await host.db.collection(paths.users).where("company", "==", company).get()).size).toBe(
    0,
  );
  expect(existsSync(file.replace(".csv", "-passwords.csv"))).toBe(false);
});

test("publish names unknown interviewers, and projects shows retired and exposed projects", async () => {
  const firebase = unique("demo-team");
  const { db } = connectHost({ projectId: firebase });
  const tool = (...args) => run([...args, "--firebase", firebase]);
  const publish = (id, parts = {}) =>
    tool(
      "publish",
      fileWith(
        definition([question("Q1", "open")], { id, licensee: 7, company: "Acme", ...parts }),
      ),
    );
  await importInto(firebase, "Acme", fileWith("user\nAnna\nBen\n", "team.csv"));

  const { err } = await publish("mine", { interviewers: ["BEN", "Annna"] });
  expect(err.match(/"interviewers" names.*/g)).toEqual([
    expect.stringMatching(/"Annna".*mean "anna"/),
  ]);
  expect(await publish("mine")).toMatchObject({
    exitCode: 1,
    err: expect.stringContaining("whole company"),
  });

  await publish("typed");
  await db.doc(paths.project("typed")).update({ interviewers: ["anna"] });
  await tool("retire", "mine");
  const { out } = await tool("projects");
  expect(out).toMatch(/mine .* acme .* retired/);
  expect(out.match(/"\w+" has "interviewers"/g)).toEqual(['"typed" has "interviewers"']);
  await db.terminate();
});
