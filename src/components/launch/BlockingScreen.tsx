import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { createStylesHook } from "../../hooks/useStyles";
import { SPACING } from "../../theme/metrics";
import { AppText } from "../ui/AppText";
import { ContentColumn } from "../ui/ContentColumn";
import { EmptyState } from "../ui/EmptyState";

interface BlockingScreenProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** Why the last action failed. */
  error: string | undefined;
  /** The buttons. */
  children: ReactNode;
}

/** Fills the window in place of the app. */
export function BlockingScreen({ icon, title, message, error, children }: BlockingScreenProps): ReactElement {
  const styles = useStyles();
  return (
    <SafeAreaView role="main" style={styles.screen}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <ContentColumn>
          <EmptyState icon={icon} title={title} message={message} headingLevel={1} />
          <View style={styles.actions}>
            {children}
            {!!error && (
              <AppText role="alert" variant="caption" color="danger" align="center">
                {error}
              </AppText>
            )}
          </View>
        </ContentColumn>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: "center" },
  actions: { alignSelf: "center", paddingBottom: SPACING.xxxl, width: 280, maxWidth: "100%", gap: SPACING.sm },
}));
