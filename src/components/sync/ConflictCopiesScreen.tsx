import FileDiff from "lucide-react-native/icons/file-diff";
import { useEffect, type ReactElement } from "react";

import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { useI18n } from "../../hooks/useI18n";
import { conflictCopiesSeen } from "../../state/sync/conflictCopiesSlice";
import { selectConflictCopies } from "../../state/sync/conflictCopySelectors";
import { SubScreen } from "../shell/SubScreen";
import { EmptyState } from "../ui/EmptyState";
import { VirtualList } from "../ui/VirtualList";
import { ConflictCopyCard } from "./ConflictCopyCard";

export function ConflictCopiesScreen(): ReactElement {
  const { t } = useI18n();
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
