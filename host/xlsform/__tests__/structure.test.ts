import { convert } from "./forms";

test("repeats become loops and rosters, whose aggregates treat blanks as ODK does", async () => {
  const form = await convert({
    survey: `
      type         | name    | label   | relevant           | calculation | repeat_count | choice_filter
      integer      | size    | Size
      begin repeat | person  | Person  |                    |             | \${size}
      text         | name    | Name
      integer      | age     | Age
      note         | older   | Older   | \${age} > indexed-repeat(\${age}, \${person}, position(..) - 1)
      begin repeat | trip    | Trip    | \${age} > 5
      decimal      | km      | How far
      calculate    | number  |         |                    | concat(position(../..), '.', position(..))
      end repeat
      calculate    | total   |         |                    | sum(\${km})
      end repeat
      calculate    | years   |         |                    | sum(\${age})
      calculate    | people  |         |                    | count(\${age})
      calculate    | minors  |         |                    | count(\${person}[not(age >= 18)])
      calculate    | names   |         |                    | join(', ', \${name})
      select_one \${name} | who | Who  |                    |             |              | \${age} >= 18
      note         | hello   | Hello   | \${who} = 'Mia'`,
  });
  const { pages, variables, order } = form.play(
    {
      size: 3,
      "name[1]": "Tom",
      "age[1]": 4,
      "name[2]": "Mia",
      "age[2]": 40,
      "name[3]": "Ben",
      "km[2][1]": 1.5,
      "km[2][2]": 2,
      who: "2",
    },
    { rounds: { "trip[2]": 2 } },
  );

  expect(form.lines).toEqual([]);
  expect(pages.filter((page) => /older|hello/.test(page))).toEqual(["older[2]", "hello"]);
  expect(order.who).toEqual(["2"]);
  expect(variables).toMatchObject({
    "total[2]": 3.5,
    "number[2][2]": "2.2",
    years: null,
    people: 3,
    minors: 2,
    names: "Tom, Mia, Ben",
  });
});

test("a field-list is one page, simple constraints are limits, and a required note blocks", async () => {
  const form = await convert({
    survey: `
      type        | name  | label        | appearance | constraint        | constraint_message | relevant              | required | default
      begin group | money | Money        | field-list
      integer     | total | Total        |            | . > 0 and . <= 99 | From 1 to 99       |                       | yes
      integer     | food  | Food         |            | . <= \${total}     | Only \${total}
      note        | wrong | All on food? |            |                   |                    | \${food} = \${total}    | yes
      date        | day   | Day          |            | . < today()       |                    |                       |          | 2027-01-31
      end group`,
  });

  expect(form.project.pages).toMatchObject([{ id: "money", title: "Money" }]);
  expect(form.question("total").params).toEqual({ min: 1, max: 99, decimals: 0 });
  expect(form.question("day").params).toEqual({ max: "today - 1" });
  expect(form.play({ total: 100, food: 0 }).errors.total).toBe("From 1 to 99");
  expect(form.play({ total: 5, food: 6 }).errors).toEqual({ food: "Only 5" });
  expect(Object.keys(form.play({ total: 5, food: 5 }).errors)).toEqual(["wrong"]);
  expect(form.play({ total: 5, food: 4 }).answers).toEqual({
    total: 5,
    food: 4,
    day: "2027-01-31",
  });
});

test("choices are filtered, also from a file and under shared codes", async () => {
  const form = await convert(
    {
      survey: `
        type                            | name   | label  | choice_filter     | calculation | parameters
        select_one region or_other      | region | Region |                   |             | randomize=true
        select_one town                 | town   | Town   | region = \${region}
        select_one_from_file stores.csv | store  | Store  | area = \${region}  |             | value=id label=title
        calculate                       | tills  |        |                   | pulldata('stores', 'tills', 'id', \${store}) * 1`,
      choices: `
        list_name | name    | label   | region
        region    | north   | North
        region    | south   | South
        town      | newtown | Newtown | north
        town      | newtown | Newtown | south
        town      | port    | Port    | north`,
    },
    { "stores.csv": "id,title,area,tills\n007,Quay,south,4\n008,Hill,north,9\n" },
  );
  const south = form.play({ region: "south", store: "007" });

  expect(form.lines).toEqual([]);
  expect(south).toMatchObject({
    order: { town: ["newtown"], store: ["007"] },
    variables: { tills: 4 },
  });
  expect(form.project.lists.stores).toMatchObject({
    file: "stores.csv",
    code: "id",
    label: "title",
  });
  expect(form.question("region").rotate).toBe("random");
  expect(form.play({ region: "other", region_other: "Isles" }).answers).toEqual({
    region: "other",
    region_other: "Isles",
  });
});

test("a barcode may be of any kind, as in ODK", async () => {
  const form = await convert({ survey: "type | name | label\nbarcode | ticket | Ticket" });
  expect(form.question("ticket").type).toBe("barcode");
  expect(form.play({ ticket: "A-17" })).toMatchObject({
    outcome: "complete",
    answers: { ticket: "A-17" },
  });
});

test("texts keep their languages, emphasis and inserted answers", async () => {
  const form = await convert({
    survey: `
      type | name       | label::English (en)                               | label::Deutsch | hint  | media::image
      text | first_name | <span style="color:red">__Your__</span> {{name}}? | Name?          | Print
      note | hello      | # Hello \${first_name} &amp; co                    | _Hallo_        |       | wave.png`,
    settings: "form_title | default_language\nGreeting | Deutsch",
  });

  expect(form.project).toMatchObject({ id: "form", title: "Greeting", languages: ["de", "en"] });
  expect(form.question("first_name")).toMatchObject({
    text: { en: "**Your** {\u2060{name}}?" },
    instruction: { de: "Print" },
  });
  expect(form.project.pages[1]).toMatchObject({
    text: { en: "**Hello {{first_name}} & co**", de: "*Hallo*" },
    mediaRefs: ["wave.png"],
  });
});

test("our own types, properties, quotas and theme are reached by their names", async () => {
  const form = await convert({
    survey: `
      type               | name   | label  | parameters                   | params.maxLabel | Dont Know | screenOutIf
      integer            | age    | Age    |                              |                 | yes       | \${age} < 18
      slidebar           | appeal | Appeal | max=10 minLabel="Not at all" | Very much
      matrix brand grade | grades | Grades
      multi brand        | known  | Known`,
    choices: `
      list_name | name | label | exclusive
      brand     | a    | Acme
      brand     | none | None  | yes
      grade     | 1    | Good`,
    settings:
      "form_id | theme.primaryColor | fieldEnd | interviewers\ncars | #112233 | 31.12.2030 | anna, ben",
    quotas: "id | when | target\nyoung | ${age} < 35 | 50",
  });

  expect(form.lines).toEqual([]);
  expect(form.project).toMatchObject({
    id: "cars",
    theme: { primaryColor: "#112233" },
    fieldEnd: "2030-12-31",
    interviewers: ["anna", "ben"],
    quotas: [{ id: "young", when: "age < 35", target: 50 }],
  });
  expect(form.question("age").dontKnow).toBe(true);
  expect(form.question("appeal").params).toMatchObject({
    max: 10,
    minLabel: "Not at all",
    maxLabel: "Very much",
  });
  expect(form.play({ age: 17 }).outcome).toBe("screened_out");
  expect(form.play({ age: 20, grades: { a: "1" }, known: ["a", "none"] })).toMatchObject({
    cells: ["young"],
    answers: { grades: { a: "1" }, known: ["none"] },
  });
});

test("a store audit reads its assignment, and has a typed grid over a file", async () => {
  const form = await convert(
    {
      survey: `
        type                      | name  | label                      | relevant                     | parameters
        matrix products.csv facts | shelf | Shelf                      |                              | value=EAN label=Product scan=yes
        integer                   | tills | Tills at \${assignment.label} | \${assignment.floor} > 500`,
      choices: "list_name | name | label | type | max\nfacts | price | Price | numeric | 20",
      settings: `form_id | assignments.fields | variables\naudit | {"floor": "number"} | [{"id": "twice", "value": "tills * 2"}]`,
    },
    { "products.csv": "EAN;Product\n0012;Juice\n" },
  );
  const inStore = (floor, price) =>
    form.play({ shelf: { "0012": { price } }, tills: 3 }, { assignment: { id: "S1", floor } });

  expect(form.lines).toEqual([]);
  expect(inStore(900, 2.5)).toMatchObject({
    answers: { shelf: { "0012": { price: 2.5 } } },
    variables: { twice: 6 },
  });
  expect([inStore(100, 2.5).pages, inStore(100, 25).outcome]).toEqual([["shelf"], "blocked"]);
});
