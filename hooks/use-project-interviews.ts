import { useEffect, useState } from "react";

import type { InterviewState, InterviewSummary } from "@/lib/db/interview.types";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import {
  listSentInterviews,
  selectInterviewCounts,
  selectUnsentIn,
} from "@/store/interviews.slice";

const SENT_PER_LOAD = 50;

/** A project's unsent interviews, newest first, and then its sent ones as far as they are loaded. */
export function useProjectInterviews(projectId: string, filter: InterviewState | "all") {
  const dispatch = useAppDispatch();
  const counts = useAppSelector((state) => selectInterviewCounts(state, projectId));
  const unsent = useAppSelector((state) => selectUnsentIn(state, projectId));
  const [limit, setLimit] = useState(SENT_PER_LOAD);
  const [loaded, setLoaded] = useState<readonly InterviewSummary[] | null>(null);
  const sentCount = filter === "all" || filter === "sent" ? counts.sent : 0;

  useEffect(() => {
    if (sentCount === 0) return;
    let wanted = true;
    void dispatch(listSentInterviews(projectId, limit)).then((sent) => wanted && setLoaded(sent));
    return () => void (wanted = false);
  }, [dispatch, projectId, limit, sentCount]);

  const sent = sentCount > 0 ? (loaded ?? []) : [];
  return {
    counts,
    interviews: [...unsent.filter(({ state }) => filter === "all" || state === filter), ...sent],
    loading: sentCount > 0 && loaded === null,
    /** For a list's `onEndReached`. */
    loadMore() {
      if (sent.length > 0 && limit < sentCount) setLimit(limit * 2);
    },
  };
}
