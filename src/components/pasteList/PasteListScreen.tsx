import type { TFunction } from "i18next";
import { useMemo, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { MAX_PASTED_LINE_COUNT, parsePastedList, type PastedLine } from "../../core/pastedList";
import { TEXT_LIMITS } from "../../core/text";
import { useAppDispatch } from "../../hooks/useAppStore";
import { useI18n } from "../../hooks/useI18n";
import { useTheme } from "../../hooks/useTheme";
import { createPastedTasks } from "../../state/taskThunks";
import { SPACING } from "../../theme/metrics";
import { useChangeFeedback } from "../changes/useChangeFeedback";
import { ModalScreen } from "../overlay/ModalScreen";
import { useModalScreen } from "../overlay/useModalScreen";
import { SectionHeading } from "../ui/SectionHeading";
import { TextField } from "../ui/TextField";
import { VirtualList } from "../ui/VirtualList";
import { PastedLineRow } from "./PastedLineRow";

const MAX_LISTED_LINE_NUMBER_COUNT = 10;
const NO_LINES: readonly PastedLine[] = [];

function formatListError(t: TFunction, lines: readonly PastedLine[] | null): string | undefined {
  if (lines === null) {
    return t("pasteList.tooManyLines", { maxLineCount: MAX_PASTED_LINE_COUNT.toLocaleString("en") });
  }
  const lineNumbers = lines.filter((line) => line.isTooLong).map((line) => line.lineNumber);
  if (lineNumbers.length === 0) {
    return undefined;
  }
  const listedNumbers = lineNumbers.slice(0, MAX_LISTED_LINE_NUMBER_COUNT).join(", ");
  return t("pasteList.tooLong", {
    count: lineNumbers.length,
    lineNumbers: lineNumbers.length > MAX_LISTED_LINE_NUMBER_COUNT ? `${listedNumbers}, …` : listedNumbers,
    maxLength: TEXT_LIMITS.title.maxLength,
  });
}

function formatTaskCount(t: TFunction, lines: readonly PastedLine[]): string {
  const doneCount = lines.filter((line) => line.isDone).length;
  return doneCount === 0
    ? t("pasteList.taskCount", { count: lines.length })
    : t("pasteList.taskCountWithDone", { openCount: lines.length - doneCount, doneCount });
}

function renderItem({ item }: { item: PastedLine }): ReactElement {
  return <PastedLineRow line={item} />;
}

export function PasteListScreen(): ReactElement {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const { isLargeText } = useTheme();
  const { showResult } = useChangeFeedback();
  const [text, setText] = useState("");
  // The screen stays mounted during its closing transition, when a second press would add the tasks again.
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { closeScreen, closeScreenTo } = useModalScreen({ isDirty: text.trim() !== "" });
  const parsedLines = useMemo(() => parsePastedList(text), [text]);
  const lines = parsedLines ?? NO_LINES;
  const error = formatListError(t, parsedLines);

  function addTasks(): void {
    const result = dispatch(createPastedTasks(text));
    showResult(result, { message: t("pasteList.added", { count: lines.length }) });
    if (result.ok) {
      setIsSubmitted(true);
      closeScreenTo("/inbox");
    }
  }

  const header = (
    <>
      <TextField
        label={t("pasteList.field")}
        placeholder={t("pasteList.placeholder")}
        hint={t("pasteList.hint")}
        error={error}
        mode="multiline"
        minLineCount={isLargeText ? 3 : 6}
        maxLineCount={isLargeText ? 3 : 6}
        value={text}
        onChangeText={setText}
        autoFocus
        spellCheck={false}
        style={styles.field}
      />
      {lines.length > 0 && <SectionHeading label={t("common.preview")} count={formatTaskCount(t, lines)} />}
    </>
  );

  return (
    <ModalScreen
      title={t("pasteList.title")}
      isTall
      onCancel={closeScreen}
      primaryAction={{
        label: t("pasteList.add"),
        onPress: addTasks,
        disabled: lines.length === 0 || !!error || isSubmitted,
      }}
    >
      <VirtualList
        data={lines}
        renderItem={renderItem}
        keyExtractor={(line) => String(line.lineNumber)}
        header={header}
      />
    </ModalScreen>
  );
}

const styles = StyleSheet.create({ field: { marginTop: SPACING.md } });
