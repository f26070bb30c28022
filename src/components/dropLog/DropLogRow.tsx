import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { DropLogItem } from "../../core/dropLog";
import { useDateFormats } from "../../hooks/useDateFormats";
import { useI18n } from "../../hooks/useI18n";
import { createStylesHook } from "../../hooks/useStyles";
import { SPACING } from "../../theme/metrics";
import { useIssueActions } from "../issues/useIssueActions";
import { useTaskActions } from "../tasks/useTaskActions";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { RowChip } from "../ui/RowChip";
import { Tag } from "../ui/Tag";

export function DropLogRow({ item }: { item: DropLogItem }): ReactElement {
  const styles = useStyles();
  const { t } = useI18n();
  const { restoreIssue } = useIssueActions();
  const { restoreTask } = useTaskActions();
  const { formatDate, formatDateTime } = useDateFormats();
  const { entityType, entityId, titleSnapshot: title, droppedAt, restoredAt, isRestorable } = item;
  const restoreRecord = entityType === "issue" ? restoreIssue : restoreTask;

  return (
    <View style={styles.row}>
      <View style={styles.body}>
        <AppText weight={entityType === "issue" ? "medium" : "regular"} color={isRestorable ? "text" : "mutedText"}>
          {title}
        </AppText>
        <View style={styles.caption}>
          <Tag label={t(`common.recordType.${entityType}`)} />
          <AppText variant="caption" color="mutedText" style={styles.captionText}>
            {t("dropLog.droppedAt", { date: formatDate(droppedAt) })}
          </AppText>
        </View>
        {!isRestorable && (
          <View style={styles.restoredLine}>
            <Icon icon={Check} size={15} color="success" alignWith="caption" />
            <AppText variant="caption" color="success" style={styles.captionText}>
              {restoredAt ? t("dropLog.restoredAt", { time: formatDateTime(restoredAt) }) : t("dropLog.restored")}
            </AppText>
          </View>
        )}
      </View>
      {isRestorable && (
        <RowChip
          label={t("common.restore")}
          rowTitle={title}
          icon={ArchiveRestore}
          color="text"
          onPress={() => restoreRecord(entityId)}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, isLargeText }) => ({
  row: {
    flexDirection: isLargeText ? "column" : "row",
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
    paddingVertical: SPACING.md,
    borderBottomWidth: 1,
    borderColor: colors.separator,
  },
  body: { flexGrow: 1, flexShrink: 1, gap: SPACING.xs },
  caption: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.sm, rowGap: 2 },
  captionText: { flexShrink: 1 },
  restoredLine: { flexDirection: "row", gap: 6 },
}));
