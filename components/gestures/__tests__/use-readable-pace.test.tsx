import { renderHook } from "@testing-library/react-native";

import { useReadablePace } from "../use-readable-pace";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** A finger passes the values from 1 to `last`, one every `stepMs`. */
function slide(last, stepMs) {
  const shown = [];
  const pace = renderHook(() => useReadablePace((value) => shown.push(value))).result.current;
  for (let value = 1; value <= last; value++) {
    pace(value);
    jest.advanceTimersByTime(stepMs);
  }
  return { shown, pace };
}

test("a slow finger sees every value", () => {
  expect(slide(5, 100).shown).toEqual([1, 2, 3, 4, 5]);
});

test("a sweep shows a few values, and soon the one where it stops", () => {
  const { shown } = slide(60, 16);
  expect(shown).toHaveLength(3);
  jest.advanceTimersByTime(140);
  expect(shown.at(-1)).toBe(60);
});

test("nothing shows after the release", () => {
  const { shown, pace } = slide(3, 16);
  pace(null);
  expect(shown).toEqual([null]);
  jest.advanceTimersByTime(1000);
  expect(shown).toEqual([null]);
});
