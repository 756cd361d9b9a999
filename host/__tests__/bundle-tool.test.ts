import { spawnSync } from "node:child_process";
import { mkdtempSync, realpathSync, rmSync, statSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const root = realpathSync(mkdtempSync(path.join(tmpdir(), "bundle-tool-")));
afterAll(() => rmSync(root, { recursive: true }));

const write = (name, text) => writeFileSync(path.join(root, name), text);
const keptAt = () => statSync(path.join(root, ".cache/host-tool")).ctimeMs;

function start() {
  const script = "require(process.argv[1]).bundleTool(...process.argv.slice(2)).then((t) => t())";
  const args = [path.join(__dirname, "../bundle-tool.js"), root, path.join(root, "cli.ts")];
  return spawnSync(process.execPath, ["-e", script, ...args], { encoding: "utf8" }).stdout.trim();
}

test("the bundle is kept until an imported file changes or the kept copy is damaged", () => {
  write("package.json", "{}");
  write("tsconfig.json", "{}");
  write("cli.ts", 'import { word } from "./word"; console.log(word);');
  write("word.ts", 'export const word = "one";');
  expect(start()).toBe("one");
  const first = keptAt();
  expect([start(), keptAt()]).toEqual(["one", first]);

  write("word.ts", 'export const word = "two";');
  expect(start()).toBe("two");

  write(".cache/host-tool", "half a file");
  expect(start()).toBe("two");
});
