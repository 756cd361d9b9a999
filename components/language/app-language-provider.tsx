import { useLocales } from "expo-localization";
import { Fragment, useEffect, useLayoutEffect, useState, type ReactNode } from "react";

import { LanguageChoiceContext } from "@/contexts/language-choice-context";
import { useSignal } from "@/hooks/use-signal";
import { createLanguageRepository } from "@/lib/db/language.repository";
import type { KeyValueStore } from "@/lib/device/device.types";
import type { AppLanguage } from "@/lib/engine/text/catalogue.types";
import { appLocale, resolveLocale } from "@/utils/app-language";

interface AppLanguageProviderProps {
  readonly store: KeyValueStore;
  readonly children: ReactNode;
}

/** Keeps the app's locale in step with the stored choice and the device's languages. */
export function AppLanguageProvider({ store, children }: AppLanguageProviderProps) {
  const [repository] = useState(() => createLanguageRepository(store));
  const [chosen, setChosen] = useState<AppLanguage | null>();
  const { language, tag } = resolveLocale(chosen ?? null, useLocales());

  useEffect(() => void repository.read().then(setChosen, () => setChosen(null)), [repository]);
  useLayoutEffect(() => appLocale.set({ language, tag }), [language, tag]);

  function choose(wanted: AppLanguage | null) {
    setChosen(wanted);
    return repository.save(wanted);
  }

  if (chosen === undefined) return null;
  return <LanguageChoiceContext value={{ chosen, choose }}>{children}</LanguageChoiceContext>;
}

/** Mounts its children anew when the app's locale changes, so that they read their wording again. */
export function FollowsLanguage({ children }: { readonly children: ReactNode }) {
  return <Fragment key={useSignal(appLocale).tag}>{children}</Fragment>;
}
