import { numeric, open } from "../scenario";

export const PERSON = {
  id: "person",
  questions: [open("NAME", { required: true }), numeric("AGE", { params: { max: 120 } })],
};

export const members = (loop = {}, more = {}) => ({
  id: "members",
  pages: ["person"],
  loop: { open: true, label: "NAME", itemName: "Person", ...loop },
  ...more,
});

export const TRIPS = { id: "trips", pages: ["KM"], loop: { open: true, itemName: "Trip" } };

/** Adds a round for each argument, which has the answers of its pages. */
export function add(i, ...rounds) {
  for (const pages of rounds) {
    expect(i.run.addRound()).toBe(true);
    i.pass(...[pages].flat());
  }
  return i;
}

export const cards = (i) =>
  i.page().roster.cards.map(({ name, done }) => (done ? name : `${name}?`));

export const FAMILY = [
  { NAME: "Maria", AGE: 41 },
  { NAME: "Tom", AGE: 9 },
  { NAME: "Ines", AGE: 70 },
];
