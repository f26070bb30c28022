import Copy from "lucide-react-native/icons/copy";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { ConflictCopy } from "../../core/conflictCopies";
import { getRecordTitle } from "../../core/drops";
import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { useDateFormats } from "../../hooks/useDateFormats";
import { useI18n } from "../../hooks/useI18n";
import { createStylesHook } from "../../hooks/useStyles";
import { conflictCopyDiscarded } from "../../state/sync/conflictCopiesSlice";
import { selectCurrentText } from "../../state/sync/conflictCopySelectors";
import { restoreConflictCopy, undoConflictCopyRestore } from "../../state/sync/conflictCopyThunks";
import { SPACING } from "../../theme/metrics";
import { useChangeFeedback } from "../changes/useChangeFeedback";
import { useConfirmation } from "../overlay/useConfirmation";
import { useCopyText } from "../overlay/useCopyText";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { RowChip } from "../ui/RowChip";

function ConflictCopyActions({ copy, currentText }: { copy: ConflictCopy; currentText: string | null }): ReactElement {
  const { t } = useI18n();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const copyText = useCopyText();
  const { showResult } = useChangeFeedback();
  const { requestConfirmation } = useConfirmation();

  function restoreCopy(): void {
    // Undo is offered whenever the restore overwrites text.
    const actions = currentText
      ? [{ label: t("common.undo"), onPress: () => showResult(dispatch(undoConflictCopyRestore(copy, currentText))) }]
      : [];
    showResult(dispatch(restoreConflictCopy(copy.id)), { message: t("sync.replacedText.restored"), actions });
  }

  async function discardCopy(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("sync.replacedText.discardTitle"),
      message: t("sync.replacedText.discardMessage"),
      confirmLabel: t("common.discard"),
      tone: "danger",
    });
    if (isConfirmed) {
      dispatch(conflictCopyDiscarded(copy.id));
    }
  }

  return (
    <View style={styles.actions}>
      <RowChip
        rowTitle={copy.text}
        label={t("common.restore")}
        icon={RotateCcw}
        color="accentText"
        onPress={restoreCopy}
      />
      <RowChip rowTitle={copy.text} label={t("common.copy")} icon={Copy} onPress={() => void copyText(copy.text)} />
      <RowChip
        rowTitle={copy.text}
        label={t("common.discard")}
        variant="plain"
        color="danger"
        onPress={() => void discardCopy()}
      />
    </View>
  );
}

/** The replaced text and the current one: side by side if both fit, otherwise stacked. */
export function ConflictCopyCard({ copy }: { copy: ConflictCopy }): ReactElement {
  const { t } = useI18n();
  const styles = useStyles();
  const { formatDateTime } = useDateFormats();
  const currentText = useAppSelector((state) => selectCurrentText(state, copy));
  const recordTitle = getRecordTitle(copy.record);
  const placeholder = t(currentText === null ? "sync.replacedText.currentDeleted" : "sync.replacedText.currentEmpty");

  return (
    <Card style={styles.card}>
      <AppText variant="caption" color="mutedText" headingLevel={2}>
        {`${t(`common.fieldName.${copy.fieldName}`)} · ${formatDateTime(copy.replacedAt)}`}
      </AppText>
      {recordTitle !== copy.text && <AppText weight="medium">{recordTitle}</AppText>}
      <View style={styles.versions}>
        <View style={[styles.version, styles.replacedVersion]}>
          <AppText variant="label" color="accentText">
            {t("sync.replacedText.yourText")}
          </AppText>
          <AppText selectable>{copy.text}</AppText>
        </View>
        <View style={styles.version}>
          <AppText variant="label" color="mutedText">
            {t("sync.replacedText.currentText")}
          </AppText>
          <AppText selectable color={currentText ? "secondaryText" : "mutedText"}>
            {currentText || placeholder}
          </AppText>
        </View>
      </View>
      <ConflictCopyActions copy={copy} currentText={currentText} />
    </Card>
  );
}

const useStyles = createStylesHook(({ colors, fontScale }) => ({
  card: { marginBottom: SPACING.md, paddingBottom: SPACING.sm },
  versions: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.lg, marginVertical: SPACING.sm },
  version: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 240 * fontScale,
    gap: SPACING.xs,
    paddingLeft: SPACING.md,
    borderLeftWidth: 2,
    borderLeftColor: colors.separator,
  },
  replacedVersion: { borderLeftColor: colors.accent },
  actions: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
}));
