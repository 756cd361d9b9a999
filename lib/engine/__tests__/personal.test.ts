import { neededFormat } from "..";
import { personalData } from "../questionnaire/personal";
import { checked, multi, numeric, open, single } from "./scenario";

test("whatever is derived from a personal answer is personal, however long the chain", () => {
  const project = checked(
    [
      open("NAME", { personal: true }),
      multi("ILL", { personal: true }),
      numeric("AGE"),
      open("COPY", { presetFrom: "SHORT", namesInterview: true }),
      single("WORST", { options: [], optionsFrom: "ILL" }),
      open("WHY", { text: "Why, {{NAME}}?", showIf: "answered(NAME)" }),
    ],
    {
      variables: [
        { id: "SHORT", value: "NAME" },
        { id: "AGAIN", value: "COPY" },
        { id: "MONTHS", value: "AGE * 12" },
      ],
    },
  );

  expect(personalData(project)).toEqual({
    questions: new Set(["NAME", "ILL", "COPY", "WORST"]),
    variables: new Set(["SHORT", "AGAIN"]),
    loops: new Set(),
    pages: new Set(),
    label: true,
  });
  expect(neededFormat(project)).toBe(1);
});

test("a label from an ordinary question is not personal", () => {
  const project = checked([open("STORE", { namesInterview: true }), open("N", { personal: true })]);
  expect(personalData(project).label).toBe(false);
});
