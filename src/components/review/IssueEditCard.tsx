import CircleCheck from "lucide-react-native/icons/circle-check";
import Plus from "lucide-react-native/icons/plus";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { useI18n } from "../../hooks/useI18n";
import { updateIssue } from "../../state/issueThunks";
import { selectIssue } from "../../state/recordSelectors";
import { droppedRecordAdded } from "../../state/reviewDraftSlice";
import { selectUnsavedIssueIds } from "../../state/reviewSelectors";
import { selectIssueTaskCount } from "../../state/taskSelectors";
import { ICON_TARGET_INSET, SPACING } from "../../theme/metrics";
import { useIssueActions } from "../issues/useIssueActions";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { IconButton } from "../ui/IconButton";
import { LeverageStepper } from "../ui/LeverageStepper";
import { RowChip } from "../ui/RowChip";
import { HypothesisField } from "./HypothesisField";

export const IssueEditCard = memo(function IssueEditCard({ issueId }: { issueId: string }): ReactElement | null {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const issueActions = useIssueActions();
  const { openTaskEditor } = useAppNavigation();
  const issue = useAppSelector((state) => selectIssue(state, issueId));
  const openTaskCount = useAppSelector((state) => selectIssueTaskCount(state, issueId, "open"));
  const hasUnsavedHypothesis = useAppSelector((state) => selectUnsavedIssueIds(state).includes(issueId));
  if (!issue) {
    return null;
  }

  function dropIssue(): void {
    dispatch(droppedRecordAdded(issueId));
    issueActions.dropIssue(issueId);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText weight="medium" headingLevel={2}>
            {issue.question}
          </AppText>
          <AppText variant="caption" color={openTaskCount > 0 ? "mutedText" : "info"}>
            {openTaskCount > 0 ? t("issues.list.openTaskCount", { count: openTaskCount }) : t("issues.list.noOpenTask")}
          </AppText>
        </View>
        <IconButton
          icon={Plus}
          color="mutedText"
          label={t("common.labeledValue", { label: t("issues.detail.addTask"), value: issue.question })}
          onPress={() => openTaskEditor({ issueId })}
          style={styles.addButton}
        />
      </View>
      <AppText aria-hidden variant="label" color="hypothesis" style={styles.fieldLabel}>
        {t("common.fieldName.hypothesis")}
      </AppText>
      <HypothesisField key={issueId} issue={issue} />
      <View style={styles.controls}>
        <View style={styles.stepper}>
          <LeverageStepper
            isCompact
            question={issue.question}
            value={issue.leverage}
            onChange={(leverage) => dispatch(updateIssue(issueId, { leverage }))}
          />
        </View>
        <View style={styles.actions}>
          <RowChip
            rowTitle={issue.question}
            label={t("issues.detail.answer")}
            icon={CircleCheck}
            color="success"
            disabled={hasUnsavedHypothesis}
            onPress={() => issueActions.openConclusionSheet(issueId)}
          />
          <RowChip
            rowTitle={issue.question}
            label={t("common.drop")}
            color="danger"
            disabled={hasUnsavedHypothesis}
            onPress={dropIssue}
          />
        </View>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, marginBottom: SPACING.md, paddingBottom: 10 },
  header: { flexDirection: "row", alignItems: "flex-start" },
  titles: { flex: 1 },
  addButton: { marginTop: -ICON_TARGET_INSET, marginRight: -ICON_TARGET_INSET },
  fieldLabel: { marginTop: SPACING.md, marginBottom: 6 },
  controls: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACING.xxxl,
    rowGap: SPACING.sm,
    marginTop: SPACING.md,
  },
  stepper: { flexGrow: 1, flexShrink: 1, flexBasis: 260 },
  actions: { flexDirection: "row", flexWrap: "wrap", flexShrink: 1, columnGap: SPACING.sm },
});
