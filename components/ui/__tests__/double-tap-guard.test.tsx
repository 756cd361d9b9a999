import { act, render, screen } from "@testing-library/react-native";

import { duration } from "@/constants/tokens";

import { ConfirmDialog, DoubleTapGuard } from "..";

jest.useFakeTimers();

const page = (asking) => (
  <DoubleTapGuard>
    <ConfirmDialog visible={asking} title="Delete?" confirmLabel="Delete" />
  </DoubleTapGuard>
);
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const covers = () => screen.queryAllByTestId("tap-cover", { includeHiddenElements: true });

function touch(pageX, pageY) {
  const { props } = screen.getAllByTestId("tap-guard").at(-1);
  expect(props.onStartShouldSetResponderCapture({ nativeEvent: { pageX, pageY } })).toBe(false);
}

it("covers the tapped spot for a moment, in a dialog that opens and under one that closes", async () => {
  render(page(false));
  touch(300, 500);
  expect(covers()).toHaveLength(0);

  screen.rerender(page(true));
  expect(covers()).toHaveLength(2);
  expect(covers()[0]).toHaveStyle({ left: 268, top: 468, width: 64, height: 64 });
  await pass(duration.doubleTap);
  expect(covers()).toHaveLength(0);

  touch(100, 400);
  screen.rerender(page(false));
  await pass(duration.doubleTap - 1);
  expect(covers().at(-1)).toHaveStyle({ left: 68, top: 368 });
  await pass(1);
  expect(covers()).toHaveLength(0);
});
