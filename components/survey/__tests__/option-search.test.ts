import { createOptionSearch } from "../basic/option-search";

const LABELS = [
  "Coca Cola",
  "Red Bull",
  "Şanlıurfa",
  "Łódź",
  "Tromsø",
  "Đà Nẵng",
  "McDonald’s",
  "Dr. Pepper",
  "7-Up",
];
const search = createOptionSearch(LABELS.map((label) => ({ code: label, label })));

test.each(
  [
    "coca-cola",
    "redbull",
    "sanliurfa",
    "lodz",
    "tromso",
    "da nang",
    "mcdonald's",
    "pepper dr",
    "७up",
  ].map((typed, at) => [typed, LABELS[at]]),
)("%s finds %s", (typed, label) => {
  expect(search(typed).map((option) => option.label)).toEqual([label]);
});
