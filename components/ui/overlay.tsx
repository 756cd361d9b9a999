import {
  use,
  useEffect,
  useId,
  useLayoutEffect,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Modal from "react-native-modal";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import { fixedColors } from "@/constants/palettes";
import { duration } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";
import { WatchedAreaContext } from "@/contexts/watched-area-context";
import { useLayout } from "@/hooks/use-layout";

import { DirectionView } from "./direction-view";
import { DoubleTapGuard, ignoreSecondTap } from "./double-tap-guard";
import { createModalQueue, ModalQueueContext } from "./modal-queue";

interface OverlayProps {
  readonly visible: boolean;
  /** The dialog's accessible name. */
  readonly label: string;
  /** A tap outside, Android's back button or Escape. */
  readonly onDismiss: () => void;
  /** It has left the screen. */
  readonly onHidden?: () => void;
  readonly motion?: "fade" | "rise";
  readonly dim?: number;
  /** Lays the children out over the whole screen. */
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

// react-native-modal reads a duration of 0 as "use the default".
const INSTANT_MS = 1;

/** The modal that all sheets, dialogs and menus are built on. It waits until a sibling has closed. */
export function Overlay(props: OverlayProps) {
  const { visible, onHidden } = props;
  const id = useId();
  const queue = use(ModalQueueContext);
  const { path } = use(WatchedAreaContext);
  const hasTurn = useSyncExternalStore(queue.subscribe, () => queue.first() === id);

  useEffect(() => {
    if (visible) queue.join(id, path);
    else if (!hasTurn) queue.leave(id);
  }, [visible, hasTurn, queue, id, path]);
  useEffect(() => () => queue.leave(id), [queue, id]);

  if (!hasTurn) return null;
  return (
    <PresentedOverlay
      {...props}
      onHidden={() => {
        queue.leave(id);
        onHidden?.();
      }}
    />
  );
}

function PresentedOverlay(props: OverlayProps) {
  const { visible, label, onDismiss, onHidden, motion = "fade", dim = 0.5 } = props;
  const { direction } = useTheme();
  const { width, height } = useLayout();
  const frame = useSafeAreaFrame();
  const still = useReducedMotion();
  const [innerQueue] = useState(createModalQueue);
  const rises = motion === "rise";
  const inMs = still ? INSTANT_MS : rises ? duration.sheet : duration.fade;
  const outMs = still ? INSTANT_MS : rises ? duration.fade : duration.press;
  // A double tap must neither answer the dialog that it opens, nor the page under one that it closes.
  useLayoutEffect(ignoreSecondTap, [visible]);

  return (
    <Modal
      isVisible={visible}
      aria-label={label}
      animationIn={rises ? "slideInUp" : "fadeIn"}
      animationOut={rises ? "slideOutDown" : "fadeOut"}
      animationInTiming={inMs}
      animationOutTiming={outMs}
      backdropTransitionInTiming={inMs}
      backdropTransitionOutTiming={outMs}
      backdropOpacity={dim}
      deviceWidth={width}
      // On Android the window's height can leave out the system bars; the frame has them.
      deviceHeight={Math.max(height, frame.height)}
      statusBarTranslucent
      // The library's own backdrop logs a React 19 error under react-native-web.
      customBackdrop={<View style={styles.backdrop} />}
      onBackButtonPress={onDismiss}
      onModalHide={onHidden}
      style={styles.modal}
    >
      <GestureHandlerRootView style={styles.layer}>
        <DoubleTapGuard>
          <KeyboardAvoidingView behavior="padding" style={styles.layer}>
            <DirectionView
              direction={direction}
              onAccessibilityEscape={onDismiss}
              // A hasty second tap must not reach a button that is fading out.
              style={[visible ? styles.layer : styles.leaving, props.style]}
            >
              {/* The layers around it cover the backdrop, so a tap outside is caught here. */}
              <View
                onStartShouldSetResponder={() => true}
                onResponderRelease={() => onDismiss()}
                style={StyleSheet.absoluteFill}
              />
              <ModalQueueContext value={innerQueue}>{props.children}</ModalQueueContext>
            </DirectionView>
          </KeyboardAvoidingView>
        </DoubleTapGuard>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: fixedColors.black },
  layer: { flex: 1 },
  leaving: { flex: 1, pointerEvents: "box-only" },
});
