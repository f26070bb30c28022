import ListChecks from "lucide-react-native/icons/list-checks";
import type { ReactElement } from "react";

import { addCalendarDays } from "../../core/weeks";
import { useAppSelector } from "../../hooks/useAppStore";
import { useDateFormats } from "../../hooks/useDateFormats";
import { useI18n } from "../../hooks/useI18n";
import { selectCompletedListItems, type CompletedListItem } from "../../state/completedSelectors";
import { SelectableList } from "../keyboard/SelectableList";
import { SubScreen } from "../shell/SubScreen";
import { EmptyState } from "../ui/EmptyState";
import { SectionHeading } from "../ui/SectionHeading";
import { CompletedTaskRow } from "./CompletedTaskRow";

function DayHeading({ date, taskCount }: { date: string; taskCount: number }): ReactElement {
  const { t } = useI18n();
  const { formatDate, formatDayHeading } = useDateFormats();
  const today = useAppSelector((state) => state.today);

  function getLabel(): string {
    if (date === today) {
      return t("completed.today");
    }
    if (date === addCalendarDays(today, -1)) {
      return t("completed.yesterday");
    }
    const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
    return isCurrentYear ? formatDayHeading(date) : formatDate(date);
  }

  return <SectionHeading label={getLabel()} count={taskCount} isAccented={date === today} />;
}

const getItemKey = (item: CompletedListItem): string => item.key;
const isTaskItem = (item: CompletedListItem): boolean => item.type !== "day";

function renderItem({ item }: { item: CompletedListItem }): ReactElement {
  return item.type === "day" ? (
    <DayHeading date={item.key} taskCount={item.taskCount} />
  ) : (
    <CompletedTaskRow taskId={item.key} />
  );
}

export function CompletedScreen(): ReactElement {
  const { t } = useI18n();
  const items = useAppSelector(selectCompletedListItems);
  return (
    <SubScreen title={t("navigation.completed")} subtitle={items.length > 0 ? t("completed.subtitle") : undefined}>
      {(header) => (
        <SelectableList
          data={items}
          renderItem={renderItem}
          keyExtractor={getItemKey}
          isSelectable={isTaskItem}
          getItemType={(item) => item.type}
          header={header}
          empty={
            <EmptyState icon={ListChecks} title={t("completed.emptyTitle")} message={t("completed.emptyMessage")} />
          }
        />
      )}
    </SubScreen>
  );
}
