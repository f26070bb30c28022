import Archive from "lucide-react-native/icons/archive";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CornerLeftUp from "lucide-react-native/icons/corner-left-up";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Issue } from "../../../core/records";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useAppSelector } from "../../../hooks/useAppStore";
import { useDateFormats } from "../../../hooks/useDateFormats";
import { useI18n } from "../../../hooks/useI18n";
import { selectFocusIssueIds, selectNextFocusIssueIds } from "../../../state/focusSelectors";
import { selectParentIssue } from "../../../state/issueSelectors";
import { RADII, SPACING } from "../../../theme/metrics";
import { AppText } from "../../ui/AppText";
import { Banner } from "../../ui/Banner";
import { Chip } from "../../ui/Chip";
import { FocusStar } from "../../ui/FocusStar";
import { Icon } from "../../ui/Icon";
import { PressableSurface } from "../../ui/PressableSurface";
import { useIssueActions } from "../useIssueActions";
import { IssueStatements } from "./IssueStatements";
import { LeverageChip } from "./LeverageChip";

function ParentLink({ parent }: { parent: Issue }): ReactElement {
  const { t } = useI18n();
  const { openIssue } = useAppNavigation();
  return (
    <PressableSurface
      aria-label={t("common.labeledValue", { label: t("issues.parent"), value: parent.question })}
      feedback="dim"
      onPress={() => openIssue(parent.id)}
      style={styles.parentLink}
    >
      <Icon icon={CornerLeftUp} size={16} color="accentText" />
      <AppText variant="subtitle" color="secondaryText" numberOfLines={2} style={styles.parentQuestion}>
        {parent.question}
      </AppText>
    </PressableSurface>
  );
}

function IssueChips({ issue }: { issue: Issue }): ReactElement {
  const { t } = useI18n();
  const { formatDate } = useDateFormats();
  const { toggleFocus } = useIssueActions();
  const isInFocus = useAppSelector((state) => selectFocusIssueIds(state).includes(issue.id));
  const isNextFocus = useAppSelector((state) => selectNextFocusIssueIds(state).includes(issue.id));
  return (
    <View style={styles.chips}>
      {issue.status === "open" && (
        <Chip
          label={t("issues.focus")}
          leading={<FocusStar size={15} isFilled={isInFocus} />}
          isSelected={isInFocus}
          onPress={() => toggleFocus(issue.id)}
        />
      )}
      {issue.answeredAt !== null && (
        <Chip
          label={t("issues.detail.answeredOn", { date: formatDate(issue.answeredAt) })}
          icon={CircleCheck}
          color="success"
        />
      )}
      <LeverageChip issue={issue} />
      {isNextFocus && <Chip label={t("issues.nextFocus")} color="accentText" />}
      {issue.isExample && <Chip label={t("issues.example")} />}
    </View>
  );
}

/** The part of Issue Detail above its sub-issues and tasks. */
export function IssueSummary({ issue }: { issue: Issue }): ReactElement {
  const { t } = useI18n();
  const parent = useAppSelector((state) => selectParentIssue(state, issue.id));
  return (
    <View>
      {parent && <ParentLink parent={parent} />}
      <AppText variant="heading" headingLevel={1} selectable style={!parent && styles.question}>
        {issue.question}
      </AppText>
      <IssueChips issue={issue} />
      <View style={styles.cards}>
        {issue.status === "dropped" && (
          <Banner
            icon={Archive}
            title={t("issues.detail.dropped.title")}
            message={t("issues.detail.dropped.message")}
          />
        )}
        <IssueStatements issue={issue} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  parentLink: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.badge,
    outlineOffset: -2,
  },
  parentQuestion: { flex: 1 },
  question: { marginTop: SPACING.xs },
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm, marginTop: 6, marginBottom: 10 },
  cards: { gap: SPACING.md },
});
