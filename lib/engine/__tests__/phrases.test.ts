import fc from "fast-check";

import { createPhrases } from "../phrases";

const pointsLeft = (project, language, counts) =>
  counts.map((count) => createPhrases(project, language)("pointsLeft", { count }));

test("a project's own phrases use the plural forms of their language", () => {
  const phrases = {
    pointsLeft: "{count} балла",
    pointsLeftOne: "{count} балл",
    pointsLeftMany: "{count} баллов",
  };
  expect(pointsLeft({ languages: ["ru"], phrases }, "ru", [1, 2, 5, 21])).toEqual([
    "1 балл",
    "2 балла",
    "5 баллов",
    "21 балл",
  ]);
});

test("a phrase for one that does not name the count is used for exactly one", () => {
  const project = { languages: ["fr"], phrases: { pointsLeftOne: "Plus qu’un !" } };
  expect(pointsLeft(project, "fr", [0, 1, 2])).toEqual([
    "Encore 0 point",
    "Plus qu’un !",
    "Encore 2 points",
  ]);
});

test("a regional variant has its own phrases, and otherwise those of its language", () => {
  const phrases = { next: { pt: "Seguinte", "pt-BR": "Próximo" }, back: { pt: "Voltar" } };
  const brazilian = createPhrases({ languages: ["es", "pt", "pt-BR"], phrases }, "pt-BR");
  expect(["next", "back", "finish"].map((key) => brazilian(key))).toEqual([
    "Próximo",
    "Voltar",
    "Finalizar",
  ]);
});

test("whatever a respondent types stays text inside a message", () => {
  const piece = fc.constantFrom("{label}", "{card}", "$t(next)", "$&", "$$", "<b>", "{", "}", "a");
  const text = fc.array(piece).map((pieces) => pieces.join(""));
  fc.assert(
    fc.property(text, text, (label, card) => {
      expect(createPhrases({})("takeOffCard", { label, card })).toBe(
        `Remove ${label} from ${card}`,
      );
    }),
    { seed: 22 },
  );
});
