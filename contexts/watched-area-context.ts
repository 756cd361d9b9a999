import { createContext } from "react";
import type { View } from "react-native";

/** A part of the screen that needs to know whether it can be seen: a page, or a stimulus on it. */
export interface WatchedArea {
  /** The ids of the areas around it, and then its own. */
  readonly path: readonly string[];
  /** False while its picture is scrolled out of view. */
  readonly inView: boolean;
  /** A ref for the view that has to be in view. */
  readonly pictureRef?: (view: View | null) => void;
  /** Scrolls that view into view. */
  readonly reveal?: () => void;
}

export const WatchedAreaContext = createContext<WatchedArea>({ path: [], inView: true });
