import type { TFunction } from "i18next";
import Archive from "lucide-react-native/icons/archive";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Pencil from "lucide-react-native/icons/pencil";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Star from "lucide-react-native/icons/star";
import StarOff from "lucide-react-native/icons/star-off";
import Trash from "lucide-react-native/icons/trash";

import type { ShortcutHints } from "../../keyboard/shortcutHints";
import type { MenuItem, MenuOptions } from "../../overlay/menuTypes";
import { createMoveItems } from "../../overlay/moveMenuItems";
import type { IssueRowModel } from "./useIssueRow";

function createStatusItems(t: TFunction, { issue, isInFocus, actions }: IssueRowModel): MenuItem[] {
  if (issue.status !== "open") {
    return [{ label: t("issues.actions.reopen"), icon: RotateCcw, onSelect: actions.reopenIssue }];
  }
  return [
    isInFocus
      ? { label: t("issues.actions.removeFocus"), icon: StarOff, onSelect: actions.toggleFocus }
      : { label: t("issues.focus"), icon: Star, onSelect: actions.toggleFocus },
    { label: t("issues.actions.answer"), icon: CircleCheck, onSelect: actions.openConclusionSheet },
  ];
}

export function createIssueRowMenu(t: TFunction, row: IssueRowModel, hints: ShortcutHints): MenuOptions {
  const { issue, actions } = row;
  const items: MenuItem[] = [
    ...createStatusItems(t, row),
    { label: t("common.edit"), icon: Pencil, onSelect: actions.openEditor },
    ...createMoveItems(t, actions, hints),
    { label: t("common.drop"), icon: Archive, shortcutHint: hints.drop, onSelect: actions.dropIssue },
    { label: t("common.delete"), icon: Trash, tone: "danger", onSelect: actions.deleteIssue },
  ];
  return { title: issue.question, items };
}
