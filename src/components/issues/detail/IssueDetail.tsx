import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import CircleCheck from "lucide-react-native/icons/circle-check";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import type { ReactElement } from "react";

import type { Issue } from "../../../core/records";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useAppSelector } from "../../../hooks/useAppStore";
import { useI18n } from "../../../hooks/useI18n";
import { selectIssue } from "../../../state/recordSelectors";
import { DetailPane } from "../../shell/DetailPane";
import { SubScreen } from "../../shell/SubScreen";
import { Button } from "../../ui/Button";
import { FooterBar } from "../../ui/FooterBar";
import { ScrollBody } from "../../ui/ScrollBody";
import { IssueNotFound } from "../IssueNotFound";
import { useIssueActions } from "../useIssueActions";
import { IssueDetailList } from "./IssueDetailList";
import { IssueHeaderActions } from "./IssueHeaderActions";

interface IssueDetailProps {
  issueId: string;
  presentation: "screen" | "pane";
}

function StatusButton({ issue: { id, status } }: { issue: Issue }): ReactElement {
  const { t } = useI18n();
  const { openConclusionSheet, reopenIssue, restoreIssue } = useIssueActions();
  switch (status) {
    case "open":
      return <Button label={t("issues.detail.answer")} icon={CircleCheck} onPress={() => openConclusionSheet(id)} />;
    case "answered":
      return (
        <Button
          label={t("issues.actions.reopen")}
          variant="secondary"
          icon={RotateCcw}
          onPress={() => reopenIssue(id)}
        />
      );
    case "dropped":
      return <Button label={t("common.restore")} icon={ArchiveRestore} onPress={() => restoreIssue(id)} />;
  }
}

export function IssueDetail({ issueId, presentation }: IssueDetailProps): ReactElement {
  const { t } = useI18n();
  const { closeIssue } = useAppNavigation();
  const issue = useAppSelector((state) => selectIssue(state, issueId));
  const actions = issue && <IssueHeaderActions issue={issue} />;
  const body = issue ? (
    <>
      <IssueDetailList issue={issue} />
      <FooterBar isPlain={issue.status === "answered"}>
        <StatusButton issue={issue} />
      </FooterBar>
    </>
  ) : (
    <ScrollBody>
      <IssueNotFound onClose={closeIssue} />
    </ScrollBody>
  );

  if (presentation === "pane") {
    return <DetailPane actions={actions}>{body}</DetailPane>;
  }
  // The title is not the question, because a browser keeps page titles in its history after the issue is deleted.
  return (
    <SubScreen title={t("navigation.issue")} actions={actions}>
      {() => body}
    </SubScreen>
  );
}
