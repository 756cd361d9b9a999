import { readdirSync } from "node:fs";
import path from "node:path";

import { PHRASES } from "@/lib/engine/phrases/all-phrases";
import { createTranslators } from "@/lib/engine/text/translator";
import { APP_LANGUAGES, appLocale, resolveLocale } from "@/utils/app-language";

import { formatBytes, formatDay, formatMoment } from "../wording/formats";
import { syncWording } from "../wording/sync";

jest.mock("@/lib/engine/text/translator", () => ({
  createTranslators: jest.fn(jest.requireActual("@/lib/engine/text/translator").createTranslators),
}));

const requireAll = (folder) =>
  readdirSync(path.join(__dirname, folder))
    .filter((name) => name.endsWith(".ts"))
    .map((name) => jest.requireActual(`${folder}/${name}`));

requireAll("../wording");
const catalogues = [PHRASES, ...createTranslators.mock.calls.map(([catalogue]) => catalogue)];

const formsOf = (text) => (typeof text === "string" ? [text] : Object.values(text));
const slotsOf = (form) =>
  [...new Set(form.match(/\{\w+\}/g))]
    .filter((s) => s !== "{count}")
    .sort()
    .join();

const device = (...tags) =>
  tags.map((tag) => ({ languageCode: tag.split("-")[0], regionCode: tag.split("-")[1] ?? null }));
const speak = (tag) => appLocale.set(resolveLocale(null, device(tag)));

afterEach(() => speak("en"));

test("every text has every language, with the same slots as in English", () => {
  const messages = catalogues.flatMap((catalogue) => Object.entries(catalogue));
  const faulty = messages.flatMap(([key, message]) => {
    const slots = slotsOf(formsOf(message.en).at(-1));
    const isFaulty = (form) => !form || slotsOf(form) !== slots;
    return APP_LANGUAGES.filter((code) => formsOf(message[code]).some(isFaulty)).map(
      (code) => `${key} (${code})`,
    );
  });
  expect(messages.length).toBeGreaterThan(500);
  expect(faulty).toEqual([]);
});

test("no two files of phrases use the same name", () => {
  const names = requireAll("../../lib/engine/phrases")
    .flatMap((file) => Object.entries(file))
    .flatMap(([name, phrases]) => (name.endsWith("Phrases") ? Object.keys(phrases) : []));
  expect(names.sort()).toEqual(Object.keys(PHRASES).sort());
});

test.each([
  [null, ["de-AT", "en-US"], "de"],
  [null, ["tr-TR", "fr-FR"], "fr"],
  [null, ["ja-JP"], "en"],
  ["ar", ["de-DE"], "ar"],
])("the choice %s on a device with %j gives %s", (chosen, tags, language) => {
  expect(resolveLocale(chosen, device(...tags)).language).toBe(language);
});

test("plurals follow each language's own rules", () => {
  speak("ar-EG");
  expect([1, 2, 3, 11, 103].map((count) => syncWording.notSent({ count }))).toEqual([
    "لم تُرسل مقابلة واحدة",
    "لم تُرسل مقابلتان",
    "لم تُرسل 3 مقابلات",
    "لم تُرسل 11 مقابلة",
    "لم تُرسل 103 مقابلات",
  ]);
  speak("fr-FR");
  expect(syncWording.answerCount({ count: 0 })).toBe("0 réponse");
});

test("dates and numbers follow the language and the device's region", () => {
  const time = new Date("2027-03-28T14:05").getTime();
  speak("de-DE");
  expect(syncWording.answerCount({ count: 5000 })).toBe("5.000 Antworten");
  expect([formatDay("2027-03-28"), formatMoment(time, time), formatBytes(1_500_000)]).toEqual([
    "28. März 2027",
    "Heute, 14:05",
    "1,5 MB",
  ]);
  speak("fr-FR");
  expect(formatBytes(1_500_000)).toBe("1,5 Mo");
  speak("en-US");
  expect(formatDay("2027-03-28")).toBe("Mar 28, 2027");
});
