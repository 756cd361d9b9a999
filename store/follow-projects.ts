import { startAutoUpdate } from "@/lib/services/update/auto-update";

import type { AccountLink } from "./link-account";
import { projectsChanged } from "./projects.slice";
import { lapseChanged, selectInterviewing } from "./session.slice";

export function followProjects({ account, mirror, watch }: AccountLink): void {
  mirror(account.backend.lapsed, lapseChanged);
  mirror(account.projects.cards, (cards) => projectsChanged({ cards }));
  mirror(account.projects.unseen, (unseen) => projectsChanged({ unseen }));
  mirror(account.updates.times, (times) => projectsChanged({ times }));
  mirror(account.quotas.ledgers, (ledgers) => projectsChanged({ ledgers }));
  mirror(account.updates.state, (update) => projectsChanged({ update }));

  const autoUpdate = startAutoUpdate(account.updates, account.device);
  watch(selectInterviewing, autoUpdate.hold);
  account.onClose(autoUpdate.stop);
}
