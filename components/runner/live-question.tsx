import { memo, useState } from "react";

import { QuestionFrame, type FramePlace } from "@/components/survey/question-frame";
import type { QuestionActions } from "@/components/survey/question.types";
import { RoomContext, type Room } from "@/contexts/survey-context";
import type { QuestionTypeName, QuestionView } from "@/lib/engine";
import type { LiveInterview } from "@/lib/services/interview/live-interview";

import type { PageScroll } from "./page-scroll";
import type { LiveProps } from "./use-live";

interface LiveQuestionProps extends LiveProps, Room, FramePlace {
  readonly question: QuestionView;
  readonly scroll: PageScroll;
}

function actionsOf(live: LiveInterview, key: string): QuestionActions<QuestionTypeName> {
  return {
    answer: (value, details) => live.answer(key, value, details),
    update: (change) => live.answer(key, change(live.question(key)?.value ?? null)),
    setOther: (code, text) => live.setOther(key, code, text),
    setMissing: (reason) => live.setMissing(key, reason),
    setProgress: (progress) => live.setProgress(key, progress),
    attach: (file, toAnswer) => live.attach(key, file, toAnswer),
    saved: live.saved,
    spoken: live.spokenAnswer(key),
  };
}

/** The engine keeps the view of a question that has not changed, so only a changed one redraws. */
export const LiveQuestion = memo(function LiveQuestion(props: LiveQuestionProps) {
  const { live, scroll, question, width, height, bare, wholePage } = props;
  const { key } = question;
  const [actions] = useState(() => actionsOf(live, key));
  return (
    <RoomContext value={{ width, height }}>
      <QuestionFrame
        ref={scroll.questionRef(key)}
        question={question}
        actions={actions}
        bare={bare}
        wholePage={wholePage}
        messageRef={scroll.messageRef(key)}
      />
    </RoomContext>
  );
});
