import { paths } from "@/lib/protocol/paths";
import { accountSchema } from "@/server/account";
import { isSameOwner, type Owner } from "@/server/project-access";

import type { Host } from "../connection";

export async function companyUsers({ db }: Host, owner: Owner) {
  const { docs } = await db.collection(paths.users).where("licensee", "==", owner.licensee).get();
  return docs.flatMap((doc) => {
    const account = accountSchema.safeParse(doc.data()).data;
    return account && isSameOwner(account, owner) ? { ...account, userId: doc.id } : [];
  });
}
