const path = require("node:path");

/** Libraries that ship only ES modules, which Jest has to transform. */
const ES_MODULES =
  "@noble|p-[a-z-]+|pretty-bytes|yocto-queue|is-network-error|immer|@reduxjs|react-redux|" +
  "@observablehq|d3|d3-[a-z-]+|internmap|delaunator|robust-predicates|isoformat|" +
  "linkedom|boolbase|css-select|css-what|cssomnom|dom-serializer|dom[a-z]+|entities|html-escaper|nth-check";

const nodeProject = {
  rootDir: path.join(__dirname, "..", ".."),
  testEnvironment: "node",
  transform: { "\\.[mc]?[jt]sx?$": ["@swc/jest", { jsc: { target: "es2022" } }] },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES})/)`],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
};

module.exports = { ES_MODULES, nodeProject };
