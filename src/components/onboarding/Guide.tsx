import { useRef, useState, type ReactElement, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useI18n } from "../../hooks/useI18n";
import { createStylesHook } from "../../hooks/useStyles";
import { RADII, SCREEN_MARGIN, SPACING } from "../../theme/metrics";
import { AppText } from "../ui/AppText";
import { DocumentTitle } from "../ui/DocumentTitle";
import { HeaderActions } from "../ui/HeaderActions";
import { ScreenFrame } from "../ui/ScreenFrame";
import { GUIDE_CARD_NAMES, GuideCard } from "./GuideCard";
import { PageIndicator } from "./PageIndicator";
import { Pager } from "./Pager";
import type { PagerHandle } from "./pagerTypes";
import { useGuideLayout } from "./useGuideLayout";

interface GuideProps {
  headerAction: ReactNode;
  /** The buttons that every card offers, the primary one first. */
  children: ReactNode;
}

export function Guide({ headerAction, children }: GuideProps): ReactElement {
  const { t } = useI18n();
  const styles = useStyles();
  const { hasPinnedControls, isPanel } = useGuideLayout();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.md);
  const pagerRef = useRef<PagerHandle>(null);
  const [pageIndex, setPageIndex] = useState(0);

  const header = (
    <View style={styles.header}>
      <AppText variant="subheading">{t("common.appName")}</AppText>
      <HeaderActions>{headerAction}</HeaderActions>
    </View>
  );
  const buttons = <View style={isPanel ? styles.buttonRow : styles.buttonColumn}>{children}</View>;

  return (
    <ScreenFrame>
      <DocumentTitle screenTitle={t("onboarding.title")} />
      <View style={[styles.fill, { paddingBottom }, isPanel && styles.centeredFrame]}>
        {hasPinnedControls && header}
        <View style={[styles.fill, isPanel && styles.panel]}>
          <Pager ref={pagerRef} pageIndex={pageIndex} onPageChange={setPageIndex}>
            {GUIDE_CARD_NAMES.map((name) => (
              <ScrollView key={name} alwaysBounceVertical={false} contentContainerStyle={styles.page}>
                {!hasPinnedControls && header}
                <View style={styles.card}>
                  <GuideCard name={name} />
                </View>
                {!hasPinnedControls && buttons}
              </ScrollView>
            ))}
          </Pager>
          <View style={isPanel && styles.panelFooter}>
            <PageIndicator
              pageIndex={pageIndex}
              pageCount={GUIDE_CARD_NAMES.length}
              onSelect={(index) => pagerRef.current?.showPage(index)}
            />
            {hasPinnedControls && buttons}
          </View>
        </View>
      </View>
    </ScreenFrame>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  fill: { flex: 1 },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    paddingTop: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
  },
  page: { flexGrow: 1 },
  card: { flexGrow: 1, justifyContent: "center", paddingVertical: SPACING.lg, paddingHorizontal: SCREEN_MARGIN },
  buttonColumn: {
    width: "100%",
    maxWidth: 480,
    alignSelf: "center",
    gap: 10,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SCREEN_MARGIN,
  },
  buttonRow: { flexDirection: "row-reverse", gap: 10 },
  centeredFrame: {
    width: "100%",
    maxWidth: 1000,
    maxHeight: 620,
    margin: "auto",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xxxl,
  },
  panel: {
    overflow: "hidden",
    borderWidth: 1,
    borderRadius: RADII.sheet,
    borderColor: colors.separator,
    backgroundColor: colors.navigationBackground,
  },
  panelFooter: {
    flexDirection: "row",
    justifyContent: "space-between",
    padding: SPACING.xl,
    borderTopWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.surface,
  },
}));
