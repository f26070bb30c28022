import { useMemo, type ReactElement } from "react";

import { getIssueLevel, MAX_ISSUE_DEPTH } from "../../../core/hierarchy";
import { buildSubIssueItems, buildTaskItems, type IssueDetailItem } from "../../../core/issueDetailItems";
import type { Issue, Task } from "../../../core/records";
import { applyRetainedTasks } from "../../../core/retainedTasks";
import { listVisibleSubIssues } from "../../../core/subIssues";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useAppSelector } from "../../../hooks/useAppStore";
import { useI18n } from "../../../hooks/useI18n";
import { selectIssuesByParentId } from "../../../state/issueListSelectors";
import { selectHierarchy } from "../../../state/issueSelectors";
import { selectIssueTasks } from "../../../state/taskSelectors";
import { SelectableList } from "../../keyboard/SelectableList";
import { TaskRow } from "../../tasks/TaskRow";
import { useDelayedRemoval } from "../../tasks/useDelayedRemoval";
import { SectionHeading } from "../../ui/SectionHeading";
import { AddRow } from "./AddRow";
import { IssueSummary } from "./IssueSummary";
import { SubIssueRow } from "./SubIssueRow";

const getItemKey = (item: IssueDetailItem): string => item.key;
const isRecordItem = (item: IssueDetailItem): boolean => item.kind === "subIssue" || item.kind === "task";

function useIssueDetailItems({ id, status }: Issue, retainedTasks: readonly Task[]): IssueDetailItem[] {
  const issuesByParentId = useAppSelector(selectIssuesByParentId);
  const storedTasks = useAppSelector((state) => selectIssueTasks(state, id));
  const level = useAppSelector((state) => getIssueLevel(selectHierarchy(state), id));
  const isOpen = status === "open";

  return useMemo(() => {
    const tasks = applyRetainedTasks(storedTasks, retainedTasks);
    return [
      ...buildSubIssueItems(listVisibleSubIssues(issuesByParentId, id), isOpen && level < MAX_ISSUE_DEPTH),
      ...buildTaskItems(tasks, isOpen),
    ];
  }, [id, isOpen, level, issuesByParentId, storedTasks, retainedTasks]);
}

export function IssueDetailList({ issue }: { issue: Issue }): ReactElement {
  const { t } = useI18n();
  const { openIssueEditor, openTaskEditor } = useAppNavigation();
  const { retainedTasks, retainTask } = useDelayedRemoval();
  const items = useIssueDetailItems(issue, retainedTasks);

  function renderItem({ item }: { item: IssueDetailItem }): ReactElement {
    switch (item.kind) {
      case "subIssueHeading":
        return <SectionHeading label={t("issues.subIssues")} count={item.subIssueCount || undefined} />;
      case "subIssue":
        return <SubIssueRow issueId={item.key} />;
      case "addSubIssue":
        return (
          <AddRow label={t("issues.detail.addSubIssue")} onPress={() => openIssueEditor({ parentId: issue.id })} />
        );
      case "taskHeading":
        return (
          <SectionHeading
            label={t("issues.detail.tasks")}
            count={item.taskCount > 0 ? `${item.doneCount} / ${item.taskCount}` : undefined}
          />
        );
      case "task":
        return (
          <TaskRow
            taskId={item.key}
            isToday={item.isToday}
            canMoveUp={item.canMoveUp}
            canMoveDown={item.canMoveDown}
            onCompleted={retainTask}
          />
        );
      case "addTask":
        return (
          <AddRow
            label={t(item.isFirstTask ? "issues.detail.addFirstTask" : "issues.detail.addTask")}
            color={item.isFirstTask ? "accentText" : undefined}
            onPress={() => openTaskEditor({ issueId: issue.id })}
          />
        );
    }
  }

  return (
    <SelectableList
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      isSelectable={isRecordItem}
      getItemType={(item) => item.kind}
      header={<IssueSummary issue={issue} />}
    />
  );
}
