import { useState } from "react";
import type { TextInput } from "react-native";

import type { Login } from "@/lib/api/backend.types";

import { loginFormSchema, type LoginFields } from "./login-form.schema";

const EMPTY: LoginFields = { licensee: "", company: "", userName: "", password: "" };

/** What is typed on Sign-in. Errors show from the first try on, and clear as they are put right. */
export function useLoginFields(onType: () => void) {
  const [typed, setTyped] = useState(EMPTY);
  const [tried, setTried] = useState(false);
  const [inputs] = useState(() => new Map<PropertyKey | undefined, TextInput | null>());
  const { data: login, error } = loginFormSchema.safeParse(typed);
  const issues = error?.issues ?? [];

  return {
    field: (name: keyof LoginFields) => ({
      ref: (input: TextInput | null) => void inputs.set(name, input),
      value: typed[name],
      error: tried ? issues.find(({ path }) => path[0] === name)?.message : undefined,
      onChangeText(text: string) {
        setTyped((others) => ({ ...others, [name]: text }));
        onType();
      },
    }),
    focus: (name: keyof LoginFields) => inputs.get(name)?.focus(),
    submitTo(accept: (login: Login) => unknown) {
      setTried(true);
      if (login) accept(login);
      else inputs.get(issues[0]?.path[0])?.focus();
    },
  };
}
