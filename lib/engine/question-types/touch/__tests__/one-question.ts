import { checkProject, startInterview } from "@/lib/engine";

export const items = (...codes) => codes.map((code) => ({ code, label: code.toUpperCase() }));

const options = items("a", "b", "c");
const columns = items("x", "y");
const mediaRefs = ["picture.jpg"];
const axis = { low: "Low", high: "High" };

/** Each type with no more than the format's main params. */
export const PLAIN = {
  slidebar: { params: { min: 0, max: 10, step: 0.5 } },
  point_allocation: { options, params: { totalPoints: 100 } },
  ranking: { options },
  stack_matrix: { options, params: { columns } },
  product_compare: { options, params: { min: 0, max: 10 } },
  product_rank_scale: { options, params: { min: 0, max: 10 } },
  portfolio: { options, params: { gridAxes: { x: axis, y: axis } } },
  mapping: { options },
  association: { options, params: { columns } },
  poi: { mediaRefs, params: { maxMarks: 2 } },
  feature_mark: { options, mediaRefs, params: { maxMarks: 2 } },
  marker: { options, mediaRefs, params: { passage: "Fresh, and never sweet." } },
};

export function definitionOf(type, changes = {}, before = []) {
  const text = { en: "Well?", de: "Nun?" };
  const question = { id: "Q", type, text, required: true, ...PLAIN[type], ...changes };
  return {
    id: "touch",
    licensee: 1000,
    company: "demo",
    title: "Touch",
    version: 1,
    status: "open",
    fieldStart: "2027-01-01",
    fieldEnd: "2027-12-31",
    languages: ["en", "de"],
    pages: [{ id: "page", questions: [...before, question] }],
  };
}

export function ask(type, changes, before) {
  const { project, problems } = checkProject(definitionOf(type, changes, before));
  if (!project) throw new Error(JSON.stringify(problems));
  const clock = { now: () => 0, monotonic: () => 0 };
  const run = startInterview(project, { rotationSeed: 1, today: "2027-03-28", clock });
  const view = () => run.page().questions.at(-1);
  /** What Next does: the value that is sent, or the message that is shown. */
  const next = () =>
    run.next().status === "ended"
      ? { sent: run.content().answers.at(-1).value }
      : { refused: view().error };
  const give = (value) => (run.answer("Q", value) ? next() : { refused: view().error });
  return { run, view, next, give };
}
