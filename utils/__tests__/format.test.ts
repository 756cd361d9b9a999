import { countOf } from "../format";

it("counts in singular and plural", () => {
  expect([0, 1, 5000].map((count) => countOf(count, "file"))).toEqual([
    "0 files",
    "1 file",
    "5,000 files",
  ]);
});
