import { useMemo } from "react";

import type { RuleError } from "../../core/rules";
import { useAppDispatch } from "../../hooks/useAppStore";
import { useI18n } from "../../hooks/useI18n";
import type { CommitResult } from "../../state/commitChanges";
import { undoChange } from "../../state/undoThunks";
import type { ToastOptions } from "../overlay/overlayState";
import { useToast } from "../overlay/useToast";

interface ChangeFeedback {
  showRuleError: (error: RuleError) => void;
  /** Shows why a change was refused, or else `successToast`, with Undo if the change can be undone. */
  showResult: (result: CommitResult, successToast?: ToastOptions) => void;
}

export function useChangeFeedback(): ChangeFeedback {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const { showToast } = useToast();

  return useMemo(() => {
    function showRuleError(error: RuleError): void {
      showToast({ message: t(`common.ruleError.${error}`) });
    }

    function showResult(result: CommitResult, successToast?: ToastOptions): void {
      if (!result.ok) {
        showRuleError(result.error);
      } else if (successToast) {
        const { undoId } = result;
        const undoActions = undoId
          ? [{ label: t("common.undo"), onPress: () => showResult(dispatch(undoChange(undoId))) }]
          : [];
        showToast({ ...successToast, actions: [...(successToast.actions ?? []), ...undoActions] });
      }
    }

    return { showRuleError, showResult };
  }, [dispatch, showToast, t]);
}
