import type { ReactElement } from "react";
import { ScrollView } from "react-native";

import { useI18n } from "../../../hooks/useI18n";
import { createStylesHook } from "../../../hooks/useStyles";
import { saveTextFile } from "../../../platform/files";
import type { TextFile } from "../../../platform/textFile";
import { RADII, SPACING } from "../../../theme/metrics";
import { Sheet } from "../../overlay/Sheet";
import { useCopyText } from "../../overlay/useCopyText";
import { useCloseOverlay } from "../../overlay/useOverlay";
import { AppText } from "../../ui/AppText";
import { Button } from "../../ui/Button";

const MAX_PREVIEW_LINE_COUNT = 300;

export function MemoSheet({ file }: { file: TextFile }): ReactElement {
  const { t } = useI18n();
  const styles = useStyles();
  const closeOverlay = useCloseOverlay();
  const copyText = useCopyText();
  const preview = file.text.split("\n", MAX_PREVIEW_LINE_COUNT).join("\n").trimEnd();

  function copyMemo(): void {
    void copyText(file.text).then((isCopied) => isCopied && closeOverlay());
  }

  function downloadMemo(): void {
    void saveTextFile(file).then(closeOverlay);
  }

  return (
    <Sheet
      title={t("memo.title")}
      primaryAction={{ label: t("common.copy"), onPress: copyMemo }}
      footer={<Button label={t("memo.download")} variant="secondary" onPress={downloadMemo} />}
    >
      <AppText variant="subtitle" color="mutedText">
        {t("memo.description")}
      </AppText>
      <ScrollView
        role="region"
        aria-label={t("common.preview")}
        tabIndex={0}
        style={styles.preview}
        contentContainerStyle={styles.previewContent}
      >
        <AppText variant="subtitle" color="secondaryText" selectable>
          {preview}
        </AppText>
        {preview !== file.text.trimEnd() && (
          <AppText variant="caption" color="info">
            {t("memo.truncatedPreview")}
          </AppText>
        )}
      </ScrollView>
    </Sheet>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  preview: {
    maxHeight: 380,
    borderWidth: 1,
    borderRadius: RADII.card,
    borderColor: colors.separator,
    outlineColor: colors.accentText,
    backgroundColor: colors.background,
  },
  previewContent: { gap: SPACING.md, padding: SPACING.lg },
}));
