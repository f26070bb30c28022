import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { GoList } from "../../src/components/go/GoList";
import { TabScreen } from "../../src/components/shell/TabScreen";
import { useAppSelector } from "../../src/hooks/useAppStore";
import { useDateFormats } from "../../src/hooks/useDateFormats";

export default function GoRoute(): ReactElement {
  const { t } = useTranslation();
  const { formatDayHeading } = useDateFormats();
  const today = useAppSelector((state) => state.today);
  return (
    <TabScreen title={t("navigation.go")} subtitle={formatDayHeading(today)}>
      {(header) => <GoList header={header} />}
    </TabScreen>
  );
}
