import ListTree from "lucide-react-native/icons/list-tree";
import SquareCheck from "lucide-react-native/icons/square-check";
import { useMemo } from "react";
import type { GestureResponderEvent } from "react-native";

import { createParentValidator } from "../../core/hierarchy";
import type { MoveDirection } from "../../core/manualOrder";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useAppStore } from "../../hooks/useAppStore";
import { useI18n } from "../../hooks/useI18n";
import { playHaptic } from "../../platform/haptics";
import type { CommitResult } from "../../state/commitChanges";
import { selectHierarchy } from "../../state/issueSelectors";
import { deleteIssue, dropIssue, moveIssue, reopenIssue, restoreIssue, toggleFocus } from "../../state/issueThunks";
import { selectIssue } from "../../state/recordSelectors";
import type { AppThunk } from "../../state/rootState";
import { useChangeFeedback } from "../changes/useChangeFeedback";
import { useConfirmation } from "../overlay/useConfirmation";
import { useMenu } from "../overlay/useMenu";
import { useOverlay } from "../overlay/useOverlay";
import { ConclusionSheet } from "./ConclusionSheet";
import { buildDeletionMessage } from "./deletionMessage";
import { IssuePickerSheet } from "./IssuePickerSheet";

interface IssueActions {
  /** The sheet commits the answer when the user confirms it. */
  openConclusionSheet: (issueId: string) => void;
  /** Opens the menu of a "+" button, with "Sub-issue" and "Task". */
  openAddMenu: (issueId: string, event?: GestureResponderEvent) => void;
  /** For a week without focus: stars the picked issue. */
  openFocusPicker: () => void;
  reopenIssue: (issueId: string) => CommitResult;
  dropIssue: (issueId: string) => CommitResult;
  restoreIssue: (issueId: string) => CommitResult;
  /** Asks first. Resolves to null if nothing was confirmed. */
  deleteIssue: (issueId: string) => Promise<CommitResult | null>;
  toggleFocus: (issueId: string) => CommitResult;
  moveIssue: (issueId: string, direction: MoveDirection) => CommitResult;
}

/** The functions are stable, read the store when called, and show their own toast or refusal. */
export function useIssueActions(): IssueActions {
  const { t } = useI18n();
  const store = useAppStore();
  const { showResult } = useChangeFeedback();
  const { requestConfirmation } = useConfirmation();
  const { openMenu } = useMenu();
  const { openOverlay } = useOverlay();
  const { openIssueEditor, openTaskEditor } = useAppNavigation();

  return useMemo(() => {
    function getQuestion(issueId: string): string {
      return selectIssue(store.getState(), issueId)?.question ?? "";
    }

    function commitChange(thunk: AppThunk<CommitResult>, message?: string): CommitResult {
      const result = store.dispatch(thunk);
      showResult(result, message === undefined ? undefined : { message });
      return result;
    }

    function openAddMenu(issueId: string, event?: GestureResponderEvent): void {
      const parentError = createParentValidator(selectHierarchy(store.getState()), null)(issueId);
      const items = [
        {
          label: t("issues.actions.subIssue"),
          icon: ListTree,
          disabledReason: parentError ? t(`common.ruleError.${parentError}`) : undefined,
          onSelect: () => openIssueEditor({ parentId: issueId }),
        },
        { label: t("common.recordType.task"), icon: SquareCheck, onSelect: () => openTaskEditor({ issueId }) },
      ];
      openMenu({ title: t("issues.actions.addTo", { question: getQuestion(issueId) }), items }, event);
    }

    async function confirmDeletion(issueId: string): Promise<CommitResult | null> {
      const issue = selectIssue(store.getState(), issueId);
      if (!issue) {
        return null;
      }
      const isConfirmed = await requestConfirmation({
        title: t("issues.deletion.title"),
        message: buildDeletionMessage(t, store.getState(), issue),
        confirmLabel: t("common.delete"),
        tone: "danger",
      });
      return isConfirmed ? commitChange(deleteIssue(issueId), t("issues.toast.deleted")) : null;
    }

    function commitFocusToggle(issueId: string): CommitResult {
      const result = commitChange(toggleFocus(issueId));
      playHaptic(result.ok ? "selection" : "warning");
      return result;
    }

    return {
      openConclusionSheet: (issueId) => openOverlay(<ConclusionSheet issueId={issueId} />),
      openAddMenu,
      openFocusPicker: () =>
        openOverlay(<IssuePickerSheet title={t("issues.focus")} onSelect={(id) => id && commitFocusToggle(id)} />),
      reopenIssue: (id) => commitChange(reopenIssue(id), t("issues.toast.reopened", { question: getQuestion(id) })),
      dropIssue: (id) => commitChange(dropIssue(id), t("issues.toast.dropped", { question: getQuestion(id) })),
      restoreIssue: (id) => commitChange(restoreIssue(id), t("issues.toast.restored", { question: getQuestion(id) })),
      deleteIssue: confirmDeletion,
      toggleFocus: commitFocusToggle,
      moveIssue: (issueId, direction) => commitChange(moveIssue(issueId, direction)),
    };
  }, [t, store, showResult, requestConfirmation, openMenu, openOverlay, openIssueEditor, openTaskEditor]);
}
