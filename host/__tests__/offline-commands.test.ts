import { spawnSync } from "node:child_process";
import { readFileSync, truncateSync } from "node:fs";
import path from "node:path";

import { ROOT } from "@/dev/tools/environment";

import { definition, options, question } from "./questionnaires";
import { fileWith, folderWith, run } from "./support";

jest.mock("firebase-admin/app", () => {
  throw new Error("An offline command loaded Firebase");
});
jest.mock("exceljs", () => {
  throw new Error("An offline command loaded ExcelJS");
});
jest.mock("firebase-admin/firestore", () => {
  throw new Error("An offline command loaded Firebase");
});

const SURVEY = definition([
  question("Q1", "single", { required: true, options: options("Já", "No") }),
  question("Q2", "numeric", { showIf: "Q1 = 1", required: true }),
  question("Q3", "open"),
]);

describe("check", () => {
  test("lists every problem of every file, each on a line that names its file", async () => {
    const broken = fileWith(
      definition([
        question("Q3", "open", { requierd: true }),
        question("Q7", "open", { showIf: "Q33 = 1" }),
      ]),
    );
    const unfinished = fileWith('{\n  "id": "a"\n  "title": "b"\n}');

    const { out, exitCode } = await run([
      "check",
      broken,
      "missing.json",
      unfinished,
      fileWith(SURVEY),
    ]);

    expect(exitCode).toBe(1);
    expect(out.trim().split("\n")).toEqual([
      expect.stringMatching(
        /survey\.json: page "page-Q3", question Q3.*requierd.*did you mean required/,
      ),
      `${broken}: page "page-Q7", question Q7, showIf: Q33 does not exist (did you mean Q3?)`,
      "missing.json: there is no such file",
      `${unfinished}: line 3, column 3: not valid JSON (comma expected at "title": "b")`,
    ]);
  });

  test("warns of each file that a phone cannot use, and names the device", async () => {
    const played = [
      "http://a.example/x.mp4",
      "https://a.example/x.WebM?v=2",
      "https://a.example/x.ogg",
      "https://a.example/x.mp4?was=x.webm",
    ];
    const file = fileWith({
      ...definition(
        played.map((ref, at) => question(`Q${at}`, "media_play", { mediaRefs: [ref] })),
      ),
      theme: { fontUrl: "https://a.example/brand.woff2" },
    });

    const { out, exitCode } = await run(["check", file]);

    expect(exitCode).toBe(0);
    expect(out.trim().split("\n")).toEqual([
      expect.stringMatching(/warning: .*brand\.woff2.*Android/),
      expect.stringMatching(/warning: .*http:.*release builds on Android and iOS/),
      expect.stringMatching(/warning: .*iPhones and iPads cannot play WebM/),
      expect.stringMatching(/warning: .*iPhones and iPads cannot play Ogg/),
    ]);
  });

  test.each([
    [{ primaryColor: "#111111", backgroundColor: "#E60000" }, /backgroundColor: #E60000 .* header/],
    [{ primaryColor: "#FFD400" }, /primaryColor: #FFD400 .* text is #\w{6} and marks #\w{6}/],
  ])("says where a colour of %j is adjusted", async (theme, warning) => {
    const { out, exitCode } = await run(["check", fileWith({ ...SURVEY, theme })]);
    expect([exitCode, ...out.trim().split("\n")]).toEqual([0, expect.stringMatching(warning)]);
  });

  test("passes a file as Windows editors save it, and names a wrong encoding", async () => {
    const text = JSON.stringify(SURVEY, null, 2);
    const windows = `\ufeff// Spring wave\n${text.replace(/\n}$/, ",\n}")}`.replaceAll(
      "\n",
      "\r\n",
    );

    expect(await run(["check", fileWith(windows)])).toMatchObject({ out: "", exitCode: 0 });
    expect((await run(["check", fileWith(Buffer.from(text, "latin1"))])).out).toContain(
      "save it again with the encoding UTF-8",
    );
  });

  test("refuses a key that is given twice, since one of the two would be lost", async () => {
    const twice = JSON.stringify(SURVEY).replace('"showIf"', '"showIf": "Q1 = 2",\n"showIf"');

    expect(await run(["check", fileWith(twice)])).toMatchObject({
      out: expect.stringContaining('line 2: "showIf" is given twice'),
      exitCode: 1,
    });
  });

  test("refuses a project or a stimulus past its limit, as does publish without Firebase", async () => {
    const film = definition([question("Q1", "media_play", { mediaRefs: ["film.mp4"] })]);
    const wordy = { ...SURVEY, description: "x".repeat(3e6) };
    const folder = folderWith({ "film.json": film, "film.mp4": "", "wordy.json": wordy });
    truncateSync(path.join(folder, "film.mp4"), 100_000_001);

    for (const [name, limit] of [
      ["film.json", "100 MB a stimulus"],
      ["wordy.json", "1 MiB a published"],
    ]) {
      const file = path.join(folder, name);
      expect(await run(["check", file])).toMatchObject({
        out: expect.stringContaining(limit),
        exitCode: 1,
      });
      expect((await run(["publish", file, "--firebase", "demo-none"])).error).toContain(limit);
    }
  });

  test("only warns of a picture that is not there yet", async () => {
    const file = fileWith(definition([question("Q1", "open", { mediaRefs: ["pack.jpg"] })]));

    expect(await run(["check", file])).toMatchObject({
      out: `${file}: warning: file "pack.jpg": not found beside the questionnaire\n`,
      exitCode: 0,
    });
  });
});

describe("replay", () => {
  const cases = [
    { seed: 1, answers: { Q1: "2", Q3: "Fine" } },
    { seed: 2, answers: { Q1: 1 } },
  ];

  test("prints one result a case, and exits 0 even when one is blocked", async () => {
    const { out, exitCode } = await run(["replay", fileWith(SURVEY), fileWith(cases), "--json"]);

    expect(exitCode).toBe(0);
    expect(JSON.parse(out)).toEqual([
      {
        outcome: "complete",
        pages: ["page-Q1", "page-Q3"],
        answers: { Q1: "2", Q3: "Fine" },
        order: { Q1: ["1", "2"] },
        errors: {},
      },
      expect.objectContaining({
        outcome: "blocked",
        pages: ["page-Q1", "page-Q2"],
        errors: { Q2: expect.any(String) },
      }),
    ]);
  });

  test("prints the same for a person to read", async () => {
    const { out } = await run(["replay", fileWith(SURVEY), fileWith(cases)]);

    expect(out).toContain(
      'Case 1: complete\n  pages: page-Q1 > page-Q3\n  answers:\n    Q1: "2"\n    Q3: "Fine"',
    );
    expect(out).toMatch(/Case 2: blocked[^]*errors:\n {4}Q2: /);
  });

  test("warns of a slip in a case, apart from the results", async () => {
    const slips = fileWith([{ name: "Mine", answers: { q1: "2" } }, { anwsers: {} }]);
    const { out, err, exitCode } = await run(["replay", fileWith(SURVEY), slips, "--json"]);

    expect([JSON.parse(out).length, exitCode]).toEqual([2, 0]);
    expect(err.trim().split("\n")).toEqual([
      expect.stringContaining("warning: cases, entry 1: q1 does not exist (did you mean Q1?)"),
      expect.stringContaining('entry 2: unknown key "anwsers" (did you mean answers?)'),
    ]);
  });

  test("names the cases file when that is at fault", async () => {
    const { error } = await run([
      "replay",
      fileWith(SURVEY),
      fileWith([{ today: "soon" }], "cases.json"),
    ]);

    expect(error).toMatch(/cases\.json: .*today/);
  });
});

describe("simulate", () => {
  test("reports routes, unreached pages and how quotas fill, the same for the same seed", async () => {
    const never = {
      id: "never",
      showIf: "Q1 = 2 and answered(Q2)",
      questions: [question("Q4", "open")],
    };
    const file = fileWith({
      ...SURVEY,
      pages: [...SURVEY.pages, never],
      quotas: [{ id: "yes", when: "Q1 = 1", target: 5 }],
    });

    const { out, exitCode } = await run(["simulate", file, "-n", "60"]);

    expect(exitCode).toBe(0);
    expect(out).toContain("Shortest complete route: 2 pages: page-Q1 > page-Q3");
    expect(out).toContain("Longest complete route: 3 pages: page-Q1 > page-Q2 > page-Q3");
    expect(out).toContain("Pages never reached: never\nQuestions never asked: Q4\nDead ends: none");
    expect(out).toMatch(/quota_full[^]*yes +5 +5 +after \d+ respondents/);
    expect((await run(["simulate", file, "-n", "60"])).out).toBe(out);
  });

  test("finds a way past a rule that few answers meet", async () => {
    const number = (id, parts) => question(id, "numeric", { required: true, ...parts });
    const checks = [{ rule: "HOME + WORK = CUPS", message: "That does not add up" }];
    const pages = [
      { id: "total", questions: [number("CUPS")] },
      { id: "parts", questions: [number("HOME"), number("WORK", { checks })] },
    ];

    const { out } = await run(["simulate", fileWith(definition([], { pages })), "-n", "200"]);
    expect(out).toContain("Dead ends: none");
  });

  test("counts a page as reached that answers itself or only routes", async () => {
    const only = question("ONLY", "single", {
      autoAnswer: true,
      options: [{ code: 1, label: "A" }],
    });
    const pages = [
      ...SURVEY.pages,
      { id: "auto", questions: [only] },
      { id: "gate", endIf: "ONLY = 1" },
    ];

    const { out } = await run(["simulate", fileWith({ ...SURVEY, pages }), "-n", "20"]);
    expect(out).toContain("Pages never reached: none");
  });

  test("fails on a page that nobody can leave", async () => {
    const checks = [{ rule: "Q1 > 10", message: "Too few" }];
    const file = fileWith(
      definition([
        question("Q1", "numeric", { required: true, params: { min: 0, max: 5 }, checks }),
      ]),
    );

    expect(await run(["simulate", file, "-n", "3"])).toMatchObject({
      out: expect.stringMatching(/page-Q1 +Q1 +3 +Too few/),
      exitCode: 1,
    });
  });
});

test("questionnaire.schema.json is what `npm run -s host -- schema` prints", async () => {
  const committed = JSON.parse(readFileSync(path.join(ROOT, "questionnaire.schema.json"), "utf8"));
  const printed = JSON.parse((await run(["schema"])).out);

  expect(JSON.stringify(printed) === JSON.stringify(committed)).toBe(true);
});

test.each([
  [["close", "survey"], /^error: required option '--firebase <project-id>' not specified\n$/],
  [
    "user add anna --licensee 1 --company a --firebase demo-none --password=secret".split(" "),
    /^error: unknown option '--password/,
  ],
])("the tool guesses no Firebase project and takes no password: %j", (args, line) => {
  const env = { ...process.env, GCLOUD_PROJECT: "demo-tempting", FIELDLARK_FIREBASE: undefined };
  const { status, stderr } = spawnSync(process.execPath, ["host/start.js", ...args], {
    cwd: ROOT,
    env,
    encoding: "utf8",
  });

  expect([status, stderr]).toEqual([1, expect.stringMatching(line)]);
});
