import ListTree from "lucide-react-native/icons/list-tree";
import { useMemo, useState, type ReactElement } from "react";
import { shallowEqual } from "react-redux";

import { sortByReferenceOrder } from "../../core/review";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useAppSelector } from "../../hooks/useAppStore";
import { useI18n } from "../../hooks/useI18n";
import { selectRevisitIssueIds } from "../../state/reviewSelectors";
import { EmptyState } from "../ui/EmptyState";
import { VirtualList } from "../ui/VirtualList";
import { IssueEditCard } from "./IssueEditCard";
import { StepHeading } from "./StepHeading";

export function OpenIssuesStep(): ReactElement {
  const { t } = useI18n();
  const { openIssueEditor } = useAppNavigation();
  const rankedIssueIds = useAppSelector(selectRevisitIssueIds, shallowEqual);
  // The order is fixed while the step is open, so that a card does not move when its leverage changes.
  const [initialIssueIds] = useState(rankedIssueIds);
  const issueIds = useMemo(
    () => sortByReferenceOrder(rankedIssueIds, initialIssueIds),
    [rankedIssueIds, initialIssueIds],
  );

  return (
    <VirtualList
      data={issueIds}
      keyExtractor={(issueId) => issueId}
      renderItem={({ item }) => <IssueEditCard issueId={item} />}
      header={<StepHeading title={t("review.openIssues.title")} subtitle={t("review.openIssues.subtitle")} />}
      empty={
        <EmptyState
          icon={ListTree}
          title={t("review.openIssues.empty.title")}
          message={t("review.openIssues.empty.message")}
          action={{ label: t("issues.newIssue"), variant: "secondary", onPress: () => openIssueEditor() }}
        />
      }
    />
  );
}
