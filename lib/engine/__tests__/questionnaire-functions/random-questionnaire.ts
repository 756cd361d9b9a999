import { createRandom } from "../..";
import {
  ABCD,
  checked,
  matrix,
  multi,
  NONE_OF_THESE,
  numeric,
  open,
  OTHER,
  question,
  single,
} from "../scenario";

const ROTATIONS = ["none", "random", "reverse", "flip", "cyclic", "alphabetical"];

/** A small questionnaire in which routing, selections, loops, draws and variables all meet. */
export function randomQuestionnaire(seed) {
  const random = createRandom(seed);
  const oneIn = (count) => random.int(1, count) === 1;
  const pages = [
    { id: "first", questions: [multi("Q0", { options: [...ABCD, OTHER, NONE_OF_THESE] })] },
  ];
  const earlier = [...pages[0].questions];
  const [blocks, variables] = [[], []];
  let count = 0;

  function condition(known = earlier) {
    const { id, type } = random.pick(known);
    const code = `'${random.pick(ABCD).code}'`;
    if (oneIn(8)) return "CELL = 'x'";
    if (variables.length > 0 && oneIn(6)) return random.pick(variables).id;
    if (type === "single" || type === "multi")
      return `${id} ${random.pick(["=", "!=", "!="])} ${code}`;
    if (type === "numeric") return `${id} > 30`;
    return type === "matrix" ? `${id}.a != 1` : `answered(${id})`;
  }

  function offered(known) {
    const source = random.pick(known.filter(({ type }) => type === "multi")).id;
    const rotate = random.pick(ROTATIONS);
    if (oneIn(3))
      return {
        rotate,
        options: ABCD.map((item) => (oneIn(3) ? { ...item, showIf: condition(known) } : item)),
      };
    const drawn = { list: "brands", pick: 2, pickBy: "least_asked" };
    return {
      rotate,
      options: [],
      optionsFrom: random.pick([source, { notChosenIn: source }, { shownIn: source }, drawn]),
    };
  }

  function addQuestion(known) {
    const id = `Q${++count}`;
    const added = random.pick([
      () => single(id, { ...offered(known), autoAnswer: oneIn(2) }),
      () => multi(id, offered(known)),
      () => matrix(id, offered(known)),
      () => question("ranking", id, offered(known)),
      () => numeric(id, { presetFrom: oneIn(2) ? "count(Q0)" : undefined }),
      () => open(id, { text: `Why {{${random.pick(known).id}}}?` }),
      () => question("snapshot", id),
    ])();
    Object.assign(added, {
      required: oneIn(3),
      dontKnow: oneIn(3),
      showIf: oneIn(3) ? condition(known) : undefined,
    });
    known.push(added);
    return added;
  }

  function addPage(known = earlier) {
    const page = {
      id: `p${pages.length}`,
      showIf: oneIn(4) ? condition(known) : undefined,
      rotate: oneIn(4) ? "random" : "none",
    };
    pages.push({
      ...page,
      questions: Array.from({ length: random.int(1, 3) }, () => addQuestion(known)),
    });
    return page.id;
  }

  const sections = [
    () => addPage(),
    (id) => blocks.push({ id, showIf: condition(), pages: [addPage(), addPage()] }),
    (id) =>
      blocks.push({
        id,
        loop: { over: "Q0", rotate: random.pick(ROTATIONS), max: 2 },
        pages: [addPage(), addPage()],
      }),
    (id) =>
      blocks.push({
        id,
        rotate: "random",
        pick: 2,
        pages: [0, 1, 2].map(() => addPage([...earlier])),
      }),
    (id) => variables.push({ id, value: condition() }),
    () => {
      addPage();
      pages.at(-1).jumps = [{ if: `${condition()} and ${condition()}`, to: "last" }];
    },
  ];
  for (let section = 0; section < 5; section++) random.pick(sections)(`s${section}`);
  pages.push({ id: "last", text: "Thank you" });

  const quotas = [{ id: "cell", when: condition() }];
  const splits = [{ id: "CELL", even: oneIn(2), groups: [{ code: "x" }, { code: "y" }] }];
  return checked(pages, {
    blocks,
    variables,
    quotas,
    splits,
    lists: { brands: ABCD },
    languages: ["en", "de"],
  });
}
