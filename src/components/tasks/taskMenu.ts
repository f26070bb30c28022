import type { TFunction } from "i18next";
import Archive from "lucide-react-native/icons/archive";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Check from "lucide-react-native/icons/check";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import Link from "lucide-react-native/icons/link";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Sun from "lucide-react-native/icons/sun";
import Trash from "lucide-react-native/icons/trash";

import type { MenuItem, MenuOptions } from "../overlay/menuTypes";
import type { TaskRowModel } from "./useTaskRow";

function createMoveItems(t: TFunction, { canMoveUp, canMoveDown, actions: { moveTask } }: TaskRowModel): MenuItem[] {
  const items: MenuItem[] = [];
  if (moveTask && canMoveUp) {
    items.push({ label: t("tasks.menu.moveUp"), icon: ArrowUp, onSelect: () => moveTask("up") });
  }
  if (moveTask && canMoveDown) {
    items.push({ label: t("tasks.menu.moveDown"), icon: ArrowDown, onSelect: () => moveTask("down") });
  }
  return items;
}

function createOpenTaskItems(t: TFunction, row: TaskRowModel): MenuItem[] {
  const { task, issue, actions } = row;
  const todayLabel = t(task.today ? "tasks.menu.removeFromToday" : "tasks.menu.addToToday");
  const linkLabel = t(issue ? "tasks.menu.changeQuestion" : "tasks.whatsTheQuestion");
  return [
    { label: t("tasks.menu.complete"), icon: Check, onSelect: actions.toggleDone },
    { label: todayLabel, icon: Sun, onSelect: actions.toggleToday },
    { label: linkLabel, icon: Link, onSelect: actions.openLinkPicker },
    ...createMoveItems(t, row),
    { label: t(issue ? "common.drop" : "tasks.letGo"), icon: Archive, onSelect: actions.dropTask },
  ];
}

function createDoneTaskItems(t: TFunction, { task, actions }: TaskRowModel): MenuItem[] {
  const findingLabel = t(task.note ? "tasks.menu.editFinding" : "tasks.menu.addFinding");
  return [
    { label: findingLabel, icon: Lightbulb, onSelect: actions.editFinding },
    { label: t("tasks.menu.reopen"), icon: RotateCcw, onSelect: actions.toggleDone },
  ];
}

export function createTaskMenu(t: TFunction, row: TaskRowModel): MenuOptions {
  const items = row.task.status === "open" ? createOpenTaskItems(t, row) : createDoneTaskItems(t, row);
  return {
    title: row.task.title,
    items: [...items, { label: t("common.delete"), icon: Trash, tone: "danger", onSelect: row.actions.deleteTask }],
  };
}
