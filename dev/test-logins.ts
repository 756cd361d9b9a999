import type { Login } from "@/lib/api/backend.types";
import { DEMO_ACCOUNT } from "@/lib/protocol/demo-account";

export const DEMO_LOGIN: Login = { ...DEMO_ACCOUNT, password: "fieldlark-demo" };

export const INTERVIEWER_LOGIN: Login = {
  ...DEMO_ACCOUNT,
  userName: "interviewer",
  password: "fieldlark-dev",
};
