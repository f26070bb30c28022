import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useDateFormats } from "../../../hooks/useDateFormats";
import { SPACING } from "../../../theme/metrics";
import { AppText } from "../../ui/AppText";
import { Card } from "../../ui/Card";
import { useIssueControlProps } from "./useIssueControlProps";
import { useIssueRow, type IssueRowModel, type IssueRowProps } from "./useIssueRow";

const CONCLUSION_LINE_COUNT = 6;

function AnsweredIssueContent({ row }: { row: IssueRowModel }): ReactElement {
  const { formatDate } = useDateFormats();
  const controlProps = useIssueControlProps(row);
  const { question, conclusion, answeredAt } = row.issue;
  return (
    <Card
      {...controlProps}
      stripColor="success"
      label={answeredAt ? formatDate(answeredAt) : undefined}
      isSelected={row.isDisplayed}
      aria-current={row.isDisplayed}
      onPress={row.actions.openIssue}
      style={styles.card}
    >
      <AppText weight="medium">{question}</AppText>
      <AppText variant="subtitle" color="secondaryText" numberOfLines={CONCLUSION_LINE_COUNT}>
        {conclusion}
      </AppText>
    </Card>
  );
}

export const AnsweredIssueCard = memo(function AnsweredIssueCard(props: IssueRowProps): ReactElement | null {
  const row = useIssueRow(props);
  return row && <AnsweredIssueContent row={row} />;
});

const styles = StyleSheet.create({ card: { marginTop: SPACING.md } });
