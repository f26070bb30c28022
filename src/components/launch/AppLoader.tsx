import { useFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useAppSelector } from "../../hooks/useAppStore";
import { applyUpdate } from "../../platform/appUpdate";
import { FONT_ASSETS } from "../../theme/fonts";
import { FailureScreen } from "./FailureScreen";
import { OtherWindowScreen } from "./OtherWindowScreen";
import { useDataOwnership } from "./useDataOwnership";
import { useIsUpdateReady } from "./useIsUpdateReady";
import { useKeySuppression } from "./useKeySuppression";

/** Keeps the splash screen until the fonts and the stored data have loaded, then renders `children` or the failure. */
export function AppLoader({ children }: { children: ReactNode }): ReactNode {
  const acquireData = useDataOwnership();
  const isUpdateReady = useIsUpdateReady();
  const loadStatus = useAppSelector((state) => state.persistence.loadStatus);
  const isSuspended = loadStatus === "otherWindow";
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // After a font error, text is drawn in the system font.
  const isReady = loadStatus !== "loading" && (areFontsLoaded || fontError !== null);

  // `children` stay mounted while another window owns the data, so that an open editor keeps its draft.
  const [hasLoaded, setHasLoaded] = useState(false);
  if (loadStatus === "loaded" && !hasLoaded) {
    setHasLoaded(true);
  }
  useKeySuppression(isSuspended);

  useEffect(() => {
    if (isReady) {
      hideSplashScreen();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  if (loadStatus !== "loaded" && !isSuspended) {
    return <FailureScreen failure={loadStatus} onRetry={() => void (isUpdateReady ? applyUpdate() : acquireData())} />;
  }
  return (
    <>
      {hasLoaded && <View style={isSuspended ? styles.hiddenApp : styles.app}>{children}</View>}
      {isSuspended && <OtherWindowScreen acquireData={acquireData} />}
    </>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 }, hiddenApp: { display: "none" } });
