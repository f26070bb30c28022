import type { LucideIcon } from "lucide-react-native";
import Archive from "lucide-react-native/icons/archive";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import Check from "lucide-react-native/icons/check";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { getRecordTitle } from "../../core/drops";
import type { SearchableRecord } from "../../core/search";
import { splitAtMatches } from "../../core/textHighlights";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useAppSelector } from "../../hooks/useAppStore";
import { useI18n } from "../../hooks/useI18n";
import { useTheme } from "../../hooks/useTheme";
import { dismissKeyboard } from "../../platform/softKeyboard";
import { selectLinkedIssue } from "../../state/taskSelectors";
import { RADII, SPACING } from "../../theme/metrics";
import { useRowShortcuts } from "../keyboard/useRowShortcuts";
import { useSelectionStyle } from "../keyboard/useSelectionStyle";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { PressableSurface } from "../ui/PressableSurface";
import { Tag } from "../ui/Tag";
import { FieldExcerpt } from "./FieldExcerpt";
import { HighlightedText } from "./HighlightedText";
import { useResultActions } from "./useResultActions";

const STATUS_COLORS = { answered: "success", done: "secondaryText", dropped: "danger" } as const;
const STATUS_ICONS = { answered: CircleCheck, done: Check, dropped: Archive } as const;

function getRecordIcon({ type, status }: SearchableRecord): LucideIcon {
  if (status !== "open") {
    return STATUS_ICONS[status];
  }
  return type === "issue" ? CircleQuestionMark : ArrowRight;
}

interface SearchResultRowProps {
  record: SearchableRecord;
  terms: readonly string[];
}

export const SearchResultRow = memo(function SearchResultRow({ record, terms }: SearchResultRowProps): ReactElement {
  const { t } = useI18n();
  const { isLargeText } = useTheme();
  const { openIssue, openTaskEditor } = useAppNavigation();
  const linkedQuestion = useAppSelector((state) => selectLinkedIssue(state, record.id)?.question);
  const mainControlProps = useRowShortcuts(useResultActions(record));
  const selectionStyle = useSelectionStyle();
  const { id, type, status } = record;

  function openRecord(): void {
    dismissKeyboard();
    if (type === "issue") {
      openIssue(id);
    } else {
      openTaskEditor({ id });
    }
  }

  return (
    <PressableSurface {...mainControlProps} onPress={openRecord} style={[styles.row, selectionStyle]}>
      {!isLargeText && <Icon icon={getRecordIcon(record)} size={20} color="mutedText" alignWith="body" />}
      <View style={styles.body}>
        <View style={[styles.headingLine, isLargeText && styles.stackedHeadingLine]}>
          <AppText style={!isLargeText && styles.heading}>
            <HighlightedText
              segments={splitAtMatches(getRecordTitle(record), terms)}
              weight={type === "issue" ? "medium" : "regular"}
              color={status === "open" ? "text" : "secondaryText"}
            />
          </AppText>
          {status !== "open" && (
            <View style={styles.tag}>
              <Tag label={t(`search.status.${status}`)} color={STATUS_COLORS[status]} />
            </View>
          )}
        </View>
        {linkedQuestion !== undefined && (
          <AppText variant="caption" color="mutedText" numberOfLines={isLargeText ? undefined : 1}>
            {linkedQuestion}
          </AppText>
        )}
        {record.type === "issue" ? (
          <>
            <FieldExcerpt fieldName="hypothesis" text={record.hypothesis} terms={terms} />
            <FieldExcerpt fieldName="conclusion" text={record.conclusion ?? ""} terms={terms} />
          </>
        ) : (
          <FieldExcerpt fieldName="note" text={record.note} terms={terms} />
        )}
      </View>
    </PressableSurface>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    gap: SPACING.md,
    marginHorizontal: -SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADII.control,
  },
  body: { flex: 1, gap: 2 },
  headingLine: { flexDirection: "row", alignItems: "flex-start", columnGap: SPACING.sm },
  stackedHeadingLine: { flexDirection: "column" },
  heading: { flex: 1 },
  tag: { marginTop: 3 },
});
