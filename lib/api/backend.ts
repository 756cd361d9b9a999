import { setLogLevel } from "firebase/firestore/lite";
import { httpsCallable } from "firebase/functions";

import { FUNCTION_NAMES } from "@/lib/protocol/functions";
import { issueTokenReplySchema, type IssueTokenReply } from "@/lib/protocol/login";

import { openAccountBackend, type AccountBackend } from "./account-backend";
import type { BackendSettings, Login } from "./backend.types";
import { withDeadline } from "./deadline";
import { openApp, openFunctions } from "./firebase-app";
import { readReply } from "./http";

export interface Backend {
  issueToken(login: Login): Promise<IssueTokenReply>;
  forAccount(userId: string): AccountBackend;
}

/** Sends nothing until it is asked to, so a launch never waits for the network. */
export function connectBackend(settings: BackendSettings): Backend {
  // Firestore's log would report being offline as an error, and print failed requests with their
  // answers.
  setLogLevel("silent");
  const functions = openFunctions(openApp(settings, "sign-in"), settings);
  const issueToken = httpsCallable(functions, FUNCTION_NAMES.issueToken);

  return {
    async issueToken(login) {
      const { deadlineMs } = settings;
      const reply = await withDeadline(() => issueToken(login), { deadlineMs });
      return readReply(issueTokenReplySchema, reply.data);
    },
    forAccount: (userId) => openAccountBackend(settings, userId),
  };
}
