import { useState } from "react";

import { IconButton, TextField, type TextFieldProps } from "@/components/ui";
import { signInWording as wording } from "@/constants/wording/sign-in";
import { useTheme } from "@/contexts/theme-context";
import { MAX_PASSWORD_LENGTH } from "@/lib/protocol/login";

export function PasswordField(props: Omit<TextFieldProps, "label">) {
  const { colors } = useTheme();
  const [revealed, setRevealed] = useState(false);
  return (
    <TextField
      label={wording.password}
      icon="lock-closed-outline"
      secureTextEntry={!revealed}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      maxLength={MAX_PASSWORD_LENGTH}
      enterKeyHint="go"
      trailing={
        <IconButton
          icon={revealed ? "eye-off-outline" : "eye-outline"}
          label={revealed ? wording.hidePassword : wording.showPassword}
          color={colors.textMuted}
          onPress={() => setRevealed(!revealed)}
        />
      }
      {...props}
    />
  );
}
