import ListTree from "lucide-react-native/icons/list-tree";
import Plus from "lucide-react-native/icons/plus";
import Search from "lucide-react-native/icons/search";
import { useMemo, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { createParentValidator } from "../../core/hierarchy";
import { filterIssueOptions, type IssueOption } from "../../core/issueOptions";
import { findLengthError, TEXT_LIMITS } from "../../core/text";
import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { useI18n } from "../../hooks/useI18n";
import { useLayout } from "../../hooks/useLayout";
import { selectFocusIssueIds } from "../../state/focusSelectors";
import { selectIssueOptions } from "../../state/issueListSelectors";
import { selectHierarchy } from "../../state/issueSelectors";
import { createIssue } from "../../state/issueThunks";
import { SPACING } from "../../theme/metrics";
import { useChangeFeedback } from "../changes/useChangeFeedback";
import { Sheet } from "../overlay/Sheet";
import { useEarlierToastRemoval } from "../overlay/useEarlierToastRemoval";
import { useCloseOverlay } from "../overlay/useOverlay";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { ContentColumn } from "../ui/ContentColumn";
import { EmptyState } from "../ui/EmptyState";
import { TextField } from "../ui/TextField";
import { VirtualList } from "../ui/VirtualList";
import { IssuePickerRow } from "./IssuePickerRow";

interface IssuePickerSheetProps {
  /** Defaults to "What's the question?". */
  title?: string;
  /** The title of the task to link, whose row the sheet covers. */
  taskTitle?: string;
  selectedIssueId?: string | null;
  /** Called after the sheet starts to close. `issueId` is null for the row of `noneLabel`. */
  onSelect: (issueId: string | null) => void;
  /** Adds a first row that selects no issue. */
  noneLabel?: string;
  /** Adds the button "New issue from this". */
  onCreateIssue?: () => void;
  /** Picks the parent of this issue, or of a new issue if null. Invalid parents are disabled. */
  childIssueId?: string | null;
}

export function IssuePickerSheet({
  title,
  taskTitle,
  selectedIssueId,
  onSelect,
  noneLabel,
  onCreateIssue,
  childIssueId,
}: IssuePickerSheetProps): ReactElement {
  const { t } = useI18n();
  const { isWide, isLargeText } = useLayout();
  const dispatch = useAppDispatch();
  const { showResult } = useChangeFeedback();
  const closeOverlay = useCloseOverlay();
  useEarlierToastRemoval();
  const [query, setQuery] = useState("");
  const options = useAppSelector(selectIssueOptions);
  const hierarchy = useAppSelector(selectHierarchy);
  const focusIssueIds = useAppSelector(selectFocusIssueIds);
  const matches = useMemo(() => filterIssueOptions(options, query), [options, query]);
  const findParentError = useMemo(
    () => (childIssueId === undefined ? () => null : createParentValidator(hierarchy, childIssueId)),
    [hierarchy, childIssueId],
  );
  const hasQuery = query.trim() !== "";
  const emptyKind = options.length === 0 ? "empty" : "noMatch";
  // A new parent could exceed the depth limit, so the parent picker creates no issue.
  const allowsCreation = childIssueId === undefined;
  const isQueryNewQuestion = allowsCreation && matches.length === 0 && !findLengthError(query, TEXT_LIMITS.question);

  function submitChoice(issueId: string | null): void {
    closeOverlay();
    onSelect(issueId);
  }

  function submitOnlyMatch(): void {
    const [match, ...otherMatches] = matches.filter(({ issue }) => findParentError(issue.id) === null);
    if (hasQuery && match && otherMatches.length === 0) {
      submitChoice(match.issue.id);
    }
  }

  function createIssueFromQuery(): void {
    const result = dispatch(createIssue({ question: query }));
    showResult(result);
    if (result.ok && result.createdId) {
      submitChoice(result.createdId);
    }
  }

  function startIssueCreation(): void {
    closeOverlay();
    onCreateIssue?.();
  }

  function renderOption({ item: { issue, depth } }: { item: IssueOption }): ReactElement {
    const parentError = findParentError(issue.id);
    return (
      <IssuePickerRow
        label={issue.question}
        depth={depth}
        leverage={issue.leverage}
        isInFocus={focusIssueIds.includes(issue.id)}
        isSelected={issue.id === selectedIssueId}
        disabledReason={parentError ? t(`common.ruleError.${parentError}`) : undefined}
        onPress={() => submitChoice(issue.id)}
      />
    );
  }

  return (
    <Sheet title={title ?? t("tasks.whatsTheQuestion")} hasCompactTitle={isLargeText} isTall>
      {taskTitle !== undefined && !isLargeText && (
        <ContentColumn>
          <AppText color="secondaryText" numberOfLines={1} style={styles.taskTitle}>
            {taskTitle}
          </AppText>
        </ContentColumn>
      )}
      {(allowsCreation || options.length > 0) && (
        <ContentColumn>
          <TextField
            label={t("issues.picker.filter")}
            placeholder={t(allowsCreation ? "issues.picker.filterOrCreate" : "issues.picker.filter")}
            isLabelHidden
            icon={Search}
            autoFocus={isWide}
            autoCapitalize="none"
            value={query}
            onChangeText={setQuery}
            onSubmit={isWide ? submitOnlyMatch : undefined}
          />
        </ContentColumn>
      )}
      <VirtualList
        data={matches}
        keyExtractor={(option) => option.issue.id}
        renderItem={renderOption}
        header={
          <>
            {isQueryNewQuestion && (
              <Button
                label={t("issues.picker.createFromQuery")}
                icon={Plus}
                onPress={createIssueFromQuery}
                style={styles.createButton}
              />
            )}
            {onCreateIssue && (
              <Button
                label={t("issues.picker.createIssue")}
                variant="secondary"
                icon={Plus}
                onPress={startIssueCreation}
                style={styles.createButton}
              />
            )}
            {noneLabel !== undefined && !hasQuery && (
              <IssuePickerRow label={noneLabel} isSelected={!selectedIssueId} onPress={() => submitChoice(null)} />
            )}
          </>
        }
        empty={
          <EmptyState
            icon={emptyKind === "empty" ? ListTree : Search}
            title={t(`issues.picker.${emptyKind}.title`)}
            message={isQueryNewQuestion ? undefined : t(`issues.picker.${emptyKind}.message`)}
          />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  taskTitle: { marginTop: -SPACING.sm, marginBottom: SPACING.xs },
  createButton: { marginTop: SPACING.xs, marginBottom: SPACING.sm },
});
