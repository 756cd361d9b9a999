import { useEffect } from "react";

import { useAppDispatch } from "@/store/hooks";
import { runnerClosed, runnerOpened } from "@/store/session.slice";

/** Pauses automatic work for as long as the calling screen is mounted. */
export function useInterviewing(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(runnerOpened());
    return () => void dispatch(runnerClosed());
  }, [dispatch]);
}
