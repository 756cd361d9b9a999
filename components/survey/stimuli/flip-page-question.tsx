import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useReveal } from "@/components/media/use-reveal";
import { haptics, IconButton, Touchable } from "@/components/ui";
import { space, target } from "@/constants/tokens";
import { usePhrases } from "@/contexts/survey-context";
import { useAnnouncement } from "@/hooks/use-announcement";
import { addLeafTime } from "@/lib/engine/question-types/stimuli/flip-page";

import { Hint } from "../hint";
import { ZoomBadge } from "../picture";
import { PictureViewer } from "../picture-viewer";
import type { InputProps } from "../question.types";
import { Booklet } from "./parts/booklet";
import { Playable, type StimulusProps } from "./parts/playable";
import { useStageLayout } from "./parts/stage";
import { useLeafClock } from "./parts/use-leaf-clock";
import { usePictureRef } from "./parts/watched-stimulus";

const UPRIGHT_PAGE = 3 / 4;
const BUTTONS = { controlsHeight: target.min, controlsWidth: 2 * target.min + space.lg };

export function FlipPageInput(props: InputProps<"flip_page">) {
  return <Playable {...props} Stimulus={LeafletReader} />;
}

function LeafletReader({ question, actions, uris, uri, onFail }: StimulusProps<"flip_page">) {
  const phrases = usePhrases();
  const [aspect, setAspect] = useState(UPRIGHT_PAGE);
  const [loaded, setLoaded] = useState<readonly number[]>([]);
  const [turned, setTurned] = useState(false);
  const [enlarged, setEnlarged] = useState(false);
  const { size, beside } = useStageLayout({ aspect, ...BUTTONS });
  const picture = usePictureRef();
  const view = useReveal(turned);
  const open = Number(question.progress.open ?? 0);
  const position = phrases("leafPosition", { number: open + 1, total: uris.length });
  const countTime = useLeafClock(loaded.includes(open) && question.missing === null, (ms) =>
    actions.update((times) => addLeafTime(times ?? [], open + 1, ms)),
  );
  useAnnouncement(turned ? position : null);

  function turnTo(page: number) {
    countTime();
    haptics.light();
    setTurned(true);
    actions.setProgress({ open: page });
  }

  const atEnd = open === uris.length - 1;
  const back = (
    <IconButton
      variant="tonal"
      icon="chevron-back"
      label={phrases("leafPrevious")}
      disabled={open === 0}
      onPress={() => turnTo(open - 1)}
    />
  );
  return (
    <>
      <Hint icon="book-outline" text={phrases("leafHint")} status={position} done={atEnd} />
      <View ref={view} collapsable={false} style={[styles.stage, beside && styles.row]}>
        {beside && back}
        <View ref={picture} collapsable={false} style={size}>
          <Booklet
            uris={uris}
            open={open}
            width={size.width}
            onTurn={turnTo}
            onShape={setAspect}
            onReady={(page) => setLoaded((pages) => [...pages, page])}
            onFail={onFail}
          />
          {question.zoom && (
            <Touchable
              aria-label={phrases("enlargePicture", { label: position })}
              onPress={() => setEnlarged(true)}
              style={styles.zoom}
            >
              <ZoomBadge />
            </Touchable>
          )}
        </View>
        <View style={styles.row}>
          {!beside && back}
          <IconButton
            variant="filled"
            icon="chevron-forward"
            label={phrases("leafNext")}
            disabled={atEnd}
            onPress={() => turnTo(open + 1)}
          />
        </View>
      </View>
      <PictureViewer
        visible={enlarged}
        uri={uris[open] ?? uri}
        label={position}
        onClose={() => setEnlarged(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: "center", justifyContent: "center", gap: space.sm },
  row: { flexDirection: "row", gap: space.lg },
  zoom: { position: "absolute", top: 0, end: 0, padding: space.sm },
});
