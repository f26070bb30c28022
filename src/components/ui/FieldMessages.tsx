import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactElement } from "react";
import { View } from "react-native";

import { createStylesHook } from "../../hooks/useStyles";
import { SPACING } from "../../theme/metrics";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { useLiveRegion } from "./useLiveRegion";

/** The counter appears from this fraction of `maxLength`. */
const COUNTER_THRESHOLD = 0.9;

interface FieldMessagesProps {
  id?: string;
  error?: string;
  hint?: string;
  hintIcon?: LucideIcon;
  length?: number;
  maxLength?: number;
}

/** The line below a field: its error or else its hint, and the length counter. */
export function FieldMessages({
  id,
  error,
  hint,
  hintIcon,
  length = 0,
  maxLength = Infinity,
}: FieldMessagesProps): ReactElement {
  const styles = useStyles();
  const liveRegionProps = useLiveRegion(error);
  const message = error
    ? ({ text: error, icon: CircleAlert, color: "danger" } as const)
    : ({ text: hint, icon: hintIcon, color: hintIcon ? "info" : "mutedText" } as const);

  return (
    <View id={id} style={styles.messages}>
      <View {...liveRegionProps} style={styles.liveRegion}>
        {!!message.text && (
          <View style={styles.message}>
            {message.icon && <Icon icon={message.icon} size={16} color={message.color} alignWith="caption" />}
            <AppText variant="caption" color={message.color} style={styles.text}>
              {message.text}
            </AppText>
          </View>
        )}
      </View>
      {length >= maxLength * COUNTER_THRESHOLD && (
        <AppText
          variant="label"
          color={length > maxLength ? "danger" : "mutedText"}
          align="right"
          style={styles.counter}
        >
          {`${length} / ${maxLength}`}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ isLargeText }) => ({
  messages: { flexDirection: isLargeText ? "column" : "row", columnGap: SPACING.md },
  liveRegion: { flexGrow: 1, flexShrink: 1 },
  message: { flexDirection: "row", gap: SPACING.sm, marginTop: SPACING.sm },
  text: { flexShrink: 1 },
  counter: { marginTop: 10, flexShrink: 0 },
}));
