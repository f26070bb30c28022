import Pencil from "lucide-react-native/icons/pencil";
import type { ReactElement } from "react";

import { isConclusionCurrent } from "../../../core/conclusions";
import type { Issue } from "../../../core/records";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useI18n } from "../../../hooks/useI18n";
import { useOverlay } from "../../overlay/useOverlay";
import { AppText } from "../../ui/AppText";
import { Card } from "../../ui/Card";
import { Chip } from "../../ui/Chip";
import { ConclusionSheet } from "../ConclusionSheet";

/** The hypothesis and conclusion cards. A hypothesis that became the conclusion unchanged is shown once. */
export function IssueStatements({ issue }: { issue: Issue }): ReactElement {
  const { t } = useI18n();
  const { openIssueEditor } = useAppNavigation();
  const { openOverlay } = useOverlay();
  const { hypothesis, conclusion } = issue;
  const isAnswered = isConclusionCurrent(issue);
  const isHypothesisConfirmed = isAnswered && hypothesis === conclusion;

  return (
    <>
      {hypothesis !== "" && !isHypothesisConfirmed && (
        <Card
          stripColor="hypothesis"
          label={t(isAnswered ? "issues.detail.originalHypothesis" : "common.fieldName.hypothesis")}
        >
          <AppText color="secondaryText" selectable>
            {hypothesis}
          </AppText>
        </Card>
      )}
      {hypothesis === "" && issue.status === "open" && (
        <Card
          stripColor="hypothesis"
          label={t("common.fieldName.hypothesis")}
          onPress={() => openIssueEditor({ id: issue.id, field: "hypothesis" })}
        >
          <AppText color="mutedText">{t("issues.detail.addHypothesis")}</AppText>
        </Card>
      )}
      {conclusion !== null && (
        <Card
          stripColor={isAnswered ? "success" : "mutedText"}
          label={t(isAnswered ? "common.fieldName.conclusion" : "issues.previousConclusion")}
        >
          <AppText color={isAnswered ? "text" : "secondaryText"} selectable>
            {conclusion}
          </AppText>
          {issue.status === "answered" && (
            <Chip
              label={t("issues.conclusionSheet.edit")}
              icon={Pencil}
              onPress={() => openOverlay(<ConclusionSheet issueId={issue.id} isEditing />)}
            />
          )}
        </Card>
      )}
    </>
  );
}
