import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { createStylesHook } from "../../hooks/useStyles";
import { useTheme } from "../../hooks/useTheme";
import { saveChanges } from "../../state/persistenceThunks";
import { SCREEN_MARGIN, SPACING } from "../../theme/metrics";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Icon } from "../ui/Icon";
import { useLiveRegion } from "../ui/useLiveRegion";
import { InsetOverride } from "./InsetOverride";

function SaveFailureBanner(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const liveRegionProps = useLiveRegion(t("launch.notSaved.title"));

  return (
    <View style={[styles.banner, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}>
      <View style={styles.content}>
        {!isLargeText && <Icon icon={TriangleAlert} color="danger" />}
        <View accessible role="alert" {...liveRegionProps} style={styles.text}>
          <AppText variant="subtitle" weight="semibold" color="danger">
            {t("launch.notSaved.title")}
          </AppText>
          {!isLargeText && (
            <AppText variant="caption" color="secondaryText">
              {t("launch.notSaved.message")}
            </AppText>
          )}
        </View>
        <Button
          label={t("launch.notSaved.retry")}
          variant="secondary"
          size="compact"
          onPress={() => void dispatch(saveChanges())}
        />
      </View>
    </View>
  );
}

/** Shows a banner above `children` for as long as any change is not written to storage. */
export function SaveFailureLayout({ children }: { children: ReactNode }): ReactElement {
  const hasSaveFailed = useAppSelector((state) => state.persistence.hasSaveFailed);
  return (
    <>
      {hasSaveFailed && <SaveFailureBanner />}
      <InsetOverride clearedEdge={hasSaveFailed ? "top" : null}>{children}</InsetOverride>
    </>
  );
}

const useStyles = createStylesHook(({ colors, isLargeText }) => ({
  banner: { borderBottomWidth: 1, borderBottomColor: colors.separator, backgroundColor: colors.surface },
  content: {
    flexDirection: isLargeText ? "column" : "row",
    alignItems: isLargeText ? "stretch" : "center",
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.sm,
  },
  text: isLargeText ? {} : { flex: 1 },
}));
