import { useEffect, useState } from "react";

import { useServices } from "@/contexts/services-context";
import type { NewInterview, Opening } from "@/lib/services/interview/runner.types";

import { loadProjectFont } from "./project-font";

export interface InterviewRequest extends NewInterview {
  readonly interviewId?: string;
}

interface ThemedOpening {
  readonly opening: Opening;
  readonly fontFamily?: string;
}

async function withProjectFont(opening: Opening): Promise<ThemedOpening> {
  if (opening.status !== "open") return { opening };
  return { opening, fontFamily: await loadProjectFont(opening.fontUri) };
}

/** Starts or resumes an interview. The one before stays until the next is ready. */
export function useOpening(request: InterviewRequest): ThemedOpening | null {
  const services = useServices();
  const [result, setResult] = useState<ThemedOpening | null>(null);

  useEffect(() => {
    let wanted = true;
    const { runner } = services.account();
    void (request.interviewId ? runner.resume(request.interviewId) : runner.start(request))
      .then(withProjectFont, (): ThemedOpening => ({ opening: { status: "unreadable" } }))
      .then((opened) => wanted && setResult(opened));
    return () => {
      wanted = false;
    };
  }, [services, request]);

  return result;
}
