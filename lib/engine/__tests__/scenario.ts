import { checkProject, resumeInterview, startInterview } from "..";
import { keyOf as keyAt } from "../round-path";

export const TODAY = "2027-03-28";

const HEADER = {
  id: "test",
  licensee: 1000,
  company: "demo",
  title: "Test",
  version: 1,
  status: "open",
  fieldStart: "2027-01-01",
  fieldEnd: "2027-12-31",
};

/** `options("a", { code: "z", exclusive: true })`; a label is its code in capitals unless given. */
export const options = (...items) =>
  items
    .map((item) => (typeof item === "object" ? item : { code: item }))
    .map((item) => ({ label: String(item.code).toUpperCase(), ...item }));

export const ABCD = options("a", "b", "c", "d");
export const NONE_OF_THESE = { code: "none", label: "None", exclusive: true };
export const OTHER = { code: "other", label: "Other", other: true };

export const question = (type, id, more = {}) => ({ id, type, text: id, ...more });
export const single = (id, more) => question("single", id, { options: ABCD, ...more });
export const multi = (id, more) => question("multi", id, { options: ABCD, ...more });
export const open = (id, more) => question("open", id, more);
export const numeric = (id, more) => question("numeric", id, more);
export const matrix = (id, more = {}) =>
  question("matrix", id, {
    options: ABCD,
    ...more,
    params: { columns: options(1, 2, 3), ...more.params },
  });

/** A question stands for a page of its own, with the same id. */
export const file = (pages, more = {}) => ({
  ...HEADER,
  pages: pages.map((page) => (page.type ? { id: page.id, questions: [page] } : page)),
  ...more,
});

export function checked(pages, more) {
  const result = checkProject(file(pages, more), { reportUnknownKeys: true });
  const faults = result.problems.filter(
    ({ severity, cause }) => severity === "error" || cause.startsWith("unknown key"),
  );
  if (faults.length > 0) throw new Error(faults.map((fault) => fault.message).join("\n"));
  return result.project;
}

export const problemsOf = (pages, more) =>
  checkProject(file(pages, more), { reportUnknownKeys: true }).problems.map(
    ({ message }) => message,
  );

export const throughStorage = (value) => JSON.parse(JSON.stringify(value));
export const keyOf = ({ questionId, round }) => keyAt(questionId, round);
export const seeds = (count) => Array.from({ length: count }, (_, at) => at + 1);

export function tally(values) {
  const counts = {};
  for (const value of values) counts[value] = (counts[value] ?? 0) + 1;
  return counts;
}

export function begin(project, runInputs = {}) {
  let elapsed = 0;
  const clock = { now: () => Date.parse(`${TODAY}T10:00:00Z`) + elapsed, monotonic: () => elapsed };
  const self = {
    project,
    run: startInterview(project, { rotationSeed: 1, today: TODAY, clock, ...runInputs }),

    give(answers) {
      for (const [id, value] of Object.entries(answers)) {
        if (!self.run.answer(id, value))
          throw new Error(`${id} was not taken on ${self.page().key}`);
      }
      return self;
    },
    /** Answers a page and taps Next, once for each argument. */
    pass(...pages) {
      for (const answers of pages.length > 0 ? pages : [{}]) {
        const { status } = self.give(answers).run.next();
        if (status === "blocked" || status === "warned")
          throw new Error(`Next was ${status} on ${self.page().key}`);
      }
      return self;
    },
    /** The messages with which Next refuses these answers. */
    refusal(answers = {}) {
      expect(self.give(answers).run.next().status).toBe("blocked");
      return [self.page(), ...self.page().questions]
        .flatMap(({ error }) => error ?? [])
        .join(" | ");
    },
    back(times = 1) {
      for (let done = 0; done < times; done++) expect(self.run.back()).toBe(true);
      return self;
    },
    wait(seconds) {
      elapsed += seconds * 1000;
      return self;
    },
    relaunch(changed = {}) {
      const stored = throughStorage(self.content());
      self.run = resumeInterview(throughStorage(project), stored, {
        clock,
        ...runInputs,
        ...changed,
      });
      return self;
    },

    page: () => self.run.page(),
    content: () => self.run.content(),
    shown: () => self.page().questions.map(({ id }) => id),
    view: (id) => self.page().questions.find((shown) => id === undefined || shown.id === id),
    codes: (id) => self.view(id).options.map(({ code }) => code),
    labels: (id) => self.view(id).options.map(({ label }) => label),
    entry: (key) => self.content().answers.find((entry) => keyOf(entry) === key),
    sent: () =>
      Object.fromEntries(self.content().answers.map((entry) => [keyOf(entry), entry.value])),
    closingText: () =>
      self.run
        .ending()
        .text.map(({ text }) => text)
        .join(""),
    /** Taps Next to the end, and lists the pages on the way. */
    remainingPages() {
      const keys = [];
      for (; !self.run.ending(); self.pass()) keys.push(self.page().key);
      return keys;
    },
  };
  return self;
}

export const interview = (pages, more, runInputs) => begin(checked(pages, more), runInputs);

/** What `look` sees in each of many interviews with neighbouring seeds. */
export function overSeeds(count, pages, more, look) {
  const project = checked(pages, more);
  return seeds(count).map((rotationSeed) => look(begin(project, { rotationSeed })));
}

/** The value of an expression once these questions, all on one page, have these answers. */
export function valueOf(expression, questions = [open("Q")], answers = {}) {
  const variables = [{ id: "result", value: expression }];
  return interview([{ id: "p", questions }], { variables })
    .give(answers)
    .content().variables.result;
}
