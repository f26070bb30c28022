import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { useI18n } from "../../hooks/useI18n";
import { useLayout } from "../../hooks/useLayout";
import { createStylesHook } from "../../hooks/useStyles";
import { usePaneFocus } from "../keyboard/usePaneFocus";
import { NO_FOCUS_RING } from "../ui/noFocusRing";

interface DetailPaneLayoutProps {
  /** The pane's content, or null while it is closed. */
  pane: ReactElement | null;
  children: ReactNode;
}

/**
 * Shows `pane` beside the tabs. If the window becomes too narrow for both, the pane replaces the tabs and both stay
 * mounted, so resizing loses neither a draft nor a scroll position.
 */
export function DetailPaneLayout({ pane, children }: DetailPaneLayoutProps): ReactElement {
  const { t } = useI18n();
  const styles = useStyles();
  const { hasDetailPane } = useLayout();
  const paneFocusProps = usePaneFocus(pane?.key ?? null);

  return (
    <View style={styles.row}>
      <View style={[styles.fill, pane !== null && !hasDetailPane && styles.hidden]}>{children}</View>
      {pane && (
        <View
          {...paneFocusProps}
          role="region"
          aria-label={t("navigation.detailPane")}
          style={[hasDetailPane ? styles.sidePane : styles.fill, NO_FOCUS_RING]}
        >
          {pane}
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flex: 1, flexDirection: "row" },
  fill: { flex: 1 },
  hidden: { display: "none" },
  sidePane: { width: "41.5%", maxWidth: 600, borderLeftWidth: 1, borderLeftColor: colors.separator },
}));
