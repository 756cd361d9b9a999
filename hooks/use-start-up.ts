import { Pacifico_400Regular } from "@expo-google-fonts/pacifico/400Regular";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import { useEffect } from "react";
import { useErrorBoundary } from "react-error-boundary";

import { WORDMARK_FONT } from "@/constants/tokens";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectSessionStatus } from "@/store/session.slice";
import { startUp } from "@/store/session.thunks";

import { useSplashUntil } from "./use-splash-until";

const BUNDLED_FONTS = { [WORDMARK_FONT]: Pacifico_400Regular, ...Ionicons.font };

/** Opens the stored account and loads the bundled fonts behind the splash. It needs no network. */
export function useStartUp() {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectSessionStatus);
  const { showBoundary } = useErrorBoundary();
  const [fontsLoaded, fontError] = useFonts(BUNDLED_FONTS);

  useEffect(() => {
    if (status === "starting") dispatch(startUp()).catch(showBoundary);
  }, [status, dispatch, showBoundary]);

  const shown = fontsLoaded || fontError ? status : "starting";
  useSplashUntil(shown !== "starting");
  return shown;
}
