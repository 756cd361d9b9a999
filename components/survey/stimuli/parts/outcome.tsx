import { Card, EmptyState } from "@/components/ui";
import { useRoom } from "@/contexts/survey-context";
import { useAnnouncement } from "@/hooks/use-announcement";

import { Result, type ResultProps } from "./result";

const ROOMY_HEIGHT = 400;

interface OutcomeProps extends ResultProps {
  /** The page holds nothing else. */
  readonly alone?: boolean;
}

/** Replaces the stimulus once it is over. It stays small if more questions follow on the page. */
export function Outcome({ alone, ...result }: OutcomeProps) {
  const large = useRoom().height >= ROOMY_HEIGHT && alone;
  useAnnouncement(result.title);
  return (
    <Card>
      {large ? <EmptyState {...result} message={result.detail} /> : <Result {...result} />}
    </Card>
  );
}
