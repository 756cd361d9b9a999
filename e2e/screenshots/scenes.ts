import { readFileSync } from "node:fs";
import path from "node:path";

import { DEMO_LOGIN } from "@/dev/test-logins";
import { setUpDemo } from "@/host/demo/set-up-demo";

import { SAMPLES } from "../support/agency";
import { respondent } from "../touch/respondent";

/** Starts an interview that has only this question of a sample, in that sample's design. */
async function openQuestion({ app, agency, page }, sample, id) {
  const file = path.join(SAMPLES, sample, "questionnaire.json");
  const { title, theme, languages, lists, pages } = JSON.parse(readFileSync(file, "utf8"));
  const question = pages.flatMap(({ questions = [] }) => questions).find((one) => one.id === id);
  const shown = [
    { id: "before", text: "Welcome" },
    { id: "shown", questions: [{ ...question, orderLike: undefined }] },
    { id: "after", text: "Thank you" },
  ];
  const definition = { title, theme, languages, lists, pages: shown };
  await app.arriveAt(await agency.publish(definition, path.dirname(file)), await agency.hire());
  await app.button("New interview").tap();
  await app.button("Next").tap();
  return respondent(page, id);
}

export async function projects({ app, agency }) {
  await setUpDemo(agency.host, { password: DEMO_LOGIN.password });
  await app.signIn(DEMO_LOGIN);
  await app.updateProjects();
}

export async function brands(session) {
  const { question } = await openQuestion(session, "brand-tracker", "KNOWN");
  for (const place of [0, 3]) await question.getByRole("checkbox").nth(place).tap();
}

export async function recording(session) {
  const { button } = await openQuestion(session, "advert-test", "MESSAGE");
  await button("Record").tap();
  await session.page.waitForTimeout(7000);
}

export async function ranking(session) {
  await openQuestion(session, "store-check", "STANDOUT");
}

export async function portfolio(session) {
  const { button, carryToSpot } = await openQuestion(session, "car-clinic", "POSITION");
  await carryToSpot(button(/^Compact A/), 0.3, 0.75);
  await carryToSpot(button(/^SUV B/), 0.38, 0.32);
  await carryToSpot(button(/^Saloon C/), 0.78, 0.22);
}

export async function marks(session) {
  const { question, tapSpot } = await openQuestion(session, "car-clinic", "EXTERIOR");
  await tapSpot(0.48, 0.4);
  await tapSpot(0.73, 0.68);
  await question.getByRole("radio", { name: "Dislike" }).tap();
  await tapSpot(0.12, 0.55);
}
