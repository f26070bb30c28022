import { memo, type ReactElement } from "react";

import { GoList } from "../../src/components/go/GoList";
import { TabScreen } from "../../src/components/shell/TabScreen";
import { useAppSelector } from "../../src/hooks/useAppStore";
import { useDateFormats } from "../../src/hooks/useDateFormats";
import { useI18n } from "../../src/hooks/useI18n";

// expo-router renders a route again whenever it gains or loses focus.
export default memo(function GoRoute(): ReactElement {
  const { t } = useI18n();
  const { formatDayHeading } = useDateFormats();
  const today = useAppSelector((state) => state.today);
  return (
    <TabScreen title={t("navigation.go")} subtitle={formatDayHeading(today)}>
      {(header) => <GoList header={header} />}
    </TabScreen>
  );
});
