import { createAction } from "@reduxjs/toolkit";

import type { Session } from "@/lib/db/session.repository";

export const accountOpened = createAction<Session>("account/opened");

/** Every slice that holds something of an account forgets it on this. */
export const accountClosed = createAction("account/closed");
