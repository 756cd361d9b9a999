import { Platform } from "react-native";

import { space } from "@/constants/tokens";

// When a view changes, a browser sorts all stacked views into layers, and react-native-web stacks
// every view. These styles keep that work small. Phones have no such step.

const inBrowser = (web: object) => Platform.select<object>({ web, default: {} });

/** Draws a view with its parent. It must overlap nothing and hold nothing absolute. */
export const flat = inBrowser({ position: "static", zIndex: "auto" });

/** What changes inside stays inside. Its size must not come from its content. */
export const contained = inBrowser({ contain: "strict", overflowClipMargin: space.sm });

/** Gives a view a layer of its own, so that the page under it stays drawn when it moves. */
export const layered = inBrowser({ willChange: "transform" });

/** Takes up room and shows nothing. In a browser, opacity would cost a layer. */
export const unseen = Platform.select<object>({
  web: { ...flat, visibility: "hidden" },
  default: { opacity: 0, pointerEvents: "none" },
});

/** Outranks `scrollEnabled={false}`, which in a browser lays the whole page out again. */
export const neverLocked = inBrowser({ overflowBlock: "auto" });
