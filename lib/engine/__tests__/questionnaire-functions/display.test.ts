import {
  ABCD,
  interview,
  matrix,
  multi,
  numeric,
  open,
  options,
  question,
  single,
} from "../scenario";

test("111, 112. lays options out in columns, or as pictures", () => {
  const packs = ABCD.map((item) => ({ ...item, imageRef: `${item.code}.png` }));
  const i = interview([
    multi("Q", { options: packs, params: { display: "pictures", optionColumns: 2 } }),
  ]);
  expect(i.view()).toMatchObject({
    params: { display: "pictures", optionColumns: 2 },
    options: packs,
  });
  expect(i.pass({ Q: ["b"] }).sent()).toEqual({ Q: ["b"] });
});

test("113. offers a long list with search, which an answer does not rebuild", () => {
  const towns = options(...Array(2000).keys());
  const i = interview([
    single("Q", { options: towns, rotate: "alphabetical", params: { search: true } }),
  ]);
  const before = i.view();
  expect(before.params.search).toBe(true);
  expect(i.give({ Q: 1999 }).view().options).toBe(before.options);
});

test.each(["stars", "faces"])("114. draws a scale as %s, from 1 to 5", (display) => {
  const i = interview([question("scale", "Q", { params: { display } })]);
  expect(i.view().params).toMatchObject({ display, min: 1, max: 5 });
  expect(i.refusal({ Q: 2.5 })).toMatch(/steps/);
  expect(i.pass({ Q: 5 }).sent()).toEqual({ Q: 5 });
});

test("115. has a recommendation scale from 0 to 10", () => {
  const i = interview([question("scale", "Q", { required: true, params: { display: "nps" } })]);
  expect(i.refusal({ Q: 11 })).toBe("Enter a number from 0 to 10");
  expect(i.pass({ Q: 0 }).sent()).toEqual({ Q: 0 });
});

test("116. gives each row of opposites both its ends", () => {
  const rows = [{ code: "age", label: "Modern", oppositeLabel: { en: "Dated", de: "Altmodisch" } }];
  const i = interview([matrix("Q", { options: rows })], { languages: ["de", "en"] });
  expect(i.view().options).toMatchObject([{ label: "Modern", oppositeLabel: "Altmodisch" }]);
  expect(i.pass({ Q: { age: 3 } }).sent()).toEqual({ Q: { age: "3" } });
});

test("117. takes typed columns, and asks for a price only where a product is listed", () => {
  const columns = options(
    { code: "listed", type: "yes_no" },
    { code: "price", type: "numeric", max: 20, onlyIf: "listed" },
    { code: "shelf", type: "single", options: options("top", "low"), onlyIf: "listed" },
    { code: "note", type: "open", optional: true },
  );
  const grid = matrix("Q", { required: true, options: options("a", "b"), params: { columns } });
  const i = interview([
    grid,
    open("END", { text: "{{count(Q.listed)}}, {{sum(Q.price)}}, {{Q.a.shelf}}" }),
  ]);
  const withPrice = (price) => ({
    Q: { a: { listed: true, price, shelf: "top" }, b: { listed: false, price: "9" } },
  });

  expect(i.refusal(withPrice(""))).toBe("1 row still needs an answer");
  expect(i.refusal(withPrice("199"))).toBe("A – PRICE: Enter at most 20");
  expect(i.view().errorCodes).toEqual(["a"]);
  expect(i.pass(withPrice("1,99")).sent().Q).toEqual({
    a: { listed: true, price: 1.99, shelf: "top" },
    b: { listed: false },
  });
  expect(i.view().plainText).toBe("1, 1.99, TOP");
});

test("118. puts a unit beside a number, and not into it", () => {
  const i = interview([
    single("CURRENCY"),
    numeric("Q", { params: { unit: "{{CURRENCY}}" } }),
  ]).pass({ CURRENCY: "d" });
  expect(i.view().params.unit).toBe("D");
  expect(i.pass({ Q: "4,50" }).sent().Q).toBe(4.5);
});

test("119. lets a picture be enlarged", () => {
  const i = interview([
    { id: "p", mediaRefs: ["map.png"], zoom: true },
    open("Q", { mediaRefs: ["ad.png"], zoom: true }),
  ]);
  expect(i.page()).toMatchObject({ zoom: true, illustrations: ["map.png"] });
  expect(i.pass().view()).toMatchObject({ zoom: true, illustrations: ["ad.png"] });
});
