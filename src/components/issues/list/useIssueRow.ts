import type { GestureResponderEvent } from "react-native";

import type { Issue } from "../../../core/records";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useAppDispatch, useAppSelector } from "../../../hooks/useAppStore";
import { selectFocusIssueIds } from "../../../state/focusSelectors";
import { selectIssue } from "../../../state/recordSelectors";
import { issueCollapseChanged } from "../../../state/viewSlice";
import type { MoveActions } from "../../overlay/moveMenuItems";
import { useIssueActions } from "../useIssueActions";

/** Primitives only, so that a memoized row renders only when its own values change. */
export interface IssueRowProps {
  issueId: string;
  /** True if the detail pane shows this issue. */
  isDisplayed?: boolean;
  /** Undefined for a row that cannot be collapsed. */
  isCollapsed?: boolean;
  /** False if no row of equal rank is above this one. */
  canMoveUp?: boolean;
  canMoveDown?: boolean;
}

interface IssueRowActions extends MoveActions {
  openIssue: () => void;
  openEditor: () => void;
  openAddMenu: (event?: GestureResponderEvent) => void;
  openConclusionSheet: () => void;
  setCollapsed: (isCollapsed: boolean) => void;
  toggleFocus: () => void;
  reopenIssue: () => void;
  dropIssue: () => void;
  deleteIssue: () => void;
}

export interface IssueRowModel extends IssueRowProps {
  issue: Issue;
  isInFocus: boolean;
  actions: IssueRowActions;
}

/** Subscribes to a row's issue and binds its actions. Returns null if the issue was just deleted. */
export function useIssueRow(props: IssueRowProps): IssueRowModel | null {
  const { issueId, isDisplayed, canMoveUp, canMoveDown } = props;
  const dispatch = useAppDispatch();
  const issue = useAppSelector((state) => selectIssue(state, issueId));
  const isInFocus = useAppSelector((state) => selectFocusIssueIds(state).includes(issueId));
  const issueActions = useIssueActions();
  const navigation = useAppNavigation();
  if (!issue) {
    return null;
  }

  async function deleteIssue(): Promise<void> {
    const result = await issueActions.deleteIssue(issueId);
    if (result?.ok && isDisplayed) {
      navigation.closeIssue();
    }
  }

  const actions: IssueRowActions = {
    openIssue: () => navigation.openIssue(issueId),
    openEditor: () => navigation.openIssueEditor({ id: issueId }),
    openAddMenu: (event) => issueActions.openAddMenu(issueId, event),
    openConclusionSheet: () => issueActions.openConclusionSheet(issueId),
    setCollapsed: (isCollapsed) => dispatch(issueCollapseChanged({ issueId, isCollapsed })),
    toggleFocus: () => issueActions.toggleFocus(issueId),
    moveUp: canMoveUp ? () => issueActions.moveIssue(issueId, "up") : null,
    moveDown: canMoveDown ? () => issueActions.moveIssue(issueId, "down") : null,
    reopenIssue: () => issueActions.reopenIssue(issueId),
    dropIssue: () => issueActions.dropIssue(issueId),
    deleteIssue: () => void deleteIssue(),
  };
  return { ...props, issue, isInFocus, actions };
}
