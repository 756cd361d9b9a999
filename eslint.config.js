const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const globals = require("globals");
const typescript = require("typescript-eslint");

const TESTS = ["**/__tests__/**", "e2e/**", "bench/**", "soak/**"];
const UI_LIBRARIES = "^@?(react|expo)";
const FIREBASE = "^firebase";

/** From the top down: a layer may import only the layers below it. */
const LAYERS = [
  ["dev"],
  ["app"],
  ["components"],
  ["hooks"],
  ["contexts"],
  ["constants/wording"],
  ["store"],
  ["lib/services"],
  ["lib/db", "lib/api", "lib/device"],
];

/** The shared folders of `components/`, from the top down. They import no screen's own parts. */
const COMPONENT_LAYERS = ["survey", "media", "gestures", "ui"];

/** The functions and the host tool share `server/`, and the app imports none of the three. */
const SERVER_SIDE = ["functions", "host", "server"];

const restrict = (folders, above, libraries = []) => ({
  files: folders.map((folder) => `${folder}/**`),
  ignores: TESTS,
  rules: {
    "no-restricted-imports": [
      "error",
      {
        patterns: [
          { regex: `^@/(${above.join("|")})/`, message: "Imports point down the layers." },
          ...libraries.map((regex) => ({ regex, message: "This layer must not depend on it." })),
        ],
        paths: ["date-fns", "@expo/vector-icons", "firebase/firestore"].map((name) => ({
          name,
          message: "Import the one part that is needed, to keep the bundle small.",
        })),
      },
    ],
  },
});

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "functions/lib", "test-results", "playwright-report"]),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: "error" },
    // The compiler checks imports, and these rules parse every library to do it again.
    rules: {
      "import/namespace": "off",
      "import/default": "off",
      "import/named": "off",
      "import/export": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.js", ...TESTS],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    // Playwright reads which fixtures are needed from this pattern, even when there are none.
    files: ["e2e/**"],
    rules: { "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: ["**/*.ts", "**/*.tsx"],
    ignores: TESTS,
    languageOptions: {
      parser: typescript.parser,
      parserOptions: { project: "./tsconfig.json", tsconfigRootDir: __dirname },
    },
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/ban-ts-comment": "error",
      // A promise that nobody awaits is a failed save that nobody sees.
      "@typescript-eslint/no-floating-promises": "error",
    },
  },
  ...LAYERS.slice(1).map((folders, index) =>
    restrict(folders, [...LAYERS.slice(0, index + 1).flat(), ...SERVER_SIDE]),
  ),
  ...COMPONENT_LAYERS.map((folder, index) => {
    const allowed = COMPONENT_LAYERS.slice(index).join("|");
    const above = ["dev", "app", `components(?!/(${allowed})\\b)`, ...SERVER_SIDE];
    return restrict([`components/${folder}`], above);
  }),
  restrict(["functions"], [...LAYERS.flat(), "host"], [UI_LIBRARIES]),
  restrict(["host"], [...LAYERS.flat(), "functions"], [UI_LIBRARIES]),
  restrict(["server"], [...LAYERS.flat(), "functions", "host"], [UI_LIBRARIES]),
  restrict(["lib/protocol", "utils"], [...LAYERS.flat(), ...SERVER_SIDE], [UI_LIBRARIES, FIREBASE]),
  restrict(
    ["lib/engine"],
    [...LAYERS.flat(), ...SERVER_SIDE, "lib/protocol"],
    [UI_LIBRARIES, FIREBASE],
  ),
  {
    files: ["lib/engine/**"],
    ignores: TESTS,
    rules: {
      "no-restricted-properties": [
        "error",
        { object: "Math", property: "random", message: "Draw from the interview's seed." },
        { object: "Date", property: "now", message: "The engine is handed its clock." },
        { object: "performance", property: "now", message: "The engine is handed its clock." },
      ],
    },
  },
  {
    files: ["app/**", "components/**", "hooks/**"],
    ignores: TESTS,
    rules: {
      "no-console": "error",
      "no-restricted-syntax": [
        "error",
        { selector: "Literal[value=/^#[0-9a-f]{3,8}$/i]", message: "Colours live in constants/." },
        {
          selector: "Property[key.name='fontSize'] > Literal",
          message: "Font sizes live in constants/.",
        },
      ],
    },
  },
]);
