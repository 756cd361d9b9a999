import type { Login } from "@/lib/api/backend.types";

export const INTERVIEWER_LOGIN: Login = {
  licensee: 1000,
  company: "demo",
  userName: "interviewer",
  password: "fieldlark-dev",
};

export const DEMO_LOGIN: Login = {
  ...INTERVIEWER_LOGIN,
  userName: "demo",
  password: "fieldlark-demo",
};
