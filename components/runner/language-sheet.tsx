import { StyleSheet, View } from "react-native";

import { OptionRow } from "@/components/survey/option-row";
import { Sheet } from "@/components/ui";
import { space } from "@/constants/tokens";
import { usePhrases } from "@/contexts/survey-context";
import { languageName } from "@/utils/language-name";

import { useLive, type LiveProps } from "./use-live";

interface LanguageSheetProps extends LiveProps {
  readonly languages: readonly string[];
  readonly visible: boolean;
  readonly onClose: () => void;
}

export function LanguageSheet({ live, languages, visible, onClose }: LanguageSheetProps) {
  const phrases = usePhrases();
  const current = useLive(live, (state) => state.language.code);

  function choose(code: string) {
    onClose();
    live.setLanguage(code);
  }

  return (
    <Sheet
      visible={visible}
      title={phrases("language")}
      closeLabel={phrases("close")}
      onClose={onClose}
    >
      <View role="radiogroup" aria-label={phrases("language")} style={styles.list}>
        {languages.map((code) => (
          <OptionRow
            key={code}
            code={code}
            label={languageName(code)}
            chosen={code === current}
            onChoose={choose}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { gap: space.sm } });
