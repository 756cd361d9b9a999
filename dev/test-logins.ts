import type { Login } from "@/lib/api/backend.types";
import { DEMO_ACCOUNT } from "@/lib/protocol/demo-account";

export const DEMO_LOGIN: Login = { ...DEMO_ACCOUNT, password: "fieldlark-demo" };

export const INTERVIEWER_LOGIN: Login = {
  ...DEMO_ACCOUNT,
  userName: "interviewer",
  password: "fieldlark-dev",
};

/** For the accounts that tests and benchmarks create on the emulators. */
export const TEST_PASSWORDS = {
  first: "a long test password",
  changed: "a new long password",
  wrong: "not the password",
  /** Keyboards send its accented letter as one character or as two. */
  accented: "caf\u00e9 au lait",
} as const;
