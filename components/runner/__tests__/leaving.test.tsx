import {
  createNavigationContainerRef,
  NavigationContainer,
  StackActions,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { openInterview } from "@/components/survey/__tests__/render-interview";
import { ServicesContext } from "@/contexts/services-context";

import { RunningInterview } from "../running-interview";

const Stack = createNativeStackNavigator();
const PAGES = ["First", "Second"].map((text) => ({
  id: `page${text}`,
  questions: [{ id: text, type: "open", text }],
}));

async function renderRunner() {
  const { interview, interviewStore } = openInterview({ pages: PAGES });
  const navigation = createNavigationContainerRef();
  const pop = () => navigation.dispatch(StackActions.pop());
  render(
    <GestureHandlerRootView>
      <ServicesContext value={{}}>
        <NavigationContainer
          ref={navigation}
          initialState={{ routes: [{ name: "Project" }, { name: "Runner" }] }}
        >
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Project">{() => null}</Stack.Screen>
            <Stack.Screen name="Runner">
              {() => <RunningInterview interview={interview} onLeave={pop} />}
            </Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </ServicesContext>
    </GestureHandlerRootView>,
  );
  await act(async () => fireEvent.changeText(screen.getByLabelText("First"), "An answer"));

  // Android's back button. On iOS, whatever dismisses a screen asks the navigator to pop it.
  const goBack = () =>
    act(async () =>
      Platform.OS === "android" ? DeviceEventEmitter.emit("hardwareBackPress", {}) : pop(),
    );
  return { interviewStore, goBack, route: () => navigation.getCurrentRoute().name };
}

async function press(name) {
  const button = await screen.findByLabelText(name);
  await act(async () => fireEvent.press(button));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("the system's way back asks first, and leaves only once the pause is saved", async () => {
  const { interviewStore, goBack, route } = await renderRunner();
  await goBack();
  await press("Stay");
  await waitFor(() => expect(screen.queryByText("Pause this interview?")).not.toBeOnTheScreen());
  expect(route()).toBe("Runner");

  await goBack();
  await press("Pause and leave");
  await waitFor(() => expect(route()).toBe("Project"));
  const [content, , paused] = interviewStore.save.mock.lastCall;
  expect([content.answers[0].value, paused]).toEqual(["An answer", true]);
});

test("a pause that cannot be saved says so and stays", async () => {
  const { interviewStore, route } = await renderRunner();
  interviewStore.save.mockRejectedValue(new Error("The disk is full"));
  await press("Pause");
  await press("Pause and leave");
  expect(await screen.findByLabelText("Leave anyway")).toBeOnTheScreen();
  expect(route()).toBe("Runner");
});

test("on a later page Android's back button steps back, where iOS asks", async () => {
  const { goBack, route } = await renderRunner();
  await press("Next");
  await goBack();
  const expected = Platform.OS === "android" ? "First" : "Pause this interview?";
  expect(await screen.findByText(expected)).toBeOnTheScreen();
  expect(route()).toBe("Runner");
});
