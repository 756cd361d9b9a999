import { useEffect, useEffectEvent, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { fitInside } from "@/components/gestures/geometry";
import { radius, space } from "@/constants/tokens";
import { useDevice } from "@/contexts/device-context";
import { usePhrases, useRoom, useStimulusUri } from "@/contexts/survey-context";

import type { InputProps, ReviewProps } from "../question.types";
import { Outcome } from "./parts/outcome";
import { Playable, type StimulusProps } from "./parts/playable";
import { PuzzleTiles } from "./parts/puzzle-tiles";
import { RecognitionTrial } from "./parts/recognition-trial";
import { Result } from "./parts/result";
import { StimulusImage } from "./parts/stimulus-image";
import { useOneShot } from "./parts/use-one-shot";
import { useRecognitionResult } from "./parts/use-recognition-result";

const USUAL_ASPECT = 4 / 3;
const REVIEW_HEIGHT = 280;

export function AdPuzzleInput(props: InputProps<"ad_puzzle">) {
  return <Playable {...props} Stimulus={Puzzle} />;
}

function Puzzle({ question, actions, alone, uri, onFail }: StimulusProps<"ad_puzzle">) {
  const phrases = usePhrases();
  const { clock } = useDevice();
  const { phase, begin, finish } = useOneShot({ question, actions });
  const result = useRecognitionResult(question);
  const [aspect, setAspect] = useState(USUAL_ASPECT);
  const [loaded, setLoaded] = useState(false);
  const [uncovered, setUncovered] = useState(1);
  const startedAt = useRef(0);

  const { rows, cols, intervalMs } = question.params;
  const tilesTotal = rows * cols;
  const tilesShown = phase === "running" ? uncovered : 0;

  // The fully uncovered advert is shown for one interval too, like every step before it.
  const advance = useEffectEvent(() => {
    if (tilesShown < tilesTotal) setUncovered(tilesShown + 1);
    else finish({ recognized: false, tilesShown, tilesTotal });
  });
  useEffect(() => {
    if (tilesShown === 0) return;
    if (tilesShown === 1) startedAt.current = clock.monotonic();
    const dueAt = startedAt.current + tilesShown * intervalMs;
    const timer = setTimeout(() => advance(), dueAt - clock.monotonic());
    return () => clearTimeout(timer);
  }, [tilesShown, intervalMs, clock]);

  if (phase === "over") return <Outcome {...result} alone={alone} />;

  const recognise = () => {
    const timingMs = Math.round(clock.monotonic() - startedAt.current);
    finish({ recognized: true, tilesShown, tilesTotal }, { timingMs });
  };
  return (
    <RecognitionTrial
      phase={phase}
      intro={phrases("puzzleIntro")}
      aspect={aspect}
      loaded={loaded}
      onStart={begin}
      onRecognise={recognise}
    >
      {(size) => (
        <View style={[styles.board, size]}>
          <View style={[styles.advert, tilesShown === 0 && styles.unseen]}>
            <StimulusImage
              uri={uri}
              label={phrases("advert")}
              onShape={setAspect}
              onReady={() => setLoaded(true)}
              onFail={onFail}
            />
          </View>
          <PuzzleTiles question={question} tilesShown={tilesShown} size={size} />
        </View>
      )}
    </RecognitionTrial>
  );
}

/** Shows as much of the advert as the respondent saw. */
export function AdPuzzleReview({ question, value }: ReviewProps<"ad_puzzle">) {
  const phrases = usePhrases();
  const result = useRecognitionResult(question);
  const uri = useStimulusUri(question.mediaRefs[0]);
  const [aspect, setAspect] = useState(USUAL_ASPECT);
  const size = fitInside(aspect, { width: useRoom().width, height: REVIEW_HEIGHT });
  return (
    <View style={styles.review}>
      <Result {...result} />
      {uri && (
        <View style={[styles.board, size]}>
          <View style={styles.advert}>
            <StimulusImage uri={uri} label={phrases("advert")} onShape={setAspect} />
          </View>
          <PuzzleTiles faint question={question} tilesShown={value.tilesShown} size={size} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { borderRadius: radius.card, overflow: "hidden" },
  // Inset a little, or its corners would show at the edge of the tiles.
  advert: { position: "absolute", inset: 1, borderRadius: radius.card, overflow: "hidden" },
  unseen: { opacity: 0 },
  review: { gap: space.md },
});
