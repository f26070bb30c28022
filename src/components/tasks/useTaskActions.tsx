import { router } from "expo-router";
import { useMemo } from "react";

import type { MoveDirection, TaskListKind } from "../../core/manualOrder";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useAppStore } from "../../hooks/useAppStore";
import { useI18n } from "../../hooks/useI18n";
import { playHaptic } from "../../platform/haptics";
import type { CommitResult } from "../../state/commitChanges";
import { selectIssue, selectTask } from "../../state/recordSelectors";
import type { AppThunk } from "../../state/rootState";
import { selectLinkedIssue } from "../../state/taskSelectors";
import * as taskThunks from "../../state/taskThunks";
import { useChangeFeedback } from "../changes/useChangeFeedback";
import { ChangePromptSheet } from "../issues/ChangePromptSheet";
import { IssuePickerSheet } from "../issues/IssuePickerSheet";
import type { ToastOptions } from "../overlay/overlayState";
import { useConfirmation } from "../overlay/useConfirmation";
import { useOverlay } from "../overlay/useOverlay";

interface TaskActions {
  completeTask: (taskId: string) => CommitResult;
  /** `today` restores the flag that the completion cleared. */
  reopenTask: (taskId: string, today?: boolean) => CommitResult;
  toggleToday: (taskId: string) => CommitResult;
  /** The toast of an unlinked task says "Let go" instead of "Dropped". */
  dropTask: (taskId: string) => CommitResult;
  restoreTask: (taskId: string) => CommitResult;
  moveTask: (taskId: string, direction: MoveDirection, listKind: TaskListKind) => CommitResult;
  /** `onLinked` runs after a link to an existing issue. "New issue from this" opens the issue editor instead. */
  openLinkPicker: (taskId: string, onLinked?: (issueId: string) => void) => void;
  /** Asks first, and resolves to null if the user cancels. */
  deleteTask: (taskId: string) => Promise<CommitResult | null>;
}

/** The changes to a task, each with its toast, haptic and prompt. The functions are stable. */
export function useTaskActions(): TaskActions {
  const { t } = useI18n();
  const store = useAppStore();
  const { showResult } = useChangeFeedback();
  const { openOverlay } = useOverlay();
  const { requestConfirmation } = useConfirmation();
  const { openIssueEditor } = useAppNavigation();

  return useMemo(() => {
    const getTitle = (taskId: string): string => selectTask(store.getState(), taskId)?.title ?? "";
    const findIssueId = (taskId: string): string | undefined => selectLinkedIssue(store.getState(), taskId)?.id;

    function commitChange(thunk: AppThunk<CommitResult>, successToast?: ToastOptions): CommitResult {
      const result = store.dispatch(thunk);
      showResult(result, successToast);
      if (result.ok && result.changePromptIssueId) {
        openOverlay(<ChangePromptSheet issueId={result.changePromptIssueId} />);
      }
      return result;
    }

    function setIssue(taskId: string, issueId: string | null, onLinked?: (issueId: string) => void): void {
      if (issueId === null) {
        commitChange(taskThunks.updateTask(taskId, { issueId }), { message: t("tasks.toast.unlinked") });
      } else if (issueId !== findIssueId(taskId)) {
        const message = t("tasks.toast.linked", { question: selectIssue(store.getState(), issueId)?.question ?? "" });
        if (commitChange(taskThunks.linkTask(taskId, issueId), { message }).ok) {
          onLinked?.(issueId);
        }
      }
    }

    return {
      completeTask: (taskId) => {
        const findingAction = {
          label: t("tasks.menu.addFinding"),
          // The toast can be shown above another task's editor, whose draft `openTaskEditor` would replace.
          onPress: () => router.push({ pathname: "/task-editor", params: { id: taskId, field: "note" } }),
        };
        const result = commitChange(taskThunks.completeTask(taskId), {
          message: t("tasks.toast.completed", { title: getTitle(taskId) }),
          actions: findIssueId(taskId) ? [findingAction] : [],
        });
        if (result.ok) {
          playHaptic("light");
        }
        return result;
      },
      reopenTask: (taskId, today) => {
        const message = t("tasks.toast.reopened", { title: getTitle(taskId) });
        return commitChange(taskThunks.reopenTask(taskId, today), { message });
      },
      toggleToday: (taskId) => {
        const today = !selectTask(store.getState(), taskId)?.today;
        const message = t(today ? "tasks.toast.addedToToday" : "tasks.toast.removedFromToday");
        return commitChange(taskThunks.updateTask(taskId, { today }), { message });
      },
      dropTask: (taskId) => {
        const messageKey = findIssueId(taskId) ? "tasks.toast.dropped" : "tasks.toast.letGo";
        return commitChange(taskThunks.dropTask(taskId), { message: t(messageKey, { title: getTitle(taskId) }) });
      },
      restoreTask: (taskId) =>
        commitChange(taskThunks.restoreTask(taskId), {
          message: t("tasks.toast.restored", { title: getTitle(taskId) }),
        }),
      moveTask: (taskId, direction, listKind) => commitChange(taskThunks.moveTask(taskId, direction, listKind)),
      openLinkPicker: (taskId, onLinked) =>
        openOverlay(
          <IssuePickerSheet
            taskTitle={getTitle(taskId)}
            selectedIssueId={findIssueId(taskId)}
            noneLabel={findIssueId(taskId) ? t("tasks.editor.noIssue") : undefined}
            onSelect={(issueId) => setIssue(taskId, issueId, onLinked)}
            onCreateIssue={() => openIssueEditor({ fromTaskId: taskId })}
          />,
        ),
      deleteTask: async (taskId) => {
        const isConfirmed = await requestConfirmation({
          title: t("tasks.deletion.title"),
          message: t("tasks.deletion.message", { title: getTitle(taskId) }),
          confirmLabel: t("common.delete"),
          tone: "danger",
        });
        return isConfirmed ? commitChange(taskThunks.deleteTask(taskId), { message: t("tasks.toast.deleted") }) : null;
      },
    };
  }, [t, store, showResult, openOverlay, requestConfirmation, openIssueEditor]);
}
