import { Text, type TextProps } from "@/components/ui";
import { useSignal } from "@/hooks/use-signal";
import type { Signal } from "@/utils/signal";

/** A figure that changes under a finger. Each change renders this text and nothing around it. */
export function LiveText({ text, ...look }: TextProps & { readonly text: Signal<string> }) {
  return (
    <Text {...look} tabular center>
      {useSignal(text)}
    </Text>
  );
}
