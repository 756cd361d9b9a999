import { ABCD, interview, multi, numeric, open, options, question, single } from "../scenario";

const languages = ["en", "de", "ar"];
const textAfter = (first, answer, text, language) =>
  interview([first, open("NEXT", { text })], { languages }, { language })
    .pass({ Q: answer })
    .view();

test("52. puts an answer in a text, live within a page", () => {
  const i = interview([
    { id: "p", questions: [single("Q1"), open("Q2", { text: "Why {{Q1}}?" })] },
  ]);
  expect(i.view("Q2").plainText).toBe("Why ?");
  expect(i.give({ Q1: "b" }).view("Q2").plainText).toBe("Why B?");
  expect(textAfter(question("date", "Q"), "2027-03-01", "{{Q}}", "de").plainText).toBe(
    "1. März 2027",
  );
});

test("52. never reads a respondent's text as markup or as a template", () => {
  const typed = "**{{Q}}** $& \ufffc <b>{x}*";
  expect(textAfter(open("Q"), typed, "You said *{{Q}}*, {{1 + 1}}").text).toEqual([
    { text: "You said " },
    { text: typed, italic: true },
    { text: ", 2" },
  ]);
});

test("53. lists chosen labels", () => {
  expect(textAfter(multi("Q"), ["a", "b", "c"], "{{Q}}").plainText).toBe("A, B and C");
  expect(textAfter(multi("Q"), ["a", "b"], "{{Q}}", "de").plainText).toBe("A und B");
});

test("54. puts a calculated value in a text", () => {
  expect(textAfter(numeric("Q"), "0,1", "{{Q + 0.2}} and {{10 / 3}}").plainText).toBe(
    "0.3 and 3.33",
  );
  expect(textAfter(numeric("Q"), 5, "{{Q / 2}}", "de").plainText).toBe("2,5");
});

test("55. puts answers in option labels", () => {
  const i = interview([
    numeric("Q"),
    single("PAY", { options: [{ code: 1, label: "More than {{Q}}" }] }),
  ]);
  expect(i.pass({ Q: 20 }).labels()).toEqual(["More than 20"]);
  expect(i.back().pass({ Q: 30 }).labels()).toEqual(["More than 30"]);
});

test("56. shows the picture of a chosen option, also as the picture to mark", () => {
  const packs = ABCD.map((item) => ({ ...item, imageRef: `${item.code}.png` }));
  const i = interview([
    single("Q", { options: packs }),
    open("WHY", { imageFrom: "Q" }),
    question("poi", "PINS", { imageFrom: "Q" }),
  ]);
  expect(i.pass({ Q: "c" }).view().illustrations).toEqual(["c.png"]);
  expect(i.pass().view()).toMatchObject({ mediaRefs: ["c.png"], illustrations: [] });
});

test("57. reads bold, italic and line breaks, and leaves other stars alone", () => {
  const runs = (text) => interview([open("Q", { text })]).view().text;
  expect(runs("**Very** *new*\n***both***")).toEqual([
    { text: "Very", bold: true },
    { text: " " },
    { text: "new", italic: true },
    { text: "\n" },
    { text: "both", bold: true, italic: true },
  ]);
  for (const text of [
    "3* or 4* hotel",
    "Kund*innen und Gäst*innen",
    "2 * 3 * 4",
    "*** or ****",
    "Price** and tax**",
  ]) {
    expect(runs(text)).toEqual([{ text }]);
  }
});

test("58, 59. keeps the instruction and the help apart from what is read out", () => {
  const i = interview([
    single("Q"),
    open("WHY", { instruction: "Probe on {{Q}}", help: "Any reason" }),
  ]);
  expect(i.pass({ Q: "a" }).view()).toMatchObject({
    plainText: "WHY",
    instruction: [{ text: "Probe on A" }],
    help: [{ text: "Any reason" }],
  });
});

const translated = single("Q", {
  required: true,
  text: { en: "Colour?", de: "Farbe?" },
  options: options({ code: 1, label: { en: "Red", de: "Rot" } }),
});

test("60. falls back to the first language", () => {
  const textIn = (language) =>
    interview([translated], { languages }, { language }).view().plainText;
  expect(["de", "de-AT", "ar", "fr"].map(textIn)).toEqual([
    "Farbe?",
    "Farbe?",
    "Colour?",
    "Colour?",
  ]);
});

test("61. changes language during an interview, with piped labels and messages", () => {
  const i = interview([translated, open("WHY", { required: true, text: "{{Q}}?" })], { languages });
  i.pass({ Q: 1 }).refusal();
  i.run.setLanguage("de");
  expect(i.view()).toMatchObject({ plainText: "Rot?", error: "Bitte beantworten Sie diese Frage" });
  expect(i.relaunch().content()).toMatchObject({
    language: "de",
    answers: [{ value: "1" }, { value: null }],
  });
});

test("62. runs right to left in Arabic", () => {
  const i = interview([translated], { languages });
  expect(i.run.language().rightToLeft).toBe(false);
  i.run.setLanguage("ar");
  expect(i.run.language().rightToLeft).toBe(true);
  expect(i.refusal()).toBe("يرجى الإجابة عن هذا السؤال");
});

test("63. uses the project's own labels and messages", () => {
  const phrases = { dontKnow: "No idea", required: { de: "Pflichtfrage" } };
  const i = interview([translated], { languages, phrases });
  expect([i.run.language().phrases("dontKnow"), i.refusal()]).toEqual([
    "No idea",
    "Please answer this question",
  ]);
  i.run.setLanguage("de");
  expect([i.run.language().phrases("dontKnow"), i.refusal()]).toEqual([
    "Weiß nicht",
    "Pflichtfrage",
  ]);
});
