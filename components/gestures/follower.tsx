import { useEffect, useRef } from "react";
import { Platform, type View, type ViewProps } from "react-native";
import Animated, {
  useAnimatedReaction,
  type AnimatedProps,
  type DerivedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

interface FollowerProps extends AnimatedProps<ViewProps> {
  /** Whether it follows now. For one of many on a page, since each layer adds to every frame. */
  readonly active?: DerivedValue<boolean>;
}

function PhoneFollower({ active: _active, ...view }: FollowerProps) {
  return <Animated.View {...view} />;
}

/**
 * Chromium sorts the page into layers again after each move, which takes a third of a frame,
 * unless the moved view has a transform animation to come. This one stays in its delay for good.
 */
function BrowserFollower({ active, ...view }: FollowerProps) {
  const element = useRef<View & Element>(null);
  const waiting = useRef<Animation>(undefined);
  const prepare = (moves: boolean) => {
    waiting.current?.cancel();
    if (!moves) return;
    waiting.current = element.current?.animate({ transform: ["none", "none"] }, { delay: 1 });
    waiting.current?.pause();
  };
  useAnimatedReaction(
    () => active?.get() ?? true,
    (now, before) => {
      if (now !== before) scheduleOnRN(prepare, now);
    },
  );
  // A paused animation could keep a removed page in memory.
  useEffect(() => () => waiting.current?.cancel(), []);
  return <Animated.View {...view} ref={element} />;
}

/** A view whose transform follows a finger. */
export const Follower = Platform.OS === "web" ? BrowserFollower : PhoneFollower;
