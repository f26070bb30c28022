import { useNavigationState, useRoute } from "expo-router/react-navigation";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useI18n } from "../../hooks/useI18n";
import { SPACING } from "../../theme/metrics";
import { BackBar } from "../ui/BackBar";
import { DocumentTitle } from "../ui/DocumentTitle";
import { ScreenFrame } from "../ui/ScreenFrame";
import { ScrollBody } from "../ui/ScrollBody";
import { TitleHeader } from "../ui/TitleHeader";
import { findScreenName, type ScreenName } from "./screenNames";

interface SubScreenProps {
  title: string;
  subtitle?: string;
  /** Controls at the end of the back bar. */
  actions?: ReactNode;
  /** Content that scrolls below the header, or a function that lays out the whole body and may omit the header. */
  children?: ReactNode | ((header: ReactElement) => ReactNode);
}

function usePreviousScreenName(): ScreenName | undefined {
  const { key } = useRoute();
  return useNavigationState(({ routes }) => {
    const previousRoute = routes[routes.findIndex((route) => route.key === key) - 1];
    return previousRoute ? findScreenName(previousRoute) : "go";
  });
}

/** The frame of a pushed screen. */
export function SubScreen({ title, subtitle, actions, children }: SubScreenProps): ReactElement {
  const { t } = useI18n();
  const { goBack } = useAppNavigation();
  const previousScreenName = usePreviousScreenName();
  const backLabel = previousScreenName && t(`navigation.${previousScreenName}`);
  const header = <TitleHeader title={title} subtitle={subtitle} style={styles.header} />;

  return (
    <ScreenFrame header={<BackBar label={backLabel} onBack={goBack} actions={actions} />}>
      <DocumentTitle screenTitle={title} />
      {typeof children === "function" ? (
        children(header)
      ) : (
        <ScrollBody>
          {header}
          {children}
        </ScrollBody>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: SPACING.xs } });
