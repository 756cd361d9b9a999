import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { OptionRow } from "@/components/survey/option-row";
import { Sheet, showToast } from "@/components/ui";
import { space } from "@/constants/tokens";
import { languageWording as wording } from "@/constants/wording/language";
import { settingsWording } from "@/constants/wording/settings";
import { useLanguageChoice } from "@/contexts/language-choice-context";
import { APP_LANGUAGES, toAppLanguage } from "@/utils/app-language";
import { languageName } from "@/utils/language-name";

const FOLLOW_DEVICE = "device";

interface AppLanguageSheetProps {
  readonly visible: boolean;
  readonly onClose: () => void;
}

export function AppLanguageSheet({ visible, onClose }: AppLanguageSheetProps) {
  const { chosen, choose } = useLanguageChoice();
  const [picked, setPicked] = useState(chosen);

  function pick(code: string) {
    setPicked(toAppLanguage(code) ?? null);
    onClose();
  }

  // A new language mounts the screen anew, which iOS cannot do under a sheet that it still shows.
  function apply() {
    if (picked !== chosen)
      choose(picked).catch(() => showToast(settingsWording.notSaved, "danger"));
  }

  return (
    <Sheet visible={visible} title={wording.title} onClose={onClose} onHidden={apply}>
      <View role="radiogroup" aria-label={wording.title} style={styles.list}>
        {[FOLLOW_DEVICE, ...APP_LANGUAGES].map((code) => (
          <OptionRow
            key={code}
            code={code}
            label={code === FOLLOW_DEVICE ? wording.followDevice : languageName(code)}
            chosen={code === (picked ?? FOLLOW_DEVICE)}
            onChoose={pick}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { gap: space.sm } });
