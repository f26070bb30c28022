import type { TFunction } from "i18next";

import type { Issue } from "../../core/records";
import { selectIssuesByParentId } from "../../state/issueListSelectors";
import { selectParentIssue } from "../../state/issueSelectors";
import type { RootState } from "../../state/rootState";
import { selectIssueTasks } from "../../state/taskSelectors";

/** Returns the confirmation text that states what deleting `issue` does to its sub-issues and tasks. */
export function buildDeletionMessage(t: TFunction, state: RootState, { id, question }: Issue): string {
  const parent = selectParentIssue(state, id);
  const subIssueCount = selectIssuesByParentId(state).get(id)?.length ?? 0;
  const taskCount = selectIssueTasks(state, id).length;
  const consequences: string[] = [];

  if (subIssueCount > 0) {
    consequences.push(
      parent
        ? t("issues.deletion.subIssuesToParent", { count: subIssueCount, parent: parent.question })
        : t("issues.deletion.subIssuesToRoot", { count: subIssueCount }),
    );
  }
  if (taskCount > 0) {
    consequences.push(
      parent && parent.status !== "dropped"
        ? t("issues.deletion.tasksToParent", { count: taskCount, parent: parent.question })
        : t("issues.deletion.tasksUnlinked", { count: taskCount }),
    );
  }
  return `${t("issues.deletion.message", { question })}\n\n${consequences.join("\n")}`.trimEnd();
}
