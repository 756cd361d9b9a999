import { checkCases, checkProject, replayCase } from "@/lib/engine";

const SURVEY = {
  id: "shop",
  licensee: 1,
  company: "acme",
  title: "Shop",
  fieldStart: "2027-01-01",
  fieldEnd: "2027-12-31",
  lists: {
    packs: [
      { code: "01", label: "Tin", attributes: { grams: 250 } },
      { code: "2", label: "Bag" },
    ],
  },
  pages: [
    {
      id: "page",
      questions: [
        { id: "PACKS", type: "multi", text: "Which?", optionsFrom: "packs" },
        { id: "NAME", type: "open", text: "Name?" },
        { id: "BLANK", type: "numeric", text: "How many?" },
      ],
    },
  ],
};
const withVariable = (value) => checkProject({ ...SURVEY, variables: [{ id: "V", value }] });

test.each([
  ["lookup(packs, '01', 'grams')", 250],
  ["lookup(packs, nth(PACKS, 1), 'label')", "Bag"],
  ["lookup(packs, 2, 'grams')", null],
  ["lookup(packs, BLANK, 'label')", null],
  ["nth(PACKS, 3)", null],
  ["coalesce(BLANK, 0) + 1", 1],
  ["join('/', PACKS, BLANK, 0.1 + 0.2)", "2/01/0.3"],
  ["indexOf(NAME, 'Lee')", 7],
  ["indexOf(NAME, 'lee')", 0],
  ["substring(NAME, 1, 1)", "🙂"],
  ["substring(NAME, 7)", "Lee"],
  ["trunc(-2.7)", -2],
  ["power(2, 10)", 1024],
  ["sqrt(-1)", null],
])("%s", (value, expected) => {
  const { project } = withVariable(value);
  const { cases } = checkCases([{ answers: { PACKS: ["2", "01"], NAME: "🙂 Ann Lee" } }], project);
  expect(replayCase(project, cases[0], "2027-03-28").variables.V).toBe(expected);
});

test.each([
  ["lookup(pack, 1, 'grams')", "there is no list pack (did you mean packs?)"],
  ["lookup(packs, 1, 'gram')", "the list packs has no attribute gram (did you mean grams?)"],
])("check refuses %s", (value, cause) => {
  expect(withVariable(value).problems[0].message).toContain(cause);
});
