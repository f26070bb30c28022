import ClipboardList from "lucide-react-native/icons/clipboard-list";
import { useMemo, type ReactElement } from "react";

import { parsePastedList } from "../../core/pastedList";
import { useAppDispatch } from "../../hooks/useAppStore";
import { useI18n } from "../../hooks/useI18n";
import { createPastedTasks } from "../../state/taskThunks";
import { useChangeFeedback } from "../changes/useChangeFeedback";
import { Chip } from "../ui/Chip";

interface PastedListChipProps {
  text: string;
  onAdded: () => void;
}

/** Adds one task per line of `text`. Renders nothing unless `text` has several lines and all of them are valid. */
export function PastedListChip({ text, onAdded }: PastedListChipProps): ReactElement | null {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const { showResult } = useChangeFeedback();
  const lines = useMemo(() => parsePastedList(text) ?? [], [text]);
  const count = lines.length;

  function addTasks(): void {
    const result = dispatch(createPastedTasks(text));
    showResult(result, { message: t("pasteList.added", { count }) });
    if (result.ok) {
      onAdded();
    }
  }

  if (count < 2 || lines.some((line) => line.isTooLong)) {
    return null;
  }
  return (
    <Chip label={t("inbox.capture.addLines", { count })} icon={ClipboardList} color="accentText" onPress={addTasks} />
  );
}
