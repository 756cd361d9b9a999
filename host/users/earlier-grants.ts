import pMap from "p-map";

import { userIdOf } from "@/server/account";
import { grantEarlierProjects } from "@/server/grants";
import type { Owner } from "@/server/project-access";

import type { Host } from "../connection";
import { listUsers } from "./user-accounts";

/** Call this before a project is taken from anyone, so that their next sending is not refused. */
export async function recordEarlierGrants(host: Host, owner: Owner): Promise<void> {
  const { users } = await listUsers(host, owner);
  await pMap(
    users.filter(({ hasGrants }) => !hasGrants),
    (user) => grantEarlierProjects(host.db, { ...user, userId: userIdOf(user) }),
    { concurrency: 10 },
  );
}
