import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import { useServices } from "@/contexts/services-context";

import { useAttempt } from "./use-attempt";
import { useSignal } from "./use-signal";

const neverNotify = () => () => undefined;

/** The user's assignments in a project. `list` is undefined until they have been read. */
export function useAssignments(projectId: string) {
  const { assignments, visits } = useServices().account();
  const attempt = useAttempt();
  const load = () => attempt.run(() => assignments.load(projectId));
  const loadOnce = useEffectEvent(() => assignments.held(projectId).get() ?? load());
  useEffect(() => void loadOnce(), [projectId]);
  // A screen under the runner does not follow the list, so sending costs an interview nothing.
  const { get, subscribe } = visits.list(projectId);
  const list = useSignal({ get, subscribe: useIsFocused() ? subscribe : neverNotify });
  return { list, failed: attempt.failed, retry: load };
}
