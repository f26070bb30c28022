import { useEffect, type ReactElement } from "react";

import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useAppSelector } from "../../hooks/useAppStore";
import { useI18n } from "../../hooks/useI18n";
import { createStylesHook } from "../../hooks/useStyles";
import { selectIssue } from "../../state/recordSelectors";
import { selectIssueTaskCount } from "../../state/taskSelectors";
import { Sheet } from "../overlay/Sheet";
import { useCloseOverlay, useOverlay } from "../overlay/useOverlay";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { ConclusionSheet } from "./ConclusionSheet";

const HYPOTHESIS_LINE_COUNT = 4;

export function ChangePromptSheet({ issueId }: { issueId: string }): ReactElement {
  const { t } = useI18n();
  const styles = useStyles();
  const closeOverlay = useCloseOverlay();
  const { openOverlay } = useOverlay();
  const { openIssueEditor } = useAppNavigation();
  const issue = useAppSelector((state) => selectIssue(state, issueId));
  const doneTaskCount = useAppSelector((state) => selectIssueTaskCount(state, issueId, "done"));
  const hasOpenTask = useAppSelector((state) => selectIssueTaskCount(state, issueId, "open") > 0);

  // The issue can have an open task again, as after Undo in the toast that is shown with the prompt.
  useEffect(() => {
    if (hasOpenTask) {
      closeOverlay();
    }
  }, [hasOpenTask, closeOverlay]);

  function openConclusionSheet(): void {
    closeOverlay();
    openOverlay(<ConclusionSheet issueId={issueId} />);
  }

  function editQuestion(): void {
    closeOverlay();
    openIssueEditor({ id: issueId });
  }

  return (
    <Sheet
      label={issue && t("issues.changePrompt.doneTaskCount", { count: doneTaskCount })}
      labelColor="success"
      title={t("issues.changePrompt.title")}
      primaryAction={{
        label: t("issues.actions.answer"),
        disabled: issue?.status !== "open",
        onPress: openConclusionSheet,
      }}
      footer={
        <Button label={t("issues.changePrompt.edit")} variant="secondary" disabled={!issue} onPress={editQuestion} />
      }
      cancelLabel={t("issues.changePrompt.dismiss")}
    >
      <Card stripColor="hypothesis" style={styles.card}>
        <AppText weight="medium">{issue?.question ?? t("common.ruleError.notFound")}</AppText>
        {!!issue?.hypothesis && (
          <AppText variant="subtitle" color="mutedText" numberOfLines={HYPOTHESIS_LINE_COUNT}>
            {issue.hypothesis}
          </AppText>
        )}
      </Card>
    </Sheet>
  );
}

const useStyles = createStylesHook(({ colors }) => ({ card: { backgroundColor: colors.background } }));
