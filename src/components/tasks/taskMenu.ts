import type { TFunction } from "i18next";
import Archive from "lucide-react-native/icons/archive";
import Check from "lucide-react-native/icons/check";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import Link from "lucide-react-native/icons/link";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Sun from "lucide-react-native/icons/sun";
import Trash from "lucide-react-native/icons/trash";

import type { Issue, Task } from "../../core/records";
import type { ShortcutHints } from "../keyboard/shortcutHints";
import type { MenuItem, MenuOptions } from "../overlay/menuTypes";
import { createMoveItems, type MoveActions } from "../overlay/moveMenuItems";

export interface TaskRowActions extends MoveActions {
  toggleDone: () => void;
  toggleToday: () => void;
  dropTask: () => void;
  deleteTask: () => void;
  openEditor: () => void;
  editFinding: () => void;
  openLinkPicker: () => void;
}

export interface TaskMenuContext {
  task: Task;
  issue: Issue | null;
  actions: TaskRowActions;
}

function createOpenTaskItems(
  t: TFunction,
  { task, issue, actions }: TaskMenuContext,
  hints: ShortcutHints,
): MenuItem[] {
  const todayLabel = t(task.today ? "tasks.menu.removeFromToday" : "tasks.menu.addToToday");
  const linkLabel = t(issue ? "tasks.menu.changeQuestion" : "tasks.whatsTheQuestion");
  return [
    { label: t("tasks.menu.complete"), icon: Check, shortcutHint: hints.toggleDone, onSelect: actions.toggleDone },
    { label: todayLabel, icon: Sun, shortcutHint: hints.toggleToday, onSelect: actions.toggleToday },
    { label: linkLabel, icon: Link, onSelect: actions.openLinkPicker },
    ...createMoveItems(t, actions, hints),
    {
      label: t(issue ? "common.drop" : "tasks.letGo"),
      icon: Archive,
      shortcutHint: hints.drop,
      onSelect: actions.dropTask,
    },
  ];
}

function createDoneTaskItems(t: TFunction, { task, actions }: TaskMenuContext, hints: ShortcutHints): MenuItem[] {
  const findingLabel = t(task.note ? "tasks.menu.editFinding" : "tasks.menu.addFinding");
  return [
    { label: findingLabel, icon: Lightbulb, onSelect: actions.editFinding },
    { label: t("tasks.menu.reopen"), icon: RotateCcw, shortcutHint: hints.toggleDone, onSelect: actions.toggleDone },
  ];
}

export function createTaskMenu(t: TFunction, context: TaskMenuContext, hints: ShortcutHints): MenuOptions {
  const items =
    context.task.status === "open" ? createOpenTaskItems(t, context, hints) : createDoneTaskItems(t, context, hints);
  return {
    title: context.task.title,
    items: [...items, { label: t("common.delete"), icon: Trash, tone: "danger", onSelect: context.actions.deleteTask }],
  };
}
