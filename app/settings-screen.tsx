import { ScrollView } from "react-native";

import { AccountCard } from "@/components/settings/account-card";
import { AutoSendCard } from "@/components/settings/auto-send-card";
import { LanguageCard } from "@/components/settings/language-card";
import { PinCard } from "@/components/settings/pin-card";
import { StorageCard } from "@/components/settings/storage-card";
import { FactRow } from "@/components/shared/fact-row";
import { Screen } from "@/components/shared/screen";
import { Section } from "@/components/shared/section";
import { TwoPanes } from "@/components/shared/two-panes";
import { Card } from "@/components/ui";
import { languageWording } from "@/constants/wording/language";
import { pinWording } from "@/constants/wording/lock";
import { storageWording, settingsWording as wording } from "@/constants/wording/settings";
import { useDevice } from "@/contexts/device-context";
import { usePageMargins } from "@/hooks/use-page-margins";
import { useAppSelector } from "@/store/hooks";
import { selectSettings } from "@/store/settings.slice";

import type { ScreenProps } from "./navigation.types";

export default function SettingsScreen({ navigation }: ScreenProps<"Settings">) {
  const margins = usePageMargins();
  const { appVersion } = useDevice();
  const { deviceId } = useAppSelector(selectSettings);
  return (
    <Screen title={wording.title} onBack={navigation.goBack}>
      <ScrollView contentContainerStyle={margins}>
        <TwoPanes
          first={
            <>
              <AccountCard />
              <Section title={wording.sending}>
                <AutoSendCard />
              </Section>
              <Section title={languageWording.title}>
                <LanguageCard />
              </Section>
              <Section title={wording.device}>
                <Card>
                  <FactRow
                    icon="tablet-portrait-outline"
                    label={wording.deviceId}
                    value={deviceId}
                  />
                  <FactRow
                    icon="information-circle-outline"
                    label={wording.appVersion}
                    value={appVersion}
                  />
                </Card>
              </Section>
            </>
          }
          second={
            <>
              <Section title={pinWording.section}>
                <PinCard />
              </Section>
              <Section title={storageWording.title}>
                <StorageCard />
              </Section>
            </>
          }
        />
      </ScrollView>
    </Screen>
  );
}
