import fc from "fast-check";

import { brandColors, darkPalette, lightPalette } from "../palettes";
import { projectPalette } from "../project-palette";

const PLAIN_SURFACES = ["page", "pageTint", "card", "raised"];
const SURFACES = [...PLAIN_SURFACES, "cardTint", "selected"];
const TONES = ["neutral", "brand", "success", "warning", "danger", "info"];

// WCAG's formula, written out so that the palette's own colour library is not its judge.
function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [low, high] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (high + 0.05) / (low + 0.05);
}

function unreadablePairs(palette) {
  const colors = { ...palette };
  for (const tone of TONES) {
    colors[`${tone} ink`] = palette[tone].ink;
    colors[`${tone} fill`] = palette[tone].fill;
  }
  const promises = [
    ["text", SURFACES, 4.5],
    ["textMuted", SURFACES, 4.5],
    ["onSelected", SURFACES, 4.5],
    ["link", PLAIN_SURFACES, 4.5],
    ["onFill", ["fill"], 4.5],
    ["accent", SURFACES, 3],
    ["onAccent", ["accent"], 3],
    ["controlOutline", SURFACES, 3],
    ["fillOutline", ["page"], 3],
    ...TONES.map((tone) => [`${tone} ink`, [`${tone} fill`, ...SURFACES], 4.5]),
  ];
  return promises.flatMap(([ink, grounds, ratio]) =>
    grounds
      .filter((ground) => !(contrast(colors[ink], colors[ground]) >= ratio))
      .map((ground) => `${ink} ${colors[ink]} on ${ground} ${colors[ground]}`),
  );
}

const anyColor = fc
  .tuple(fc.nat(255), fc.nat(255), fc.nat(255))
  .map((parts) => `#${parts.map((part) => part.toString(16).padStart(2, "0")).join("")}`);

describe("the app's palettes", () => {
  it("are readable in light and dark", () => {
    expect(unreadablePairs(lightPalette)).toEqual([]);
    expect(unreadablePairs(darkPalette)).toEqual([]);
  });

  it("keep the sign-in button's label readable along its gradient", () => {
    for (const end of brandColors.gradient) {
      expect(contrast(lightPalette.onFill, end)).toBeGreaterThanOrEqual(4.5);
    }
  });
});

describe("a project's palette", () => {
  it.each([
    ["pale yellow on white", "#FFF9C4", "#FFFFFF"],
    ["pale yellow on pale yellow", "#FFF9C4", "#FFF9C4"],
    ["near black on near black", "#111111", "#0A0A0A"],
    ["white on white", "#FFFFFF", "#FFFFFF"],
    ["black on black", "#000000", "#000000"],
    ["red on mid grey", "#FF0000", "#777777"],
    ["short hex", "#F80", "#FFF"],
  ])("is readable with %s", (_, primaryColor, backgroundColor) => {
    expect(unreadablePairs(projectPalette({ primaryColor, backgroundColor }))).toEqual([]);
  });

  it("is readable with any two colours", () => {
    fc.assert(
      fc.property(anyColor, anyColor, (primaryColor, backgroundColor) => {
        expect(unreadablePairs(projectPalette({ primaryColor, backgroundColor }))).toEqual([]);
      }),
      { seed: 10, numRuns: 500 },
    );
  });

  it("shows any two colours exactly, behind the logo and on Next, with readable bars", () => {
    fc.assert(
      fc.property(anyColor, anyColor, (primaryColor, backgroundColor) => {
        const palette = projectPalette({ primaryColor, backgroundColor });
        const bars = palette.bars ?? palette;
        expect(bars).toMatchObject({ page: backgroundColor, fill: primaryColor });
        expect(
          unreadablePairs(bars).filter(
            (pair) => /^\w+ #\w+ on (page|fill) /.test(pair) && !pair.startsWith("onSelected"),
          ),
        ).toEqual([]);
      }),
      {
        seed: 11,
        numRuns: 200,
        examples: [
          ["#ffffff", "#e60000"],
          ["#002b49", "#0082c3"],
        ],
      },
    );
  });

  it("leaves colours that already work exactly as the host chose them", () => {
    expect(projectPalette({ primaryColor: "#0b4f9e", backgroundColor: "#f7f5ef" })).toMatchObject({
      dark: false,
      page: "#f7f5ef",
      fill: "#0b4f9e",
      accent: "#0b4f9e",
      link: "#0b4f9e",
    });
  });

  it("keeps a yellow button yellow, under a dark label", () => {
    const palette = projectPalette({ primaryColor: "#ffd400", backgroundColor: "#ffffff" });
    expect(palette).toMatchObject({ fill: "#ffd400", onFill: "#000000" });
  });
});
