import { definition, question } from "@/host/__tests__/questionnaires";
import { fileWith } from "@/host/__tests__/support";

import { readOwnQuestionnaire } from "../seed";

test("the test logins get a questionnaire that names its own interviewers", async () => {
  const own = definition([question("Q", "open")], { interviewers: ["anna"] });
  const tried = await readOwnQuestionnaire(fileWith(JSON.stringify(own)));

  expect(tried.definition).toMatchObject({ company: "demo" });
  expect(tried.definition).not.toHaveProperty("interviewers");
});
