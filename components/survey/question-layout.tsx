import { use, useLayoutEffect, useRef, useState, type ReactNode, type Ref } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";

import { space } from "@/constants/tokens";
import { RoomContext, useRoom, type Room } from "@/contexts/survey-context";
import { useLayout } from "@/hooks/use-layout";
import { useSignal } from "@/hooks/use-signal";
import { mapSignal } from "@/utils/signal";

import { FrameSlotsContext } from "./hint";
import { Illustrations, LEAST_PICTURE_HEIGHT, type Pictures } from "./illustrations";

/** A page this wide and low has its text beside its control, in this share of the width. */
const BESIDE = { leastWidth: 560, greatestHeight: 420, textShare: 0.36 };
/** Left for the text of a question that shares its page, where nothing is measured. */
const USUAL_HEAD = 120;
/** A control is never squeezed further than this. The page scrolls instead. */
const LEAST_CONTROL = 180;

const isLowAndWide = ({ width, height }: Room) =>
  width >= BESIDE.leastWidth && height <= BESIDE.greatestHeight;

interface QuestionLayoutProps {
  /** It is all that the page holds, so its parts are sized to be in view together. */
  readonly fits: boolean;
  /** The control needs the whole width, so the text never stands beside it. */
  readonly fullWidth?: boolean;
  readonly head: ReactNode;
  readonly pictures?: Pictures;
  /** Under the control in every layout. */
  readonly foot?: ReactNode;
  readonly message?: ReactNode;
  readonly children?: ReactNode;
  readonly testID?: string;
  readonly ref?: Ref<View>;
}

/** A view's height, known before the first paint. It is measured afresh when `epoch` changes. */
function useHeight(epoch: string | null, { shrinks }: { readonly shrinks: boolean }) {
  const view = useRef<View>(null);
  const [known, setKnown] = useState({ epoch, height: 0 });
  const height = known.epoch === epoch || shrinks ? known.height : 0;
  useLayoutEffect(() => {
    if (epoch === null) return;
    setKnown({ epoch, height: Math.ceil(view.current?.getBoundingClientRect().height ?? 0) });
  }, [epoch]);
  const measure = () => {
    const now = Math.ceil(view.current?.getBoundingClientRect().height ?? 0);
    if (now > height + 1 || (shrinks && now < height - 1)) setKnown({ epoch, height: now });
  };
  return [view, height, epoch === null ? undefined : measure] as const;
}

/** Places a question's parts, and tells the control through `useRoom` how much room is left for it. */
export function QuestionLayout({ ref, ...props }: QuestionLayoutProps) {
  const { fits, head, pictures, foot, message, children } = props;
  const page = useRoom();
  const gap = useLayout().isLow ? space.md : space.lg;
  const beside = Boolean(head) && !props.fullWidth && isLowAndWide(page);
  const slots = use(FrameSlotsContext);
  const hinted = useSignal(mapSignal(slots.hint, (hint) => fits && hint !== null));
  const needsFoot = useSignal(mapSignal(slots.action, (action) => fits || Boolean(action)));
  const epoch = fits ? `${page.width} ${page.height} ${hinted} ${Boolean(head)}` : null;
  const [headView, headHeight, measureHead] = useHeight(epoch, { shrinks: true });
  // The foot keeps its room when a message goes, so that nothing moves under a finger.
  const [footView, footHeight, measureFoot] = useHeight(epoch, { shrinks: false });

  const textWidth = beside ? Math.round(page.width * BESIDE.textShare) : page.width;
  const width = beside ? page.width - textWidth - space.lg : page.width;
  const above = beside || !head ? 0 : (fits ? headHeight : USUAL_HEAD) + gap;
  const free = page.height - above - footHeight - (pictures ? LEAST_PICTURE_HEIGHT + gap : 0);
  const height = Math.max(free, Math.min(LEAST_CONTROL, page.height));

  const spaced = beside ? styles.underHead : styles.spaced;
  const notice = message ? <View style={spaced}>{message}</View> : null;
  return (
    <View
      ref={ref}
      testID={props.testID}
      style={[
        beside ? styles.beside : { gap },
        { width: page.width, minHeight: fits && pictures ? page.height : undefined },
      ]}
    >
      {head ? (
        <View ref={headView} onLayout={measureHead} style={[styles.head, { width: textWidth }]}>
          <RoomContext value={{ width: textWidth, height: page.height }}>{head}</RoomContext>
          {beside && <SlottedAction style={spaced} />}
          {beside && notice}
        </View>
      ) : null}
      <RoomContext value={{ width, height, besideText: beside }}>
        <View style={[styles.body, { width }]}>
          {pictures && (
            <Illustrations {...pictures} givesWay={fits} spaceBelow={children ? gap : 0} />
          )}
          <View style={{ gap }} testID="control">
            {children}
          </View>
          {needsFoot || foot || message ? (
            <View ref={footView} onLayout={measureFoot} style={{ minHeight: footHeight }}>
              {!beside && <SlottedAction style={spaced} />}
              {foot ? <View style={styles.spaced}>{foot}</View> : null}
              {!beside && notice}
            </View>
          ) : null}
        </View>
      </RoomContext>
    </View>
  );
}

function SlottedAction({ style }: { readonly style: ViewStyle }) {
  const action = useSignal(use(FrameSlotsContext).action);
  return action ? <View style={style}>{action}</View> : null;
}

const styles = StyleSheet.create({
  beside: { flexDirection: "row", gap: space.lg },
  head: { gap: space.md / 2 },
  underHead: { paddingTop: space.md / 2 },
  body: { flexGrow: 1 },
  spaced: { paddingTop: space.md },
});
