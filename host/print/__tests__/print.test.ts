import path from "node:path";

import { fileWith, folderWith, run } from "@/host/__tests__/support";
import { readProject } from "@/host/questionnaire/check-file";
import { sampleFile, sampleNames } from "@/host/samples-folder";
import { openXlsxPackage } from "@/host/sheets/xlsx-package";
import { writeForm } from "@/host/xlsform/__tests__/forms";

/** The paragraphs of the document. A Word file is packed as a workbook is. */
async function printed(file, ...options) {
  const out = path.join(folderWith(), "print.docx");
  expect((await run(["print", file, "--out", out, ...options])).error).toBeUndefined();
  const [paragraphs, document] = [[], await openXlsxPackage(out)];
  await document.read("word/document.xml", {
    open: (tag) => tag === "p" && paragraphs.push(""),
    close: (tag, text) => tag === "t" && (paragraphs[paragraphs.length - 1] += text),
  });
  document.close();
  return paragraphs;
}

const SURVEY = {
  id: "tea",
  licensee: 1,
  company: "acme",
  title: "Tea <&> \u0007",
  fieldStart: "2027-01-01",
  fieldEnd: "2027-12-31",
  languages: ["en", "de"],
  quotas: [{ id: "young", when: "AGE < 35 and (KNOWN = 1 or not answered(KNOWN))", target: 50 }],
  blocks: [{ id: "each", pages: ["rating"], loop: { over: { chosenIn: "KNOWN", pick: 1 } } }],
  pages: [
    {
      id: "first",
      screenOutIf: "AGE < 18",
      jumps: [{ if: "KNOWN not in [1,2]", to: "last" }],
      questions: [
        {
          id: "AGE",
          type: "numeric",
          text: { en: "How **old** are you?", de: "Wie alt sind Sie?" },
          required: true,
          params: { max: 99, decimals: 0 },
        },
        {
          id: "KNOWN",
          type: "multi",
          text: "Which?",
          rotate: "random",
          options: [
            { code: 1, label: { en: "Green", de: "Grün" } },
            { code: 2, label: "Black" },
          ],
        },
      ],
    },
    {
      id: "rating",
      questions: [
        {
          id: "SINCE",
          type: "numeric",
          text: "Years of {{item}}?",
          params: { max: "AGE - (10 - 2)" },
        },
      ],
    },
    { id: "last", text: "Goodbye" },
  ],
};

test("questions are numbered, and routing, rotations and quotas stand in plain words", async () => {
  expect(await printed(fileWith(SURVEY))).toEqual(
    expect.arrayContaining([
      "Tea <&>  ",
      "question 1 (AGE) is below 35 and (question 2 (KNOWN) includes “Green” or question 2 (KNOWN) is not answered)",
      "1.  How old are you?",
      "AGE · Number · Required · At most 99 · Decimals: 0",
      "Order: random in each interview",
      "☐ 2",
      "If question 1 (AGE) is below 18: Screen out",
      "If question 2 (KNOWN) does not include “Green” or “Black”: Go to Screen 3",
      "Repeated for each of these: those chosen in question 2 (KNOWN); 1 drawn at random",
      "3.  Years of [the current item]?",
      "SINCE · Number · At most question 1 (AGE) − (10 − 2)",
    ]),
  );
});

test("the texts and the explanations follow the chosen language", async () => {
  const file = fileWith(SURVEY);
  expect(await printed(file, "--language", "de")).toEqual(
    expect.arrayContaining([
      "1.  Wie alt sind Sie?",
      "Wenn gilt: Frage 1 (AGE) liegt unter 18, dann: Ausschluss",
    ]),
  );
  expect((await run(["print", file, "--out", "never.docx", "--language", "fr"])).error).toContain(
    "only en, de",
  );
});

test.each(sampleNames())("every question of %s is printed", async (name) => {
  const file = sampleFile(name);
  const paragraphs = await printed(file);
  const ids = (await readProject(file)).project.pages.flatMap((page) =>
    page.questions.map(({ id }) => id),
  );
  expect(ids.filter((id) => !paragraphs.some((text) => text.startsWith(`${id} · `)))).toEqual([]);
  expect(paragraphs.filter((text) => /undefined|\[object|\{\w*\}/.test(text))).toEqual([]);
});

test("an XLSForm's document has no made-up field period, and counts rounds in plain words", async () => {
  const survey = `
    type         | name   | label | calculation
    begin_repeat | person
    integer      | age    | Age
    end_repeat
    calculate    | adults |       | count(\${person}[age >= 18])`;
  const paragraphs = await printed(await writeForm({ survey }));

  expect(paragraphs).not.toContain("Field period");
  expect(paragraphs).toContain("the number of cases in which question 1 (age) is at least 18");
});

test("calculations with lists, texts and rounds stand in words", async () => {
  const survey = `
    type                  | name   | label | calculation
    select_multiple fruit | liked  | Liked
    begin_repeat          | person
    integer               | age    | Age
    end_repeat
    calculate             | best   |       | jr:choice-name(selected-at(\${liked}, 0), '\${liked}')
    calculate             | adult  |       | \${person}[age >= 18]/age
    calculate             | decade |       | int(coalesce(\${adult}, 0) div 10)
    calculate             | young  |       | join('/', \${person}[age < 18]/age)
    calculate             | senior |       | count(\${person}) > 1 and \${age} > 64`;
  const choices = "list_name | name | label\n fruit | fig | Fig\n fruit | kiwi | Kiwi";

  expect(await printed(await writeForm({ survey, choices }))).toEqual(
    expect.arrayContaining([
      "the name for (entry number 1 of question 1 (liked)) in the list “fruit”",
      "question 2 (age) in the first round in which question 2 (age) is at least 18",
      "((“adult”, or if that is empty, 0) ÷ 10) without its decimals",
      "the number of rounds of “person” is above 1 and there is a case in which (question 2 (age) is above 64)",
      expect.stringMatching(
        /in each round in which question 2 \(age\) is below 18, separated by “\/”$/,
      ),
    ]),
  );
});
