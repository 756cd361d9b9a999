import { useEffect, useState } from "react";

import { useServices } from "@/contexts/services-context";
import type { OpenedReview } from "@/lib/services/interview/runner.types";

/** Undefined while it is being read, and null if it cannot be. */
export function useReview(interviewId: string): OpenedReview | null | undefined {
  const services = useServices();
  const [review, setReview] = useState<OpenedReview | null>();
  useEffect(() => {
    let wanted = true;
    void services
      .account()
      .runner.review(interviewId)
      .catch(() => null)
      .then((opened) => wanted && setReview(opened));
    return () => {
      wanted = false;
    };
  }, [services, interviewId]);
  return review;
}
