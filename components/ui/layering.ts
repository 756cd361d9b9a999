import { Platform } from "react-native";
import { useAnimatedStyle, type DerivedValue } from "react-native-reanimated";

import { space } from "@/constants/tokens";

// When a view changes, a browser sorts all stacked views into layers, and react-native-web stacks
// every view. These styles keep that work out of a drag. Phones have no such step.

const inBrowser = (web: object) => Platform.select<object>({ web, default: {} });

/** Draws a view with its parent. It must overlap nothing and hold nothing absolute. */
export const flat = inBrowser({ position: "static", zIndex: "auto" });

/** What changes inside stays inside. Its size must not come from its content. */
export const contained = inBrowser({ contain: "strict", overflowClipMargin: space.sm });

/** Gives a view a layer of its own, so that the page under it stays drawn. */
export const layered = inBrowser({ willChange: "transform" });

// Chromium sorts the layers after each move of a view, unless that view has a transform animation
// still to come. This one never plays, and its delay says whether it is to come or over.
const pausedAnimation = inBrowser({
  animationName: { from: { transform: [{ scale: 1 }] } },
  animationPlayState: "paused",
});
const afloat = inBrowser({ ...layered, animationDelay: "1s" });
const aground = inBrowser({ willChange: "auto", animationDelay: "0s" });

/** For an `Animated.View` that follows a finger. */
export const floating = { ...pausedAnimation, ...afloat };

/** `floating` where a page has many such views, since each layer adds to every frame. */
export function useFloatingWhile(held: DerivedValue<boolean>) {
  const state = useAnimatedStyle(() => ({ ...(held.get() ? afloat : aground) }));
  return [pausedAnimation, state];
}

/** Takes up room and shows nothing. In a browser, opacity would cost a layer. */
export const unseen = Platform.select<object>({
  web: { ...flat, visibility: "hidden" },
  default: { opacity: 0, pointerEvents: "none" },
});
