import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import { memo, useState, type ReactElement } from "react";

import type { IssueListItem } from "../../../core/issueListItems";
import { MAX_FOCUS_ISSUE_COUNT } from "../../../core/recordSchemas";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useAppSelector } from "../../../hooks/useAppStore";
import { useI18n } from "../../../hooks/useI18n";
import { selectAnsweredIssueItems, selectOpenIssueItems } from "../../../state/issueListSelectors";
import { SelectableList } from "../../keyboard/SelectableList";
import { TabScreen } from "../../shell/TabScreen";
import { EmptyState } from "../../ui/EmptyState";
import { SectionHeading } from "../../ui/SectionHeading";
import { SegmentedControl } from "../../ui/SegmentedControl";
import { AnsweredIssueCard } from "./AnsweredIssueCard";
import { OpenIssueRow } from "./OpenIssueRow";

const LIST_STATUSES = ["open", "answered"] as const;
type ListStatus = (typeof LIST_STATUSES)[number];

const getItemKey = (item: IssueListItem): string => `${item.kind}:${item.key}`;
const isIssueItem = (item: IssueListItem): boolean => item.kind !== "heading";

function EmptyIssueList({ status }: { status: ListStatus }): ReactElement {
  const { t } = useI18n();
  const { openIssueEditor } = useAppNavigation();
  return (
    <EmptyState
      icon={status === "open" ? CircleQuestionMark : CircleCheck}
      title={t(`issues.list.${status}Empty.title`)}
      message={t(`issues.list.${status}Empty.message`)}
      action={status === "open" ? { label: t("issues.newIssue"), onPress: () => openIssueEditor() } : undefined}
    />
  );
}

/** `displayedIssueId` is the issue that the detail pane shows. Memoized because its route renders on focus. */
export const IssuesScreen = memo(function IssuesScreen({
  displayedIssueId,
}: {
  displayedIssueId?: string;
}): ReactElement {
  const { t } = useI18n();
  const [status, setStatus] = useState<ListStatus>("open");
  const items = useAppSelector(status === "open" ? selectOpenIssueItems : selectAnsweredIssueItems);

  function renderItem({ item }: { item: IssueListItem }): ReactElement {
    switch (item.kind) {
      case "heading":
        return item.key === "focus" ? (
          <SectionHeading
            label={t("issues.focus")}
            count={`${item.issueCount} / ${MAX_FOCUS_ISSUE_COUNT}`}
            isAccented
          />
        ) : (
          <SectionHeading label={t("issues.list.byLeverage")} count={item.issueCount} />
        );
      case "openIssue":
        return (
          <OpenIssueRow
            issueId={item.key}
            isDisplayed={item.key === displayedIssueId}
            isPinned={item.isPinned}
            depth={item.row.depth}
            childCount={item.row.childCount}
            isCollapsed={item.row.childCount > 0 && !item.isPinned ? item.row.isCollapsed : undefined}
            canMoveUp={item.row.canMoveUp}
            canMoveDown={item.row.canMoveDown}
          />
        );
      case "answeredIssue":
        return <AnsweredIssueCard issueId={item.key} isDisplayed={item.key === displayedIssueId} />;
    }
  }

  return (
    <TabScreen title={t("navigation.issues")} subtitle={t(`issues.list.subtitle.${status}`)}>
      {(header) => (
        <SelectableList
          data={items}
          renderItem={renderItem}
          keyExtractor={getItemKey}
          isSelectable={isIssueItem}
          getItemType={(item) => item.kind}
          header={
            <>
              {header}
              <SegmentedControl
                label={t("issues.list.statusFilter")}
                options={LIST_STATUSES.map((value) => ({ value, label: t(`issues.status.${value}`) }))}
                value={status}
                onChange={setStatus}
              />
            </>
          }
          empty={<EmptyIssueList status={status} />}
        />
      )}
    </TabScreen>
  );
});
