import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useAppSelector } from "../../hooks/useAppStore";
import { selectIssue } from "../../state/recordSelectors";
import { AppText } from "../ui/AppText";
import { FocusStar } from "../ui/FocusStar";

export function FocusQuestion({ issueId }: { issueId: string }): ReactElement {
  const question = useAppSelector((state) => selectIssue(state, issueId)?.question);
  return (
    <View style={styles.line}>
      <FocusStar size={18} alignWith="body" />
      <AppText weight="medium" style={styles.question}>
        {question}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: "row", gap: 10 }, question: { flexShrink: 1 } });
