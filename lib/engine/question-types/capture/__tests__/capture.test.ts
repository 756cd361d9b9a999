import { checkProject } from "@/lib/engine";
import { personalData } from "@/lib/engine/questionnaire/personal";

import { ask, definitionOf } from "../../touch/__tests__/one-question";
import { snapshot, withoutPhoto, withPhoto } from "../snapshot";

const parts = (...lengths) => lengths.map((durationMs, at) => ({ mediaId: `m${at}`, durationMs }));

describe("audio_record", () => {
  it("holds all parts together to the limits, 120 s by default", () => {
    const give = (value) => ask("audio_record", { params: { minSec: 5 } }).give(value);
    expect(give(parts(2000, 2999))).toEqual({ refused: "Record at least 5 seconds" });
    expect(give(parts(2000, 3000))).toHaveProperty("sent");
    expect(give(parts(100_000, 20_001))).toEqual({ refused: "Record at most 120 seconds" });
  });

  it("refuses limits that cross", () => {
    const { problems } = checkProject(definitionOf("audio_record", { params: { minSec: 200 } }));
    expect(problems).toMatchObject([{ cause: "minSec 200 is above maxSec 120" }]);
  });
});

describe("snapshot", () => {
  it("takes one photo by default", () => {
    expect(ask("snapshot").give(["a", "b"])).toEqual({ refused: "Keep only 1 photo" });
  });

  it("marks a photo taken earlier for as long as that photo is there, in the export too", () => {
    const { run, view } = ask("snapshot", { params: { maxPhotos: 3, allowEarlier: true } });
    const give = ({ value, ...details }) => run.answer("Q", value, details);
    const stored = () => run.content().answers[0];

    give(withPhoto(view(), { id: "a", earlier: true, replaces: "" }));
    give(withPhoto(view(), { id: "b", earlier: true, replaces: "" }));
    give(withPhoto(view(), { id: "c", earlier: false, replaces: "a" }));
    expect(stored()).toMatchObject({ value: ["c", "b"], takenEarlier: ["b"] });
    expect(run.content().mediaIds).toEqual(["c", "b"]);
    const cells = snapshot.exportColumns(view()).map(({ read }) => read(stored().value, stored()));
    expect(cells).toEqual(["c", 0, "b", 1, null, null]);

    give(withoutPhoto(view(), "b"));
    expect(stored()).not.toHaveProperty("takenEarlier");
  });
});

describe("location", () => {
  it("takes a position that is worse than the aim, but none that was not measured", () => {
    const position = { latitude: 52.5, longitude: 13.4, accuracyM: 300, mocked: true };
    expect(ask("location").give(position)).toEqual({ sent: position });
    const { problems } = checkProject(definitionOf("location", { carry: true }));
    expect(problems).toMatchObject([{ cause: "does not work with location" }]);
  });
});

it("a signature is personal without being marked", () => {
  const { project } = checkProject(definitionOf("signature"));
  expect(personalData(project).questions).toEqual(new Set(["Q"]));
});
