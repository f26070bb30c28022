import { useState, type ReactElement } from "react";

import type { Issue } from "../../core/records";
import { TEXT_LIMITS } from "../../core/text";
import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { useI18n } from "../../hooks/useI18n";
import { useLayout } from "../../hooks/useLayout";
import { useTheme } from "../../hooks/useTheme";
import { playHaptic } from "../../platform/haptics";
import { useKeyboardHeight } from "../../platform/softKeyboard";
import { updateConclusion } from "../../state/issueDraftThunks";
import { answerIssue } from "../../state/issueThunks";
import { selectIssue } from "../../state/recordSelectors";
import { useChangeFeedback } from "../changes/useChangeFeedback";
import { Sheet } from "../overlay/Sheet";
import { useEarlierToastRemoval } from "../overlay/useEarlierToastRemoval";
import { useCloseOverlay } from "../overlay/useOverlay";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { Chip } from "../ui/Chip";
import { getLengthMessage } from "../ui/lengthMessage";
import { TextField } from "../ui/TextField";
import { ConclusionConflictBanner } from "./ConclusionConflictBanner";
import { FindingList } from "./FindingList";

/** The status bar, the sheet's top margin, handle and footer, and the field's padding and counter. */
const RESERVED_HEIGHT = 240;
const MIN_LINE_COUNT = 3;
const MAX_LINE_COUNT = 8;

/** Returns the number of lines that fit between the top of the sheet and its footer, above the keyboard. */
function useVisibleLineCount(): number {
  const freeHeight = useLayout().height - useKeyboardHeight() - RESERVED_HEIGHT;
  return Math.max(1, Math.floor(freeHeight / useTheme().getLineHeight("body")));
}

interface ConclusionSheetProps {
  issueId: string;
  /** Edits the conclusion of an answered issue instead of answering an open one. */
  isEditing?: boolean;
}

export function ConclusionSheet({ issueId, isEditing = false }: ConclusionSheetProps): ReactElement {
  const { t } = useI18n();
  const { isWide } = useLayout();
  const dispatch = useAppDispatch();
  const closeOverlay = useCloseOverlay();
  const { showResult } = useChangeFeedback();
  useEarlierToastRemoval();
  const visibleLineCount = useVisibleLineCount();
  const storedIssue = useAppSelector((state) => selectIssue(state, issueId));
  // The closing sheet shows the issue as it was before Confirm, so that its own answer is not reported as a conflict.
  const [confirmedIssue, setConfirmedIssue] = useState<Issue>();
  const issue = confirmedIssue ?? storedIssue;
  const [initialDraft] = useState((isEditing ? issue?.conclusion : issue?.hypothesis) ?? "");
  const [draft, setDraft] = useState(initialDraft);
  const isDirty = draft !== initialDraft;
  const lengthMessage = getLengthMessage(t, draft, TEXT_LIMITS.conclusion);
  const previousConclusion = isEditing ? null : issue?.conclusion;
  const hasConflict = isEditing ? !issue : issue?.status !== "open";

  function confirmConclusion(): void {
    if (!issue || confirmedIssue) {
      return;
    }
    const result = dispatch(isEditing ? updateConclusion(issueId, draft, initialDraft) : answerIssue(issueId, draft));
    if (result.ok) {
      setConfirmedIssue(issue);
      closeOverlay();
      playHaptic("success");
    }
    showResult(result, isEditing ? undefined : { message: t("issues.toast.answered", { question: issue.question }) });
  }

  return (
    <Sheet
      title={t(isEditing ? "issues.conclusionSheet.edit" : "issues.conclusionSheet.title")}
      isDirty={isDirty}
      primaryAction={{
        label: t("common.confirm"),
        disabled: hasConflict || lengthMessage !== undefined,
        onPress: confirmConclusion,
      }}
      cancelLabel={t("common.cancel")}
    >
      {issue && <AppText color="secondaryText">{issue.question}</AppText>}
      {hasConflict && <ConclusionConflictBanner issue={issue} draft={draft} />}
      <TextField
        label={t("common.fieldName.conclusion")}
        placeholder={t("issues.conclusionSheet.placeholder")}
        mode="multiline"
        minLineCount={Math.min(MIN_LINE_COUNT, visibleLineCount)}
        maxLineCount={Math.min(MAX_LINE_COUNT, visibleLineCount)}
        autoFocus={isWide}
        limits={TEXT_LIMITS.conclusion}
        value={draft}
        onChangeText={setDraft}
        hint={!isEditing && !isDirty && draft !== "" ? t("issues.conclusionSheet.prefillHint") : undefined}
        error={isDirty ? lengthMessage : undefined}
      />
      {!!previousConclusion && previousConclusion !== draft && (
        <Card stripColor="mutedText" label={t("issues.previousConclusion")}>
          <AppText variant="subtitle" color="secondaryText" selectable>
            {previousConclusion}
          </AppText>
          <Chip
            label={t("issues.conclusionSheet.usePrevious")}
            color="text"
            onPress={() => setDraft(previousConclusion)}
          />
        </Card>
      )}
      <FindingList issueId={issueId} />
    </Sheet>
  );
}
