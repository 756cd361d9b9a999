import { createContext } from "react";
import { Dimensions } from "react-native";

/** The root listens to the window once, so that the parts of a question need no listener each. */
export const WindowContext = createContext(Dimensions.get("window"));
