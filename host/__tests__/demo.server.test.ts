import { TEST_PASSWORDS } from "@/dev/test-logins";
import { unique } from "@/functions/src/__tests__/support";

import { connectHost } from "../connection";
import { run } from "./support";

const projectId = unique("demo-empty");
const { db } = connectHost({ projectId });
const tool = (args, input?) => run([...args, "--firebase", projectId], input);
afterAll(() => db.terminate());

test("demo fills an empty Firebase project, and projects shows what a console edit broke", async () => {
  expect((await tool(["projects"])).out).toContain("No projects");
  expect((await tool(["demo"], TEST_PASSWORDS.first)).exitCode).toBe(0);
  expect((await tool(["status", "store-check"])).out).toMatch(/Failed\n +demo +24 +0 +0 +0/);
  await db.doc("projects/store-check").update({ fieldEnd: "next spring" });

  const { out } = await tool(["projects"]);

  expect((await tool(["user", "list"])).out).toMatch(/1000 +demo +demo +demo +active/);
  expect(out).toMatch(/trade-fair-visitors .* 1000 +demo +1 /);
  expect(out).toMatch(/Projects that devices refuse[^]*store-check .*fieldEnd/);
});
