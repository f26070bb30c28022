import { useMemo, type ReactElement, type ReactNode } from "react";
import { SafeAreaInsetsContext, useSafeAreaInsets, type Edge } from "react-native-safe-area-context";

interface InsetOverrideProps {
  /** The edge whose safe area a sibling view already covers, or null if there is none. */
  clearedEdge: Edge | null;
  children: ReactNode;
}

export function InsetOverride({ clearedEdge, children }: InsetOverrideProps): ReactElement {
  const insets = useSafeAreaInsets();
  const remainingInsets = useMemo(
    () => (clearedEdge ? { ...insets, [clearedEdge]: 0 } : insets),
    [insets, clearedEdge],
  );
  return <SafeAreaInsetsContext value={remainingInsets}>{children}</SafeAreaInsetsContext>;
}
