import { ABCD, matrix, multi, numeric, open, OTHER, question, single } from "../scenario";

export const ROTATIONS = ["none", "random", "reverse", "flip", "cyclic", "alphabetical"];

/** Makes questions that build on those in `scope.known`, and on a loop's item if `scope.inLoop`. */
export function questionMaker(random, variables) {
  const oneIn = (count) => random.int(1, count) === 1;
  const sometimes = (count, make) => (oneIn(count) ? make() : undefined);
  const anyCode = () => `'${random.pick(ABCD).code}'`;
  const ofType = ({ known }, ...types) => known.filter(({ type }) => types.includes(type));
  let count = 0;

  function condition(scope) {
    const { id, type } = random.pick(scope.known);
    if (oneIn(8)) return "CELL = 'x'";
    if (scope.inLoop && oneIn(4)) return random.pick([`item != ${anyCode()}`, "roundNumber = 1"]);
    if (oneIn(4)) return `${random.pick(variables).id} > 1`;
    if (type === "single" || type === "multi")
      return `${id} ${random.pick(["=", "!=", "!="])} ${anyCode()}`;
    if (type === "numeric") return `sum(${id}) > 3`;
    return type === "matrix" ? `${id}.a != 1` : `answered(${id})`;
  }

  function selection(scope) {
    const source = () => random.pick(ofType(scope, "multi")).id;
    return random.pick([
      source(),
      { notChosenIn: source(), list: "brands" },
      { shownIn: source(), pick: 3 },
      { list: "brands", chosenIn: [source(), source()], always: ["d"] },
      { chosenInAll: [source(), source()] },
      { list: "brands", pick: 2, pickBy: "least_asked" },
      ...ofType(scope, "matrix").map(({ id }) => ({ ratedIn: id, ratings: [1, 2] })),
      ...ofType(scope, "ranking", "point_allocation").map(({ id }) => ({ topOf: id, top: 2 })),
    ]);
  }

  function offered(scope) {
    const order = { rotate: random.pick(ROTATIONS), orderLike: sometimes(5, () => "Q0") };
    if (!oneIn(3)) return { ...order, options: [], optionsFrom: selection(scope) };
    const showIf = () => sometimes(3, () => condition(scope));
    return { ...order, options: ABCD.map((item) => ({ ...item, showIf: showIf() })) };
  }

  function addQuestion(scope) {
    const id = `Q${++count}`;
    const added = random.pick([
      () => single(id, { ...offered(scope), autoAnswer: oneIn(2) }),
      () => multi(id, offered(scope)),
      () => multi(id, { options: [...ABCD, OTHER] }),
      () => matrix(id, { ...offered(scope), rotateColumns: random.pick(ROTATIONS) }),
      () => question(random.pick(["ranking", "point_allocation"]), id, offered(scope)),
      () =>
        numeric(id, {
          presetFrom: sometimes(2, () => "count(Q0)"),
          params: { min: 0, max: "count(Q0) * 2 + 1" },
        }),
      () => open(id, { text: `Why {{${random.pick(scope.known).id}}}?` }),
      () => question("snapshot", id),
    ])();
    Object.assign(added, {
      required: oneIn(2),
      dontKnow: oneIn(3),
      showIf: sometimes(3, () => condition(scope)),
    });
    scope.known.push(added);
    return added;
  }

  return { oneIn, sometimes, condition, selection, addQuestion };
}
