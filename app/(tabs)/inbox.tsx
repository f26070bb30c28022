import { memo, type ReactElement } from "react";

import { InboxList } from "../../src/components/inbox/InboxList";
import { TabScreen } from "../../src/components/shell/TabScreen";
import { useI18n } from "../../src/hooks/useI18n";

// expo-router renders a route again whenever it gains or loses focus.
export default memo(function InboxRoute(): ReactElement {
  const { t } = useI18n();
  return (
    <TabScreen title={t("navigation.inbox")} subtitle={t("inbox.subtitle")}>
      {(header) => <InboxList header={header} />}
    </TabScreen>
  );
});
