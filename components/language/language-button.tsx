import { useState } from "react";
import { Keyboard } from "react-native";

import { Button, type ButtonProps } from "@/components/ui/button";
import { languageWording as wording } from "@/constants/wording/language";
import { useSignal } from "@/hooks/use-signal";
import { appLocale } from "@/utils/app-language";
import { languageName } from "@/utils/language-name";

import { AppLanguageSheet } from "./app-language-sheet";

/** Names the app's language, and opens the choice of another. */
export function LanguageButton({ variant, style }: Pick<ButtonProps, "variant" | "style">) {
  const name = languageName(useSignal(appLocale).language);
  const [choosing, setChoosing] = useState(false);

  function open() {
    Keyboard.dismiss();
    setChoosing(true);
  }

  return (
    <>
      <Button
        compact
        variant={variant}
        icon="language"
        trailingIcon="chevron-down"
        label={name}
        aria-label={wording.current({ name })}
        onPress={open}
        style={style}
      />
      <AppLanguageSheet visible={choosing} onClose={() => setChoosing(false)} />
    </>
  );
}
