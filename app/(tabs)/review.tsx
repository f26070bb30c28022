import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TabScreen } from "../../src/components/shell/TabScreen";

export default function ReviewRoute(): ReactElement {
  const { t } = useTranslation();
  return <TabScreen title={t("navigation.review")} />;
}
