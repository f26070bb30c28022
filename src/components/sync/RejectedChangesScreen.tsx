import CloudCheck from "lucide-react-native/icons/cloud-check";
import type { ReactElement } from "react";

import { useAppSelector } from "../../hooks/useAppStore";
import { useI18n } from "../../hooks/useI18n";
import { selectRejectedChanges } from "../../state/sync/queueSelectors";
import { SubScreen } from "../shell/SubScreen";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { VirtualList } from "../ui/VirtualList";
import { RejectedChangeCard } from "./RejectedChangeCard";
import { useManualSync } from "./useManualSync";

export function RejectedChangesScreen(): ReactElement {
  const { t } = useI18n();
  const startManualSync = useManualSync();
  const changes = useAppSelector(selectRejectedChanges);
  const isRetrying = useAppSelector((state) => state.syncActivity.isManualSyncRunning);
  // A retry clears the list before the server answers, which does not mean that the changes were accepted.
  const isResolved = changes.length === 0 && !isRetrying;

  return (
    <SubScreen title={t("sync.rejected.title")} subtitle={isResolved ? undefined : t("sync.rejected.subtitle")}>
      {(header) => (
        <VirtualList
          data={changes}
          keyExtractor={(change) => change.record.id}
          renderItem={({ item }) => <RejectedChangeCard {...item} />}
          header={header}
          footer={
            !isResolved && (
              <Button
                label={t("common.retry")}
                variant="secondary"
                isBusy={isRetrying}
                onPress={() => void startManualSync()}
              />
            )
          }
          empty={
            isResolved && (
              <EmptyState
                icon={CloudCheck}
                title={t("sync.rejected.emptyTitle")}
                message={t("sync.rejected.emptyMessage")}
              />
            )
          }
        />
      )}
    </SubScreen>
  );
}
