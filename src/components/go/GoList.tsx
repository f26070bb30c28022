import ListChecks from "lucide-react-native/icons/list-checks";
import CloudDownload from "lucide-react-native/icons/cloud-download";
import { useCallback, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { GoItem } from "../../core/goList";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useAppSelector } from "../../hooks/useAppStore";
import { useI18n } from "../../hooks/useI18n";
import { selectDoneTodayCount, selectGoItems, selectHasDoneTasks } from "../../state/goSelectors";
import { selectIsFirstSyncInProgress } from "../../state/sync/syncSelectors";
import { SPACING } from "../../theme/metrics";
import { SelectableList } from "../keyboard/SelectableList";
import { useDelayedRemoval } from "../tasks/useDelayedRemoval";
import { Banner } from "../ui/Banner";
import { ListFooterLink } from "../ui/ListFooterLink";
import { SectionHeading } from "../ui/SectionHeading";
import { EmptyTodayRow } from "./EmptyTodayRow";
import { GoEmptyState } from "./GoEmptyState";
import { GoFocusCard } from "./GoFocusCard";
import { GoTaskRow } from "./GoTaskRow";
import { OtherTasksHeading } from "./OtherTasksHeading";

const getItemKey = (item: GoItem): string => (item.type === "task" ? item.taskId : item.type);
const getItemType = (item: GoItem): string => item.type;
const isTaskItem = (item: GoItem): boolean => item.type === "task";

export function GoList({ header }: { header: ReactElement }): ReactElement {
  const { t } = useI18n();
  const { openScreen } = useAppNavigation();
  const { retainedTasks, retainTask } = useDelayedRemoval();
  const items = useAppSelector((state) => selectGoItems(state, retainedTasks));
  const hasDoneTasks = useAppSelector(selectHasDoneTasks);
  const isFirstSyncInProgress = useAppSelector(selectIsFirstSyncInProgress);
  // A retained task is not counted yet: a different message could change height and move the rows below it.
  const doneTodayCount = useAppSelector(selectDoneTodayCount) - retainedTasks.length;

  const renderItem = useCallback(
    ({ item }: { item: GoItem }) => {
      switch (item.type) {
        case "todayHeading":
          return <SectionHeading label={t("tasks.today")} count={item.taskCount || undefined} isAccented />;
        case "emptyToday":
          return <EmptyTodayRow doneTodayCount={doneTodayCount} />;
        case "otherHeading":
          return <OtherTasksHeading taskCount={item.taskCount} />;
        case "task":
          return <GoTaskRow {...item} onCompleted={retainTask} />;
      }
    },
    [t, doneTodayCount, retainTask],
  );

  return (
    <SelectableList
      data={items}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      isSelectable={isTaskItem}
      renderItem={renderItem}
      header={
        <>
          {header}
          {isFirstSyncInProgress && items.length > 0 && (
            <Banner icon={CloudDownload} message={t("go.firstSync.message")} style={styles.banner} />
          )}
          <GoFocusCard offersChoice={items.length > 0} />
        </>
      }
      empty={<GoEmptyState isFirstSyncInProgress={isFirstSyncInProgress} />}
      footer={
        hasDoneTasks && (
          <ListFooterLink
            icon={ListChecks}
            label={t("navigation.completed")}
            onPress={() => openScreen("/completed")}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: SPACING.md } });
