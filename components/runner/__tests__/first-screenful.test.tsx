import { firstScreenful } from "../first-screenful";

const page = [5, 6, 5].map((count) => ({ options: Array(count).fill({}), required: true }));

it("draws first only the questions and options that reach into the screen", () => {
  expect(firstScreenful(page, 660, false)).toEqual([10, 3]);
  expect(firstScreenful(page, 300, true)).toEqual([6]);
  expect(firstScreenful(page, 0, false)).toEqual([0]);
});
