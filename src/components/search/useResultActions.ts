import type { SearchableRecord } from "../../core/search";
import { useIssueActions } from "../issues/useIssueActions";
import type { ShortcutActions } from "../keyboard/shortcuts";
import { useTaskActions } from "../tasks/useTaskActions";

/** Returns what the list keys do to a search result. A dropped record can only be opened. */
export function useResultActions({ id, type, status }: SearchableRecord): ShortcutActions {
  const { completeTask, reopenTask, toggleToday, dropTask } = useTaskActions();
  const { dropIssue } = useIssueActions();
  if (status === "dropped") {
    return {};
  }
  if (type === "issue") {
    return { drop: () => dropIssue(id) };
  }
  if (status === "done") {
    return { toggleDone: () => reopenTask(id) };
  }
  return { toggleDone: () => completeTask(id), toggleToday: () => toggleToday(id), drop: () => dropTask(id) };
}
