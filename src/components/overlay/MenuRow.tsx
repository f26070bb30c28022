import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { Platform, StyleSheet, View, type Role } from "react-native";

import { SPACING } from "../../theme/metrics";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { PressableSurface } from "../ui/PressableSurface";
import type { MenuItem } from "./menuTypes";
import { useCloseOverlay } from "./useOverlay";

/** ARIA allows `aria-checked` only on "menuitemradio", a role that iOS and Android do not have. */
const CHOICE_ROLE = (Platform.OS === "web" ? "menuitemradio" : "menuitem") as Role;

export function MenuRow({ item, isInPopover }: { item: MenuItem; isInPopover: boolean }): ReactElement {
  const { label, icon, isSelected, shortcutHint, disabledReason } = item;
  const closeOverlay = useCloseOverlay();
  const isDisabled = disabledReason !== undefined;
  const color = isDisabled ? "mutedText" : item.tone;
  const iconSize = isInPopover ? 18 : 22;

  function selectItem(): void {
    closeOverlay();
    item.onSelect();
  }

  const rowProps = {
    role: isSelected === undefined ? "menuitem" : CHOICE_ROLE,
    "aria-checked": isSelected,
    style: [styles.row, !isInPopover && styles.sheetRow],
  };
  const content = (
    <>
      {icon && <Icon icon={icon} size={iconSize} color={color} />}
      <View style={styles.text}>
        <AppText variant={isInPopover ? "subtitle" : "body"} color={color}>
          {label}
        </AppText>
        {isDisabled && (
          <AppText variant="caption" color="mutedText">
            {disabledReason}
          </AppText>
        )}
      </View>
      {isInPopover && shortcutHint !== undefined && (
        <AppText aria-hidden variant="label" color="mutedText">
          {shortcutHint}
        </AppText>
      )}
      {isSelected && <Icon icon={Check} size={iconSize} color="accentText" strokeWidth={2.25} />}
    </>
  );

  // A disabled PressableSurface lowers its opacity, which would leave the reason without enough contrast.
  return isDisabled ? (
    <View {...rowProps} accessible aria-disabled>
      {content}
    </View>
  ) : (
    <PressableSurface {...rowProps} onPress={selectItem}>
      {content}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: SPACING.sm,
  },
  sheetRow: { minHeight: 52, gap: SPACING.lg },
  text: { flex: 1 },
});
