import { act, fireEvent, screen } from "@testing-library/react-native";

import { renderInterview } from "../../__tests__/render-interview";

const clock = { now: () => Date.now(), monotonic: () => Date.now() };
const puzzle = { id: "Q", type: "ad_puzzle", text: "Known?", mediaRefs: ["advert.jpg"] };

const button = (name) => screen.getByRole("button", { name });
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

async function loadedPuzzle() {
  const interview = await renderInterview({ questions: [puzzle], device: { clock } });
  expect(button("Start")).toBeDisabled();
  fireEvent(screen.getByLabelText("Advert"), "display");
  return interview;
}

async function start() {
  fireEvent.press(button("Start"));
  await pass(1000);
}

beforeEach(() => jest.useFakeTimers());

it("times a puzzle from its first tile to the finger's landing, and only once", async () => {
  const { question } = await loadedPuzzle();
  await start();
  for (const ms of [1000, 1000, 345]) await pass(ms);
  fireEvent(button("I recognise it"), "touchStart");
  await pass(60_000);
  expect(question("Q")).toMatchObject({
    value: { recognized: true, tilesShown: 3, tilesTotal: 16 },
    timingMs: 2345,
  });
});

it("shows nothing until the disk has the stimulus as spent", async () => {
  const { interviewStore } = await loadedPuzzle();
  let written;
  interviewStore.save.mockImplementation(async ({ working }) => {
    if (working.progress.Q.spent) await new Promise((resolve) => (written = resolve));
  });
  await start();
  await pass(5000);
  expect(screen.getByLabelText("Advert")).not.toBeVisible();
  await act(async () => written());
  expect(screen.getByLabelText("Advert")).toBeVisible();
});

it("is not used up by a start that could not be saved", async () => {
  const { interviewStore, question } = await loadedPuzzle();
  interviewStore.save.mockRejectedValue(new Error("The disk is full"));
  await start();
  expect(screen.getByLabelText("Advert")).not.toBeVisible();
  expect(question("Q")).toMatchObject({ missing: null, progress: { spent: false } });

  interviewStore.save.mockResolvedValue(undefined);
  await start();
  expect(screen.getByLabelText("Advert")).toBeVisible();
});

it("stops a page's time limit while the menu lies over it", async () => {
  const pages = [
    { id: "look", text: "Look at this", maxSec: 5 },
    { id: "then", text: "Then" },
  ];
  const { run } = await renderInterview({ pages, device: { clock } });
  await pass(2000);
  fireEvent.press(button("Interview options"));
  await pass(10_000);
  expect([run.page().id, run.timeLeft().untilTimeUp]).toEqual(["look", 3000]);
});
