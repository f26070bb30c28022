import Archive from "lucide-react-native/icons/archive";
import type { ReactElement } from "react";

import { useAppSelector } from "../../hooks/useAppStore";
import { useI18n } from "../../hooks/useI18n";
import { selectDropLogItems } from "../../state/dropLogSelectors";
import { SubScreen } from "../shell/SubScreen";
import { EmptyState } from "../ui/EmptyState";
import { VirtualList } from "../ui/VirtualList";
import { DropLogRow } from "./DropLogRow";

export function DropLogScreen(): ReactElement {
  const { t } = useI18n();
  const items = useAppSelector(selectDropLogItems);
  return (
    <SubScreen title={t("navigation.dropped")} subtitle={t("dropLog.subtitle")}>
      {(header) => (
        <VirtualList
          data={items}
          keyExtractor={(item) => item.id}
          renderItem={({ item }) => <DropLogRow item={item} />}
          header={header}
          empty={<EmptyState icon={Archive} title={t("dropLog.empty.title")} message={t("dropLog.empty.message")} />}
        />
      )}
    </SubScreen>
  );
}
