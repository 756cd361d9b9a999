import { useEffect } from "react";

import { useAppDispatch } from "@/store/hooks";
import { holdInterview } from "@/store/sync.slice";

/** Keeps automatic sending away from an interview while it is reviewed, or about to be deleted. */
export function useHeldInterview(id: string | null | undefined) {
  const dispatch = useAppDispatch();
  useEffect(() => (id ? dispatch(holdInterview(id)) : undefined), [dispatch, id]);
}
