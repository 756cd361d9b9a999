import { useState } from "react";
import type { TextInput } from "react-native";

import type { Login } from "@/lib/api/backend.types";

import { loginFormSchema, type LoginFields } from "./login-form.schema";

const EMPTY: LoginFields = { licensee: "", company: "", userName: "", password: "" };

export const useTypedLogin = () => useState(EMPTY);
export type TypedLogin = ReturnType<typeof useTypedLogin>;

/** The fields of Sign-in. Errors show from the first try on, and clear as they are corrected. */
export function useLoginFields([typed, setTyped]: TypedLogin, onType: () => void) {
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
