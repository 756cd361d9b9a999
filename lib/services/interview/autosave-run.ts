import type { MediaFile } from "@/lib/db/interview.types";
import type { CachedFile } from "@/lib/device/camera.types";
import type { InterviewRun, QuestionView } from "@/lib/engine";
import { pathText } from "@/lib/engine/round-path";
import { createSignal } from "@/utils/signal";

import type {
  AnswerWithFile,
  InterviewStore,
  LiveState,
  MediaLibrary,
} from "./live-interview.types";
import { createSaveQueue } from "./save-queue";

/** What a resumed interview already has. */
export interface EarlierWork {
  readonly note: string;
  readonly files: readonly MediaFile[];
  readonly media: MediaLibrary;
}

export type AutosavedRun = ReturnType<typeof autosaveRun>;

/** Ties a run of the engine to the screen and the disk: each change is published and saved. */
export function autosaveRun(
  run: InterviewRun,
  interviewStore: InterviewStore,
  earlier?: EarlierWork,
) {
  let files = earlier?.files ?? [];
  let paused = false;
  const state = createSignal<LiveState>({
    page: run.page(),
    language: run.language(),
    ending: null,
    note: earlier?.note ?? "",
    media: earlier?.media ?? {},
    begun: earlier !== undefined,
    saveFailed: false,
    paused: false,
    held: false,
    turnedBy: null,
    refusal: null,
    warnings: null,
  });

  const publish = (news?: Partial<LiveState>) =>
    state.set({ ...state.get(), page: run.page(), language: run.language(), ...news });

  function write() {
    const content = run.content();
    files = files.filter(({ id }) => content.mediaIds.includes(id));
    return interviewStore.save(content, files, paused);
  }
  const saves = createSaveQueue(write, (saved) =>
    publish(saved ? { saveFailed: false, ending: run.ending() } : { saveFailed: true }),
  );

  function changed(news?: Partial<LiveState>) {
    publish({ begun: true, ...news });
    saves.changed();
  }

  const question = (key: string) => run.page().questions.find((shown) => shown.key === key);

  /** The next save lists the file only if an answer names it. */
  function addFile(file: MediaFile, opened: MediaLibrary) {
    files = [...files.filter(({ id }) => id !== file.id), file];
    changed({ media: { ...state.get().media, ...opened } });
  }

  async function attach(
    key: string,
    captured: CachedFile,
    toAnswer: (mediaId: string, newest: QuestionView) => AnswerWithFile,
  ) {
    const asked = question(key);
    if (!asked) throw new Error(`${key} is no longer on the page`);
    const file = await interviewStore.adopt({
      ...captured,
      questionId: asked.id,
      round: pathText(asked.round),
    });
    const opened = await interviewStore.open([file]);

    const { value, ...details } = toAnswer(file.id, question(key) ?? asked);
    if (!run.answer(key, value, details)) throw new Error(`${key} cannot take the file`);
    addFile(file, opened);
    await saves.flush();
  }

  function setPaused(value: boolean) {
    paused = value;
    run.setPaused(value);
  }

  return { state, publish, changed, question, addFile, attach, setPaused, saved: saves.flush };
}
