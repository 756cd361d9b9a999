import { act, render, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";

import { createVersionRepository } from "@/lib/db/version.repository";
import { checkProject } from "@/lib/engine";
import { answerPages, onePerPage, yesNo } from "@/lib/services/interview/__tests__/tablet";

import { FieldlarkApp } from "../fieldlark-app";
import { offlineTablet, projectCard } from "./offline-tablet";

// A real timer of an animation or a list would fire between two steps of a test.
jest.useFakeTimers();

const PATIENT = { timeout: 30_000 };
const backListeners = new Set();
let tablet;

beforeEach(async () => {
  jest.spyOn(BackHandler, "addEventListener").mockImplementation((_, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
  const card = projectCard();
  tablet = await offlineTablet({ ...card, snapshot: { ...card.snapshot, selfCompletion: true } });
  const pages = onePerPage(yesNo("First"), yesNo("Second"));
  const { id, title, terms } = card;
  const { project } = checkProject({ id, title, ...terms, licensee: 1000, company: "Acme", pages });
  const versions = createVersionRepository(tablet.runtime.services.account().scope);
  await versions.save({ id: card.snapshot.id, contentHash: "hash", project, files: {} });
});

afterEach(() => tablet.switchOff());

/** Android closes the app when no listener takes the press. */
async function pressBack() {
  await act(async () => {
    expect([...backListeners].reverse().some((listener) => listener())).toBe(true);
  });
}

test("in a handed-over interview, the back button turns pages and never leaves them", async () => {
  const { runner, lock } = tablet.runtime.services.account();
  const { id, live } = await runner.start({ projectId: "survey" });
  await answerPages(live, { First: "1" });
  await lock.engage({ kind: "handover", projectId: "survey", interviewId: id });
  render(<FieldlarkApp runtime={tablet.runtime} />);
  await screen.findByTestId("question-Second", {}, PATIENT);

  await pressBack();
  await screen.findByTestId("question-First", {}, PATIENT);
  await pressBack();
  expect(screen.getByTestId("question-First")).toBeOnTheScreen();
  expect(screen.queryByText("Pause this interview?")).toBeNull();

  await act(() => lock.release());
  await pressBack();
  await screen.findByText("Pause this interview?", {}, PATIENT);
});

test("the back button does not leave a stand's welcome page", async () => {
  await tablet.runtime.services.account().lock.engage({ kind: "stand", projectId: "survey" });
  render(<FieldlarkApp runtime={tablet.runtime} />);
  await screen.findByText("Start the survey", {}, PATIENT);

  await pressBack();
  expect(screen.getByText("Start the survey")).toBeOnTheScreen();
  expect(screen.queryByText("New interview")).toBeNull();
});
