import pLimit from "p-limit";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import type Svg from "react-native-svg";
import useLatestCallback from "use-latest-callback";

import { useDevice } from "@/contexts/device-context";
import { useBeforeLeaving } from "@/contexts/page-controls-context";
import { discardCached } from "@/lib/device/discard-cached";
import { encodeDrawing } from "@/lib/device/photo-encoder";

import type { InputProps } from "../question.types";
import { isSignature, PAD, type Stroke } from "./signature-strokes";

/** Longer than the pen is lifted between two letters. */
const STORE_AFTER_MS = 700;
/** Android never answers for a drawing that is not on the screen. */
const PICTURE_DEADLINE_MS = 5000;

function pngOf(drawing: Svg | null): Promise<string> {
  return new Promise((resolve, reject) => {
    setTimeout(reject, PICTURE_DEADLINE_MS, new Error("The drawing gave no picture"));
    // Given a size, iOS would crop the drawing and not scale it.
    drawing?.toDataURL((base64) => resolve(`data:image/png;base64,${base64}`));
  });
}

/** Every stroke is saved at once in the question's progress. The answer is a picture of them. */
export function useSignature({ question, actions }: InputProps<"signature">) {
  const { files } = useDevice();
  const pictureRef = useRef<Svg>(null);
  const [inTurn] = useState(() => pLimit(1));
  const [failed, setFailed] = useState(false);
  const drawn = String(question.progress.strokes ?? "[]");
  const strokes: Stroke[] = JSON.parse(drawn);
  const needsPicture = isSignature(strokes) && !question.progress.stored && !question.missing;
  const strokesToStore = useLatestCallback(() => (needsPicture ? drawn : null));

  function setStrokes(changed: readonly Stroke[]) {
    setFailed(false);
    actions.setProgress({ strokes: JSON.stringify(changed), stored: false });
    // The earlier picture no longer shows what is on the pad.
    if (question.value || question.missing) actions.answer(null);
  }

  async function storePicture() {
    const pictured = strokesToStore();
    if (pictured === null) return;
    const file = await encodeDrawing(await pngOf(pictureRef.current), PAD);
    if (strokesToStore() !== pictured) return discardCached(files, file.sourceUri);
    await actions.attach(file, (mediaId, { progress }) => {
      const stored = progress.strokes === pictured;
      actions.setProgress({ stored });
      return { value: stored ? [mediaId] : [] };
    });
  }

  async function store(): Promise<"stay" | void> {
    const stored = await inTurn(storePicture).then(
      () => true,
      () => false,
    );
    setFailed(!stored);
    if (!stored) return "stay";
  }

  const storeLater = useEffectEvent(store);
  useEffect(() => {
    const timer = needsPicture ? setTimeout(() => void storeLater(), STORE_AFTER_MS) : undefined;
    return () => clearTimeout(timer);
  }, [needsPicture, drawn]);
  useBeforeLeaving(store);

  return { strokes, setStrokes, pictureRef, failed };
}
