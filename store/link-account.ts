import type { Store, UnknownAction } from "@reduxjs/toolkit";

import type { AccountServices } from "@/lib/services/open-account";
import type { Signal } from "@/utils/signal";

import type { RootState } from "./create-store";

export type AccountLink = ReturnType<typeof linkAccount>;

/** Connects an account's services to the store until it signs out. */
export function linkAccount(store: Store<RootState>, account: AccountServices) {
  return {
    account,

    /** Dispatches a service's value now, and whenever it changes. */
    mirror<T>(signal: Signal<T>, action: (value: T) => UnknownAction) {
      const report = () => store.dispatch(action(signal.get()));
      account.onClose(signal.subscribe(report));
      report();
    },

    /** Tells a service a value of the store now, and whenever it changes. */
    watch<T>(select: (state: RootState) => T, listener: (value: T) => void) {
      let last = select(store.getState());
      const compare = () => {
        const value = select(store.getState());
        if (value === last) return;
        last = value;
        listener(value);
      };
      account.onClose(store.subscribe(compare));
      listener(last);
    },
  };
}
