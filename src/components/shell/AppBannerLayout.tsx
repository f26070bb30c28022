import CircleArrowUp from "lucide-react-native/icons/circle-arrow-up";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement, ReactNode } from "react";

import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { useI18n } from "../../hooks/useI18n";
import { useUnloadConfirmation } from "../../hooks/useUnloadConfirmation";
import { applyUpdate } from "../../platform/appUpdate";
import { saveChanges } from "../../state/persistenceThunks";
import { useIsUpdateReady } from "../launch/useIsUpdateReady";
import { AppBanner } from "./AppBanner";
import { InsetOverride } from "./InsetOverride";

/** Shows a banner above `children` while any change is not written to storage, or else while an update is ready. */
export function AppBannerLayout({ children }: { children: ReactNode }): ReactElement {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const hasSaveFailed = useAppSelector((state) => state.persistence.hasSaveFailed);
  const isUpdateReady = useIsUpdateReady();
  useUnloadConfirmation(hasSaveFailed);

  async function reloadApp(): Promise<void> {
    if (await dispatch(saveChanges())) {
      await applyUpdate();
    }
  }

  return (
    <>
      {hasSaveFailed && (
        <AppBanner
          tone="danger"
          icon={TriangleAlert}
          title={t("launch.notSaved.title")}
          message={t("launch.notSaved.message")}
          action={{ label: t("launch.notSaved.retry"), onPress: () => void dispatch(saveChanges()) }}
        />
      )}
      {isUpdateReady && !hasSaveFailed && (
        <AppBanner
          tone="info"
          icon={CircleArrowUp}
          title={t("launch.update.title")}
          message={t("launch.update.message")}
          action={{ label: t("launch.update.reload"), onPress: () => void reloadApp() }}
        />
      )}
      <InsetOverride clearedEdge={hasSaveFailed || isUpdateReady ? "top" : null}>{children}</InsetOverride>
    </>
  );
}
