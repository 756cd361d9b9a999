import { sampleNames } from "@/host/samples-folder";

import { TABLET } from "../support/browser";
import {
  expectFits,
  expectInView,
  LOW_PHONE,
  PHONE_ON_ITS_SIDE,
  resize,
  TEXT_AND_CONTROL,
} from "../support/fit";
import { expect, test } from "../support/fixtures";
import { button, chooseFromOptions } from "./respondent";
import { publishWholeSample, walkPages } from "./sample-walk";

const LONGEST_SCALE = 5;
const NAMES = sampleNames();

/** A long list or a grid may scroll, but its first choice or its first row's whole scale is in view. */
function mustBeInView({ type, options }) {
  if (type === "matrix") return ["[role=heading]", "[data-testid=control] [role$=group]"];
  const isLongList = (type === "single" || type === "multi") && options.length > LONGEST_SCALE;
  return isLongList ? ["[role=heading]", "[aria-checked]"] : TEXT_AND_CONTROL;
}

test.use({ viewport: LOW_PHONE, reducedMotion: "reduce" });

test("every page of every sample fits phones and tablets, either way up @layout", async ({
  page,
  app,
  agency,
}) => {
  test.slow();
  const projects = await Promise.all(NAMES.map((name) => publishWholeSample(agency, name)));
  const login = await agency.hire();
  await Promise.all(NAMES.map((name, at) => agency.assignSample(name, projects[at], login)));
  await app.signIn(login);
  await app.updateProjects();

  // A phone's list draws only the cards that are near, and a tablet has room for all of them.
  async function open(project) {
    await resize(page, TABLET);
    await app.projectCard(project).tap();
  }

  for (const project of projects) {
    await open(project);
    await app.startInterview(project);
    const visited = await walkPages(page, async ({ id, questions }, live) => {
      const [only] = questions.length === 1 ? questions : [];
      await expectFits(page, id, only ? mustBeInView(only) : []);
      if (!only?.required || only.value !== null) return;

      for (const size of [PHONE_ON_ITS_SIDE, LOW_PHONE]) {
        await resize(page, size);
        await live.evaluate(({ next }) => next());
        const message = await live.evaluate(({ state }) => state.get().page.questions[0].error);
        await expect(page.getByText(message, { exact: true }).last()).toBeInViewport({ ratio: 1 });
        await expectInView(page, mustBeInView(only).slice(1), `${id}, refused`);
      }
    });
    expect(visited).toEqual(expect.arrayContaining(project.pages.map(({ id }) => id)));
    await app.button("Back to project").tap();
    await app.button("Go back").tap();
  }

  await open(projects[0]);
  await app.button("New interview").tap();
  await resize(page, PHONE_ON_ITS_SIDE);
  await chooseFromOptions(page, "Break off");
  await expect(button(page, "Break off")).toBeInViewport({ ratio: 1 });
});
