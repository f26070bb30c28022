import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { createStylesHook } from "../../hooks/useStyles";
import { SPACING } from "../../theme/metrics";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { CircledIcon } from "./CircledIcon";

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void; variant?: "secondary" };
  /** 1 if the screen has no other title. */
  headingLevel?: 1 | 2;
}

/** Fills the free height of its parent and centers its content there. */
export function EmptyState({ icon, title, message, action, headingLevel = 2 }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <CircledIcon icon={icon} />
      <AppText variant="subheading" align="center" headingLevel={headingLevel} style={styles.text}>
        {title}
      </AppText>
      {!!message && (
        <AppText variant="subtitle" color="mutedText" align="center" style={styles.text}>
          {message}
        </AppText>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createStylesHook(({ fontScale }) => ({
  container: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 6, paddingVertical: SPACING.xxxl },
  text: { maxWidth: 320 * fontScale },
  action: { marginTop: SPACING.xl },
}));
