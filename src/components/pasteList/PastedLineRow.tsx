import CircleAlert from "lucide-react-native/icons/circle-alert";
import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { PastedLine } from "../../core/pastedList";
import { getTextLength, TEXT_LIMITS } from "../../core/text";
import { useI18n } from "../../hooks/useI18n";
import { SPACING } from "../../theme/metrics";
import { AppText } from "../ui/AppText";
import { Icon, type IconProps } from "../ui/Icon";

function getIconProps({ isDone, isTooLong }: PastedLine): IconProps {
  if (isTooLong) {
    return { icon: CircleAlert, color: "danger" };
  }
  return isDone ? { icon: SquareCheck, color: "accentText" } : { icon: Square, color: "controlBorder" };
}

export function PastedLineRow({ line }: { line: PastedLine }): ReactElement {
  const { t } = useI18n();
  const { title, lineNumber, isDone, isTooLong } = line;
  const { maxLength } = TEXT_LIMITS.title;
  return (
    <View style={styles.row}>
      <View {...(isDone && { accessible: true, role: "img", "aria-label": t("common.done") })}>
        <Icon {...getIconProps(line)} size={20} alignWith="body" />
      </View>
      <View style={styles.body}>
        <AppText color={isDone ? "mutedText" : "text"} numberOfLines={isTooLong ? 2 : undefined}>
          {title}
        </AppText>
        {isTooLong && (
          <AppText variant="caption" color="danger">
            {t("pasteList.tooLongRow", { lineNumber, length: getTextLength(title), maxLength })}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.md, paddingVertical: SPACING.sm },
  body: { flex: 1 },
});
