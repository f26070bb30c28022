import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { InboxList } from "../../src/components/inbox/InboxList";
import { TabScreen } from "../../src/components/shell/TabScreen";

export default function InboxRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <TabScreen title={t("navigation.inbox")} subtitle={t("inbox.subtitle")}>
      {(header) => <InboxList header={header} />}
    </TabScreen>
  );
}
