import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useI18n } from "../../hooks/useI18n";
import { SPACING } from "../../theme/metrics";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { FieldLabel } from "./FieldLabel";
import { FieldMessages } from "./FieldMessages";
import { Icon } from "./Icon";

interface PickerFieldProps {
  label: string;
  /** The text of the current choice, or null to show `placeholder`. */
  value: string | null;
  placeholder: string;
  error?: string;
  onPress: () => void;
}

/** A form field that shows its current choice and opens a picker. */
export function PickerField({ label, value, placeholder, error, onPress }: PickerFieldProps): ReactElement {
  const { t } = useI18n();
  const text = value ?? placeholder;
  return (
    <View>
      <FieldLabel label={label} />
      <Card aria-label={t("common.labeledValue", { label, value: text })} onPress={onPress} style={styles.field}>
        <AppText color={value === null ? "secondaryText" : "text"} style={styles.text}>
          {text}
        </AppText>
        <Icon icon={ChevronRight} size={18} color="mutedText" />
      </Card>
      <FieldMessages error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  text: { flex: 1 },
});
