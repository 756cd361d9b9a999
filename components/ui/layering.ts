import { Platform } from "react-native";

// On every frame of a drag, a browser sorts all stacked views into layers, and react-native-web
// stacks every view. These styles keep that work small. Phones have no such step.

/** Draws a view with its parent. It must overlap nothing and hold nothing absolute. */
export const flat = Platform.select<object>({ web: { position: "static", zIndex: "auto" } });

/** Gives a view that follows a finger a layer of its own, so that the page under it stays drawn. */
export const floating = Platform.select<object>({ web: { willChange: "transform" } });

/** Takes up room and shows nothing. In a browser, opacity would cost a layer. */
export const unseen = Platform.select<object>({
  web: { ...flat, visibility: "hidden" },
  default: { opacity: 0, pointerEvents: "none" },
});
