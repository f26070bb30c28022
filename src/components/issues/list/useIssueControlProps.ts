import { useI18n } from "../../../hooks/useI18n";
import { useRowShortcuts } from "../../keyboard/useRowShortcuts";
import { useShortcutHints } from "../../keyboard/useShortcutHints";
import { useRowMenu } from "../../overlay/useMenu";
import { createIssueRowMenu } from "./issueRowMenu";
import type { IssueRowModel } from "./useIssueRow";

/** Returns the props that give an issue's button its row menu and its keys. */
export function useIssueControlProps(row: IssueRowModel): object {
  const { t } = useI18n();
  const { isCollapsed, actions } = row;
  const menuProps = useRowMenu(createIssueRowMenu(t, row, useShortcutHints()));
  const mainControlProps = useRowShortcuts({
    drop: actions.dropIssue,
    collapse: isCollapsed === false ? () => actions.setCollapsed(true) : null,
    expand: isCollapsed ? () => actions.setCollapsed(false) : null,
    moveUp: actions.moveUp,
    moveDown: actions.moveDown,
  });
  return { ...menuProps, ...mainControlProps };
}
