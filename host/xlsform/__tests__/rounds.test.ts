import { convert } from "./forms";

/** A household, with one calculation in a member's round, in a parallel repeat, or at the end. */
function household(place, calculation) {
  const at = (here) => (here === place ? `calculate | result | | ${calculation}` : "");
  return convert({
    survey: `
      type                  | name   | label | calculation  | repeat_count
      begin_repeat          | member
      calculate             | line   |       | position(..)
      integer               | age    | Age
      select_multiple fruit | likes  | Likes
      begin_repeat          | trip
      integer               | km     | Km
      end_repeat
      ${at("member")}
      end_repeat
      begin_repeat          | detail |       |              | count(\${member})
      calculate             | turn   |       | position(..)
      integer               | income | Income
      ${at("detail")}
      end_repeat
      ${at("end")}`,
    choices: `
      list_name | name | label
      fruit     | fig  | Fig
      fruit     | kiwi | Kiwi`,
  });
}

const ROUNDS = { member: 3, "trip[1]": 2, "trip[2]": 0, "trip[3]": 1 };
const ANSWERS = {
  ...{ "age[1]": 9, "age[2]": 40, "age[3]": 35 },
  ...{ "likes[1]": ["fig", "kiwi"], "likes[2]": ["kiwi"] },
  ...{ "km[1][1]": 1, "km[1][2]": 2, "km[3][1]": 5 },
};

test.each([
  ["detail", "${member}[line = current()/../turn]/age", [9, 40, 35]],
  ["detail", "sum(${member}[line <= current()/../turn]/age)", [9, 49, 84]],
  ["member", "join('+', ${km})", ["1+2", null, "5"]],
  ["member", "count(${member}[position() < position(current()/..)])", [0, 1, 2]],
  ["member", "${member}[line < current()/../line]/age > ${age}", [false, false, true]],
  ["end", "${member}[age = max(${age})]/line", [2]],
  ["end", "${member}[age >= 18][position() = 2]/age", [35]],
  ["end", "count(${member}[count-selected(likes) > 1])", [1]],
  ["end", "${likes} = 'kiwi'", [true]],
  ["end", "${member}[age < 18]/age = max(${age})", [false]],
])("at the %s, %s", async (place, calculation, expected) => {
  const form = await household(place, calculation);
  const { variables } = form.play(ANSWERS, { rounds: ROUNDS });
  const results = Object.keys(variables).filter((key) => key.startsWith("result"));

  expect(form.lines).toEqual([]);
  expect(results.map((key) => variables[key])).toEqual(expected);
});

test.each([
  [
    "detail",
    "${member}[line = ${turn}]/age",
    "changed: in square brackets, ${turn} is that of the round being asked",
  ],
  [
    "end",
    "count(${member}[${age} < 18])",
    "changed: in square brackets, ${age} is that of the round being tested",
  ],
  ["detail", "${member}[position() = position(..)]/age", "left out: position()"],
  ["member", "indexed-repeat(${km}, ${trip}, 1)", "changed: it reads this round of member"],
  ["end", "indexed-repeat(${km}, ${trip}, 1)", "left out: indexed-repeat()"],
  ["end", "${km}", "left out: it takes one value from the rounds of two repeats"],
  ["member", "instance('fruit')/root/item[name = ../likes]/label", "begin the path with current()"],
  ["member", "round(100 div ${age}) > 2", "changed: after a division by 0"],
  ["member", "not(coalesce(${age}, 0))", "changed: a result of 0"],
  ["end", "today() + 7", "changed: it is a day"],
  ["end", "once(random()) < 0.5", "changed: once() gives what is in its brackets"],
])("at the %s, %s is listed", async (place, calculation, reason) => {
  const { lines } = await household(place, calculation);
  expect(lines).toEqual([expect.stringContaining(reason)]);
});
