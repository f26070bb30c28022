import FileDiff from "lucide-react-native/icons/file-diff";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SubScreen } from "../../src/components/shell/SubScreen";
import { ConflictCopyCard } from "../../src/components/sync/ConflictCopyCard";
import { EmptyState } from "../../src/components/ui/EmptyState";
import { VirtualList } from "../../src/components/ui/VirtualList";
import { useAppDispatch, useAppSelector } from "../../src/hooks/useAppStore";
import { conflictCopiesSeen } from "../../src/state/sync/conflictCopiesSlice";
import { selectConflictCopies } from "../../src/state/sync/conflictCopySelectors";

export default function ReplacedTextRoute(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const copies = useAppSelector(selectConflictCopies);

  useEffect(() => {
    dispatch(conflictCopiesSeen());
  }, [dispatch, copies]);

  return (
    <SubScreen title={t("sync.replacedText.title")} subtitle={t("sync.replacedText.subtitle")}>
      {(header) => (
        <VirtualList
          data={copies}
          keyExtractor={(copy) => copy.id}
          renderItem={({ item }) => <ConflictCopyCard copy={item} />}
          header={header}
          empty={
            <EmptyState
              icon={FileDiff}
              title={t("sync.replacedText.emptyTitle")}
              message={t("sync.replacedText.emptyMessage")}
            />
          }
        />
      )}
    </SubScreen>
  );
}
