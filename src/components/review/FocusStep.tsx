import Star from "lucide-react-native/icons/star";
import type { ReactElement } from "react";

import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useAppSelector } from "../../hooks/useAppStore";
import { useDateFormats } from "../../hooks/useDateFormats";
import { useI18n } from "../../hooks/useI18n";
import { selectOpenIssues } from "../../state/issueSelectors";
import { selectNextWeekStart } from "../../state/reviewSelectors";
import { EmptyState } from "../ui/EmptyState";
import { VirtualList } from "../ui/VirtualList";
import { FocusOption } from "./FocusOption";
import { StepHeading } from "./StepHeading";

export function FocusStep(): ReactElement {
  const { t } = useI18n();
  const { formatWeekRange } = useDateFormats();
  const { openIssueEditor } = useAppNavigation();
  const issues = useAppSelector(selectOpenIssues);
  const dates = formatWeekRange(useAppSelector(selectNextWeekStart));
  return (
    <VirtualList
      data={issues}
      keyExtractor={(issue) => issue.id}
      renderItem={({ item }) => <FocusOption issue={item} />}
      header={<StepHeading title={t("review.focus.title")} subtitle={t("review.focus.subtitle", { dates })} />}
      empty={
        <EmptyState
          icon={Star}
          title={t("review.focus.empty.title")}
          message={t("review.focus.empty.message")}
          action={{ label: t("issues.newIssue"), variant: "secondary", onPress: () => openIssueEditor() }}
        />
      }
    />
  );
}
