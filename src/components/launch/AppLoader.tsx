import { useFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";

import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { startBackgroundJobs } from "../../state/backgroundJobs";
import { loadData } from "../../state/persistenceThunks";
import { FONT_ASSETS } from "../../theme/fonts";
import { FailureScreen } from "./FailureScreen";

/** Keeps the splash screen until the fonts and the stored data have loaded, then renders `children` or the failure. */
export function AppLoader({ children }: { children: ReactNode }): ReactNode {
  const dispatch = useAppDispatch();
  const loadStatus = useAppSelector((state) => state.persistence.loadStatus);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // After a font error, text is drawn in the system font.
  const isReady = loadStatus !== "loading" && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void dispatch(loadData());
  }, [dispatch]);

  useEffect(() => (loadStatus === "loaded" ? dispatch(startBackgroundJobs()) : undefined), [dispatch, loadStatus]);

  useEffect(() => {
    if (isReady) {
      hideSplashScreen();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return loadStatus === "loaded" ? (
    children
  ) : (
    <FailureScreen failure={loadStatus} onRetry={() => void dispatch(loadData())} />
  );
}
