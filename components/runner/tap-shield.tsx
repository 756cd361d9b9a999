import { useEffect, useState, type Ref } from "react";
import { StyleSheet, View } from "react-native";

import { DOUBLE_TAP_MS } from "@/components/survey/use-second-tap";

/** Lies unseen over what has just appeared, and takes the second half of a double tap. */
export function TapShield({ ref }: { readonly ref?: Ref<View> }) {
  const [raised, setRaised] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setRaised(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return raised ? <View ref={ref} collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
