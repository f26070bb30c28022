import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../../theme/metrics";
import { AppText } from "../../ui/AppText";
import { Tag } from "../../ui/Tag";
import type { CaptionPart } from "./useIssueCaption";

export function IssueCaption({ parts }: { parts: readonly CaptionPart[] }): ReactElement {
  return (
    <View style={styles.caption}>
      {parts.map(({ kind, text, color }, index) =>
        kind === "tag" ? (
          <Tag key={index} label={text} color={color} />
        ) : (
          <AppText key={index} variant="caption" color={color} numberOfLines={2} style={styles[kind]}>
            {text}
          </AppText>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.sm, rowGap: 2 },
  text: { flexShrink: 1 },
  line: { width: "100%" },
});
