import { useAppStore } from "../../hooks/useAppStore";
import { useI18n } from "../../hooks/useI18n";
import { selectIssue, selectTask } from "../../state/recordSelectors";
import { undoLastChange } from "../../state/undoThunks";
import { useToast } from "../overlay/useToast";

/** Returns a function that undoes the last change and names it in a toast, since it may be on another screen. */
export function useUndoLastChange(): () => void {
  const { t } = useI18n();
  const store = useAppStore();
  const { showToast } = useToast();

  return () => {
    const action = store.dispatch(undoLastChange());
    if (!action) {
      showToast({ message: t("desktop.nothingToUndo") });
      return;
    }
    const state = store.getState();
    const title = selectTask(state, action.recordId)?.title ?? selectIssue(state, action.recordId)?.question ?? "";
    showToast({ message: t(`desktop.undone.${action.kind}`, { title }) });
  };
}
