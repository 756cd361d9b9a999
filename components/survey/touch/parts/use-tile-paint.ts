import { useTheme } from "@/contexts/theme-context";

/** The colours of anything that can be picked up. A ring marks the chosen one, so nothing moves. */
export function useTilePaint(chosen: boolean, flagged = false) {
  const { colors } = useTheme();
  const calmEdge = flagged ? colors.danger.ink : colors.controlOutline;
  return {
    ink: chosen ? colors.onSelected : colors.text,
    tile: {
      backgroundColor: chosen ? colors.selected : colors.raised,
      borderColor: chosen ? colors.accent : calmEdge,
      ...(chosen && { boxShadow: `0 0 0 1.5px ${colors.accent}` }),
    },
  };
}
