import { act, fireEvent, screen } from "@testing-library/react-native";
import { Image } from "expo-image";
import { AccessibilityInfo } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { Slider } from "@/components/gestures/slider";

import { renderInterview } from "../../__tests__/render-interview";

// A real timer of an animation or a list would fire between two steps of a test.
jest.useFakeTimers();

// The library's own stand-in ignores which scroll view it is given, and a ranking needs its own.
jest.mock("react-native-keyboard-controller", () => ({
  ...jest.requireActual("react-native-keyboard-controller/jest"),
  KeyboardAwareScrollView: jest.requireActual("react-native-reorderable-list").ScrollViewContainer,
}));

const named = (...labels) => labels.map((label) => ({ code: label.toLowerCase(), label }));
const options = named("Tea", "Juice");
const columns = named("Good", "Bad");

const QUESTIONS = {
  slidebar: { params: { min: 0, max: 1, step: 0.1 } },
  point_allocation: { options, params: { totalPoints: 10, step: 5 } },
  ranking: { options },
  stack_matrix: { options, params: { columns } },
  product_compare: { options, params: { min: 0, max: 100 } },
  product_rank_scale: { options, params: { min: 0, max: 100 } },
  portfolio: { options, params: { gridAxes: { x: { low: "Cheap", high: "Dear" } } } },
  mapping: { options },
  association: { options, params: { columns } },
  poi: { mediaRefs: ["shelf.jpg"], params: { maxMarks: 1 } },
  feature_mark: { mediaRefs: ["shelf.jpg"] },
  marker: { options: columns, mediaRefs: ["shelf.jpg"], params: { passage: "Fresh and cold" } },
};

async function show(type) {
  const interview = await renderInterview({
    questions: [{ id: "Q1", type, text: "Well?", ...QUESTIONS[type] }],
  });
  for (const picture of screen.UNSAFE_queryAllByType(Image)) {
    await act(async () => picture.props.onLoad?.({ source: { width: 400, height: 300 } }));
  }
  return () => interview.question("Q1");
}

async function press(...names) {
  for (const name of names) await act(async () => fireEvent.press(screen.getByLabelText(name)));
}

const swipe = (name, actionName) =>
  act(async () =>
    fireEvent(screen.getByRole("adjustable", { name }), "accessibilityAction", {
      nativeEvent: { actionName },
    }),
  );

/** The plain functions that a worklet calls. A browser runs them; a phone's UI thread crashes. */
function plainCallsIn(worklet) {
  if (!worklet.__workletHash) return [worklet.name];
  return Object.entries(worklet.__closure)
    .filter(([name]) => name !== "scheduleOnRN" && worklet.__initData.code.includes(`${name}(`))
    .flatMap(([, captured]) => (typeof captured === "function" ? plainCallsIn(captured) : []));
}

test.each(Object.keys(QUESTIONS))("the gestures of %s can run on the UI thread", async (type) => {
  await show(type);
  const callbacks = screen
    .UNSAFE_getAllByType(GestureDetector)
    .flatMap(({ props }) => props.gesture.toGestureArray())
    .flatMap(({ handlers }) => Object.values(handlers))
    .filter((handler) => typeof handler === "function");
  expect(callbacks.length).toBeGreaterThan(0);
  expect(callbacks.flatMap(plainCallsIn)).toEqual([]);
});

describe("a screen reader", () => {
  test("steps a slider from where it rests, and hears the value", async () => {
    const question = await show("slidebar");
    expect(screen.getByRole("adjustable")).toHaveAccessibilityValue({ text: "Not set yet" });
    await swipe("Well?", "decrement");
    await swipe("Well?", "decrement");
    expect(question().value).toBe(0.3);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith("Set to 0.3");
  });

  test("cannot give more points than are left", async () => {
    const question = await show("point_allocation");
    for (const name of ["Tea", "Juice", "Juice"]) await swipe(name, "increment");
    expect(question().value).toEqual({ tea: 5, juice: 5 });
  });

  test.each([
    ["ranking", ["Juice, place 2 of 2", "Move Juice up"], ["juice", "tea"]],
    ["stack_matrix", ["Bad"], { tea: "bad" }],
    ["product_compare", ["Tea", "Place in the middle", "Move Tea left"], { tea: 49 }],
    [
      "product_rank_scale",
      ["Tea", "Place in the middle", "Juice", "Place in the middle", "Move Juice up"],
      { tea: 50, juice: 51 },
    ],
    ["portfolio", ["Tea", "Place in the middle", "Move Tea up"], { tea: { x: 0.5, y: 0.45 } }],
    ["association", ["Good", "Tea: Good", "Juice: Good"], { tea: ["good"], juice: ["good"] }],
    ["feature_mark", ["Add a mark", "Move Mark 1 right"], [{ x: 0.55, y: 0.5 }]],
    [
      "marker",
      ["cold", "Bad", "Add a mark", "Make Mark 1 larger"],
      {
        passages: [{ start: 10, end: 14, text: "cold", code: "good" }],
        areas: [{ x: 0.375, y: 0.375, width: 0.25, height: 0.25, code: "bad" }],
      },
    ],
  ])("answers %s, and undoes every step", async (type, presses, value) => {
    const question = await show(type);
    await press(...presses);
    expect(question().value).toEqual(value);
    await press(...presses.map(() => "Undo"));
    expect(question().value).toBeNull();
  });
});

test("two fingers that reach for the same points cannot both have them", async () => {
  const question = await show("point_allocation");
  for (const at of [0, 1]) {
    await act(async () => screen.UNSAFE_getAllByType(Slider)[at].props.onChange(10));
  }
  expect(question().value).toEqual({ tea: 10, juice: 0 });
});

test("a removed pin comes back with its comment", async () => {
  const question = await show("poi");
  await press("Add a mark");
  await act(async () => fireEvent.changeText(screen.getByLabelText("Comment on pin 1"), "Dusty"));
  await press("Remove Mark 1", "Undo");
  expect(question().value).toEqual([{ x: 0.5, y: 0.5, comment: "Dusty" }]);
  expect(screen.queryByLabelText("Add a mark")).toBeNull();
});

test("a picture that cannot be shown takes no marks, and can be skipped", async () => {
  const question = await show("feature_mark");
  await act(async () => screen.UNSAFE_getByType(Image).props.onError());
  expect(screen.queryByLabelText("Add a mark")).toBeNull();
  await act(async () => fireEvent.press(screen.getByText("Skip this question")));
  expect(question()).toMatchObject({ value: null, missing: "unplayable" });
});
