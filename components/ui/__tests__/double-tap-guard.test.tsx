import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { duration } from "@/constants/tokens";

import { Button, ConfirmDialog, DoubleTapGuard, ignoreAllTaps } from "..";

jest.useFakeTimers();

const page = (asking) => (
  <DoubleTapGuard>
    <ConfirmDialog visible={asking} title="Delete?" confirmLabel="Delete" />
  </DoubleTapGuard>
);
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const covers = () => screen.queryAllByTestId("tap-cover", { includeHiddenElements: true });

/** Whether the guard takes the touch away from what lies under it. */
function touch(pageX, pageY) {
  const { props } = screen.getAllByTestId("tap-guard").at(-1);
  return props.onStartShouldSetResponderCapture({ nativeEvent: { pageX, pageY } });
}

it("covers the tapped spot for a moment, in a dialog that opens and under one that closes", async () => {
  render(page(false));
  touch(300, 500);
  expect(covers()).toHaveLength(0);

  screen.rerender(page(true));
  expect(covers()).toHaveLength(2);
  expect(covers()[0]).toHaveStyle({ start: 268, top: 468, width: 64, height: 64 });
  await pass(duration.doubleTap);
  expect(covers()).toHaveLength(0);

  touch(100, 400);
  screen.rerender(page(false));
  await pass(duration.doubleTap - 1);
  expect(covers().at(-1)).toHaveStyle({ start: 68, top: 368 });
  await pass(1);
  expect(covers()).toHaveLength(0);
});

it("takes a second tap that a busy phone aimed at the button, and no tap elsewhere", async () => {
  render(
    <DoubleTapGuard>
      <Button label="Next" onPress={jest.fn()} />
    </DoubleTapGuard>,
  );
  expect(touch(300, 500)).toBe(false);
  fireEvent.press(screen.getByRole("button"));
  expect([touch(310, 490), touch(100, 200)]).toEqual([true, false]);
  await pass(duration.doubleTap);
  expect(touch(300, 500)).toBe(false);

  act(ignoreAllTaps);
  expect(touch(100, 200)).toBe(true);
  await pass(duration.doubleTap);
  expect(touch(100, 200)).toBe(false);
});
