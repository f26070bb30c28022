import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { isConclusionCurrent } from "../../../core/conclusions";
import type { Issue } from "../../../core/records";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { AppText } from "../../ui/AppText";
import { Card } from "../../ui/Card";

/** The hypothesis and conclusion cards. A hypothesis that became the conclusion unchanged is shown once. */
export function IssueStatements({ issue }: { issue: Issue }): ReactElement {
  const { t } = useTranslation();
  const { openIssueEditor } = useAppNavigation();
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
        </Card>
      )}
    </>
  );
}
