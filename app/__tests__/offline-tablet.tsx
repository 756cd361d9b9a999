import { act, render } from "@testing-library/react-native";
import { inMemoryPersistence } from "firebase/auth";
import { Provider } from "react-redux";

import { AppLanguageProvider } from "@/components/language/app-language-provider";
import { DeviceContext } from "@/contexts/device-context";
import { ServicesContext } from "@/contexts/services-context";
import { emulatorBackend } from "@/dev/emulator-settings";
import { nodeDevice } from "@/dev/stand-ins/node-device";
import { accountScope } from "@/lib/db/account-scope";
import { createProjectCardRepository } from "@/lib/db/project-card.repository";
import { createSessionRepository } from "@/lib/db/session.repository";
import { createRuntime } from "@/store/create-runtime";
import { setAutoSend } from "@/store/settings.slice";

const ANNA = {
  userId: "u1",
  licensee: 1000,
  company: "Acme",
  userName: "anna",
  role: "interviewer",
};

export function projectCard(terms = {}) {
  return {
    id: "survey",
    title: "Test survey",
    description: "",
    terms: {
      status: "open",
      fieldStart: "2020-01-01",
      fieldEnd: "2099-12-31",
      quotas: [],
      ...terms,
    },
    snapshot: { id: "snapshot-1", version: 3, primaryColor: null },
    problem: null,
    withdrawn: false,
    checkedAt: Date.now(),
  };
}

/** The real store and services on a device that holds one project and has no connection. */
export async function offlineTablet(card = projectCard()) {
  global.fetch = jest.fn(() => Promise.reject(new TypeError("Network request failed")));
  const device = nodeDevice();
  device.setOnline(false);
  await createSessionRepository(device.store).save(ANNA);
  await createProjectCardRepository(accountScope(device, ANNA.userId)).save(card.id, card);
  const runtime = createRuntime({ device, backend: emulatorBackend(inMemoryPersistence) });
  const { services, store } = runtime;
  await runtime.start();
  await store.dispatch(setAutoSend(false));
  const navigation = { navigate: jest.fn(), goBack: jest.fn() };

  return {
    device,
    runtime,
    navigation,
    interviews: services.account().interviews,
    async show(Screen, props) {
      render(
        <DeviceContext value={device}>
          <ServicesContext value={services}>
            <Provider store={store}>
              <AppLanguageProvider store={device.store}>
                <Screen
                  navigation={navigation}
                  route={{ params: { projectId: card.id } }}
                  {...props}
                />
              </AppLanguageProvider>
            </Provider>
          </ServicesContext>
        </DeviceContext>,
      );
      await act(async () => undefined);
    },
    async switchOff() {
      await services.close();
      device.dispose();
    },
  };
}
