import Search from "lucide-react-native/icons/search";
import Settings from "lucide-react-native/icons/settings";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useI18n } from "../../hooks/useI18n";
import { useLayout } from "../../hooks/useLayout";
import { SyncBadge } from "../sync/SyncBadge";
import { SyncNotices } from "../sync/SyncNotices";
import { DocumentTitle } from "../ui/DocumentTitle";
import { IconButton } from "../ui/IconButton";
import { ScreenFrame } from "../ui/ScreenFrame";
import { ScrollBody } from "../ui/ScrollBody";
import { TitleHeader } from "../ui/TitleHeader";
import { QuickAddButton } from "./QuickAddButton";

interface TabScreenProps {
  title: string;
  subtitle?: string;
  /** Content that scrolls below the header, or a function that puts the header in its own list. */
  children?: ReactNode | ((header: ReactElement) => ReactNode);
}

function HeaderButtons(): ReactElement {
  const { t } = useI18n();
  const { openScreen } = useAppNavigation();
  return (
    <>
      <SyncBadge placement="header" />
      <IconButton icon={Search} label={t("navigation.search")} onPress={() => openScreen("/search")} />
      <IconButton icon={Settings} label={t("navigation.settings")} onPress={() => openScreen("/settings")} />
    </>
  );
}

/** The frame of a tab. In a wide window the sidebar replaces its header buttons and its "+" button. */
export function TabScreen({ title, subtitle, children }: TabScreenProps): ReactElement {
  const { isWide } = useLayout();
  const header = (
    <>
      <TitleHeader title={title} subtitle={subtitle} actions={!isWide && <HeaderButtons />} />
      <SyncNotices />
    </>
  );

  return (
    <ScreenFrame>
      <DocumentTitle screenTitle={title} />
      <View style={styles.safeArea}>
        {typeof children === "function" ? (
          children(header)
        ) : (
          <ScrollBody hasFloatingButton={!isWide}>
            {header}
            {children}
          </ScrollBody>
        )}
        {!isWide && <QuickAddButton />}
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ safeArea: { flex: 1 } });
