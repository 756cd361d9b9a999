import { convert } from "./forms";

const household = (over, endGroup = "end_group") =>
  convert({
    survey: `
      type         | name   | label     | loop.label | loop.over
      begin_repeat | person | People    | \${first}
      begin_group  | about
      text         | first  | Name
      integer      | age    | Age
      ${endGroup}
      end_repeat
      begin_repeat | chosen | One adult |            | ${over}
      text         | job    | Job
      end_repeat`,
  });
const ONE_ADULT = '{"roundsOf": "person", "where": "age >= 18", "pick": 1}';

test("a roster names its rounds, and a labelled repeat asks one adult", async () => {
  const form = await household(ONE_ADULT);

  expect(form.lines).toEqual([]);
  expect(form.project.blocks[0].loop).toEqual({ open: true, title: "People", label: "{{first}}" });
  expect(form.project.pages.at(-1).title).toBe("One adult");
  const { pages } = form.play({ "age[1]": 9, "age[2]": 40 }, { rounds: { person: 2 } });
  expect(pages.filter((id) => id.startsWith("job"))).toEqual(["job[2]"]);
});

test.each([
  [[ONE_ADULT.replace("age", "${age}")], "in JSON, write ${age} as age"],
  [[ONE_ADULT.replace("}", "")], "is not valid JSON"],
  [[ONE_ADULT, ""], "row 3, column A (type): this group has no end_group"],
])("one slip gives one message: %j", async (cells, message) => {
  expect((await household(...cells)).lines).toEqual([expect.stringContaining(message)]);
});

test("yes turns a feature on and keeps its other settings, and no leaves it off", async () => {
  const { project } = await convert({
    survey: "type | name | label\ntext | q | Q",
    settings: `
      form_id | selfCompletion | assignments | location.required | location
      stand   | yes            | no          | yes               | yes`,
  });

  expect([project.selfCompletion, project.assignments, project.location]).toEqual([
    { idleSec: 90 },
    undefined,
    { required: true },
  ]);
});

test.each([
  ["value=EAN label=Product", []],
  ["value=EAN", ['products.csv has no column "label"']],
  ["value=GTIN", ['row 3: the header lacks "GTIN"; it has "EAN", "Product"']],
])("a client's list has a title above its header: %s", async (parameters, messages) => {
  const form = await convert(
    {
      survey: `type | name | label | parameters\nselect_one_from_file products.csv | q | Q | ${parameters}`,
    },
    { "products.csv": "Spring range;\n;\nEAN;Product\n0012;Juice\n0013;Tea\n" },
  );

  expect(form.lines).toEqual(messages.map((message) => expect.stringContaining(message)));
});

test.each([
  ["none=yes", true],
  ["none=no", false],
  ["| TRUE", true],
  ["| Neither", "Neither"],
])("a conjoint's none is a flag or a text: %s", async (cells, none) => {
  const form = await convert({
    survey: `type | name | label | parameters | params.none\nconjoint a b | q | Q | ${cells}`,
    choices: "list_name | name | label\na | 1 | A1\na | 2 | A2\nb | 1 | B1\nb | 2 | B2",
  });

  expect(form.question("q").params.none).toBe(none);
});

test("an other stays last when the choices are shuffled", async () => {
  const form = await convert({
    survey: "type | name | label | rotate\nselect_one water | q | Q | random",
    choices:
      "list_name | name | label | other\nwater | 1 | Tap\nwater | 2 | Well\nwater | 98 | Other | yes",
  });
  const orders = [1, 2, 3, 4, 5, 6, 7, 8].map((seed) => form.play({}, { seed }).order.q.join());

  expect(new Set(orders)).toEqual(new Set(["1,2,98", "2,1,98"]));
});

const audit = (gridType = "matrix products facts") =>
  convert(
    {
      survey: `
        type                | name  | label | calculation                                      | rowChecks
        ${gridType}         | shelf | Shelf |                                                  | [{"rule": "row.price <= 2 * lookup(prices, option, 'last_price')", "message": "Too dear"}]
        calculate           | total |       | sum(\${shelf.price})
        calculate           | juice |       | \${shelf.0012.price} > 1
        select_one products | best  | Best
        calculate           | last  |       | pulldata('prices', 'last_price', 'EAN', \${best})`,
      choices: "list_name | name | label | type\nfacts | price | Price | numeric",
      settings: "form_id | assignments\naudit | yes",
      files: `
        list_name | file             | code | label   | assignmentColumn
        products  | Product list.csv | EAN  | Product
        prices    | Last wave.csv    | EAN  |         | Store`,
    },
    {
      "Product list.csv": "EAN;Product\n0012;Juice\n0013;Tea\n",
      "Last wave.csv": "Store;EAN;Last price\nS1;0012;1,50\nS2;0012;0,50\n",
    },
  );

test("the files sheet gives each store its prices, and a calculation reads parts of a grid", async () => {
  const form = await audit();
  const answers = { shelf: { "0012": { price: 2 }, "0013": { price: 3 } }, best: "0012" };
  const at = (id) => form.play(answers, { assignment: { id } });

  expect(form.lines).toEqual([]);
  expect(at("S1").variables).toEqual({ total: 5, juice: true, last: 1.5 });
  expect(JSON.stringify(at("S2").errors)).toContain("Too dear");
});

test("a file with a space in its name is sent to the files sheet", async () => {
  expect((await audit("matrix Product list.csv facts")).lines).toContainEqual(
    expect.stringContaining("if its name has a space, put it on the files sheet"),
  );
});

test.each([ONE_ADULT, "payer", '{"chosenIn": "payer"}'])(
  "a repeat over %s reads that person's answers, and not the first person's",
  async (over) => {
    const form = await convert({
      survey: `
        type                 | name   | label | loop.over | relevant      | calculation
        begin_repeat         | person
        text                 | first  | Name
        integer              | age    | Age
        end_repeat
        select_one \${first} | payer  | Payer
        begin_repeat         | chosen |       | ${over}
        text                 | job    | Job   |           | \${age} >= 30
        text                 | size   | Size  |           | count(\${person}) = 2
        text                 | kids   | Kids  |           | count(\${person}[\${age} < 18]) = 1
        text                 | head   | Head  |           | indexed-repeat(\${age}, \${person}, 1) = 9
        end_repeat`,
    });
    const answers = { "first[1]": "Kim", "age[1]": 9, "first[2]": "Ana", "age[2]": 40, payer: "2" };

    expect(form.lines).toEqual([expect.stringMatching(/row 10, .* the round being tested/)]);
    const { pages } = form.play(answers, { rounds: { person: 2 } });
    expect(pages.slice(-4)).toEqual(["job[2]", "size[2]", "kids[2]", "head[2]"]);
  },
);

test("after a repeat over items, a round is found by its place and not by its code", async () => {
  const form = await convert({
    survey: `
      type         | name   | label | loop.over    | calculation
      begin_repeat | person
      integer      | age    | Age
      end_repeat
      begin_repeat | chosen |       | ${ONE_ADULT}
      text         | job    | Job
      end_repeat
      calculate    | works  |       |              | \${job}
      calculate    | years  |       |              | \${chosen.age}
      begin_repeat | offer  |       | prices
      integer      | packs  | Packs
      end_repeat
      calculate    | second |       |              | indexed-repeat(\${packs}, \${offer}, 2)`,
    choices: "list_name | name | label\nprices | 149 | €1.49\nprices | 199 | €1.99",
    quotas: "id | when | target\nolder | ${chosen.age} >= 35 | 1",
  });
  const answers = { "age[1]": 9, "age[2]": 40, job: "Baker", "packs[149]": 6, "packs[199]": 3 };
  const play = (quotaCounts) => form.play(answers, { rounds: { person: 2 }, quotaCounts });

  expect(form.lines).toEqual([]);
  expect(play({})).toMatchObject({
    variables: { works: "Baker", years: 40, second: 3 },
    cells: ["older"],
  });
  expect(play({ older: 1 }).outcome).toBe("quota_full");
});
