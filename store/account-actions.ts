import { createAction } from "@reduxjs/toolkit";

import type { Session } from "@/lib/db/session.repository";

export const accountOpened = createAction<Session>("account/opened");

/** On this action, every slice clears what it holds of the account. */
export const accountClosed = createAction("account/closed");
