import { appLocale } from "@/utils/app-language";

test("no module keeps a text in a constant, where it would stay English", () => {
  const readers = new Set();
  const locale = appLocale.get();
  jest.spyOn(appLocale, "get").mockImplementation(() => {
    readers.add(new Error().stack.match(/(app|components|hooks)\/(?!__tests__)[\w/-]+\.tsx?/)?.[0]);
    return locale;
  });
  jest.requireActual("../fieldlark-app");
  expect([...readers]).toEqual([]);
});
