import { Gesture } from "react-native-gesture-handler";

/** A page starts to scroll after 8 to 15 dp. A drag that starts sooner wins the touch. */
const DRAG_AFTER = 5;
const SCROLL_AFTER = 10;
const SLOWEST_TAP_MS = 5000;

/** For draggable items. It takes the touch whichever way the finger moves. */
export const freePan = () => Gesture.Pan().minDistance(DRAG_AFTER).maxPointers(1);

/** Leaves upward and downward swipes to the page. Its detector needs `touchAction="pan-y"`. */
export const sidewaysPan = () =>
  Gesture.Pan()
    .activeOffsetX([-DRAG_AFTER, DRAG_AFTER])
    .failOffsetY([-SCROLL_AFTER, SCROLL_AFTER])
    .maxPointers(1);

/** A tap that allows a long press, since people who are new to a tablet press long and firmly. */
export const slowTap = () => Gesture.Tap().maxDuration(SLOWEST_TAP_MS).maxDistance(SCROLL_AFTER);
