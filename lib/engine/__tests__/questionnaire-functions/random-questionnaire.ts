import { createRandom } from "../..";
import { ABCD, checked, multi, NONE_OF_THESE, OTHER } from "../scenario";
import { questionMaker, ROTATIONS } from "./random-questions";

/** The cells of `randomQuestionnaire` that are meant to be full. */
export const FULL_CELLS = ["ends", "warns"];

/** Every one has a loop, selections, rotated blocks, variables and quotas, feeding one another. */
export function randomQuestionnaire(seed) {
  const random = createRandom(seed);
  const first = multi("Q0", { required: true, options: [...ABCD, OTHER, NONE_OF_THESE] });
  const pages = [{ id: "first", questions: [{ ...first, rotate: "random" }] }];
  const variables = [{ id: "chosen", value: "count(Q0)" }];
  const blocks = [];
  const known = [first];
  const { oneIn, sometimes, condition, selection, addQuestion } = questionMaker(random, variables);
  const seldom = () => [1, 2, 3, 4].map(() => condition({ known })).join(" and ");

  function addPage(scope = { known }) {
    const page = {
      id: `p${pages.length}`,
      showIf: sometimes(4, () => condition(scope)),
      rotate: sometimes(4, () => "random"),
      questions: Array.from({ length: random.int(1, 3) }, () => addQuestion(scope)),
    };
    pages.push(page);
    return page.id;
  }

  function addLoop(id) {
    const rounds = oneIn(4) ? { times: "chosen" } : { over: selection({ known }) };
    const loop = { ...rounds, rotate: random.pick(ROTATIONS), max: random.int(2, 3) };
    blocks.push({ id, loop, pages: [1, 2].map(() => addPage({ known, inLoop: "over" in loop })) });
  }
  function addVariable(id) {
    const value = `count(${random.pick(known).id}) + if(${condition({ known })}, 1, 0)`;
    variables.push({ id, value });
  }
  function addPickedPages(id) {
    const picked = [1, 2, 3].map(() => addPage({ known: [...known] }));
    blocks.push({ id, rotate: "random", pick: 2, pages: picked });
  }
  const addHiddenBlock = (id) =>
    blocks.push({ id, showIf: condition({ known }), pages: [addPage(), addPage()] });
  function addEarlyExit() {
    addPage();
    const jumps = [{ if: seldom(), to: "last" }];
    const way = random.pick([{ jumps }, { endIf: seldom() }, { screenOutIf: seldom() }]);
    Object.assign(pages.at(-1), way);
  }

  const always = [addLoop, addVariable, addPickedPages, () => addPage()];
  const others = [addLoop, addVariable, addHiddenBlock, addEarlyExit];
  random
    .shuffle([...always, random.pick(others), random.pick(others)])
    .forEach((add, section) => add(`s${section}`));
  pages.push({ id: "last", text: "Thank you" });

  return checked(pages, {
    blocks,
    variables,
    quotas: [
      { id: "counts", when: `${variables.at(-1).id} > 0 or ${condition({ known })}` },
      { id: "warns", when: condition({ known }), whenFull: "warn" },
      { id: "ends", when: seldom() },
    ],
    splits: [{ id: "CELL", even: oneIn(2), groups: [{ code: "x" }, { code: "y" }] }],
    lists: { brands: ABCD },
    languages: ["en", "de"],
  });
}
