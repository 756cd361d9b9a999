import { createReviewDraft } from "../review-draft";

const signature = { at: "2027-03-28T10:00:00Z", reviewer: "Hana" };
const cell = (part, before, after) => ({
  action: "correct",
  question: "SHELF",
  part,
  before,
  after,
});
const engine = async () => ({ apply: () => ({ effects: [] }) });

test("the cells of one grid are undone newest first", async () => {
  const saved = [cell("cola.price", "149", "1.49"), cell("tea.price", "20", "2")];
  const draft = createReviewDraft(saved, signature, engine);
  const undo = (question) => draft.add({ action: "undo", question, reason: "" });

  await expect(undo("SHELF.cola.price")).rejects.toThrow("later correction of SHELF.tea.price");
  await undo("SHELF");
  await undo("SHELF.cola.price");

  expect((await draft.finish()).added).toMatchObject([
    { undoes: 1, part: "tea.price", after: "20" },
    { undoes: 0, part: "cola.price", after: "149" },
  ]);
});
