import type { ComponentProps } from "react";

import { Sheet } from "@/components/ui";
import { ThemeContext, useTheme } from "@/contexts/theme-context";
import { useAppDirection } from "@/hooks/use-app-direction";

/** A sheet for the interviewer. It follows the app's language, whichever the respondent has chosen. */
export function PinSheet(props: ComponentProps<typeof Sheet>) {
  const theme = useTheme();
  const direction = useAppDirection();
  return (
    <ThemeContext value={{ ...theme, direction }}>
      <Sheet {...props} />
    </ThemeContext>
  );
}
