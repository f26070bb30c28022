import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { createStylesHook } from "../../../hooks/useStyles";
import { MIN_TARGET_SIZE } from "../../../theme/metrics";
import { ISSUE_ROW_PADDING, IssueRowFrame } from "./IssueRowFrame";
import { TreeMarker } from "./TreeMarker";
import { useIssueRow, type IssueRowProps } from "./useIssueRow";

const ROOT_INDENT = 28;
const LEVEL_INDENT = 19;

interface OpenIssueRowProps extends IssueRowProps {
  depth: number;
  childCount: number;
  isPinned: boolean;
}

function getIndent(depth: number): number {
  return ROOT_INDENT + depth * LEVEL_INDENT;
}

/** A row of the tree. A guide descends from each ancestor's question, and the row's marker interrupts the last one. */
export const OpenIssueRow = memo(function OpenIssueRow({
  depth,
  childCount,
  isPinned,
  ...rowProps
}: OpenIssueRowProps): ReactElement | null {
  const styles = useStyles();
  const row = useIssueRow(rowProps);
  if (!row) {
    return null;
  }
  const isCollapsible = row.isCollapsed !== undefined;
  const hasMarker = depth === 0 || isCollapsible;

  return (
    <IssueRowFrame
      row={row}
      indent={getIndent(depth)}
      isPinned={isPinned}
      hiddenChildCount={row.isCollapsed ? childCount : 0}
    >
      {Array.from({ length: depth }, (_, ancestorDepth) => (
        <View
          key={ancestorDepth}
          style={[
            styles.guide,
            hasMarker && ancestorDepth === depth - 1 && styles.guideBelowMarker,
            { left: getIndent(ancestorDepth) },
          ]}
        />
      ))}
      {hasMarker && (
        <View
          style={[
            styles.marker,
            !isCollapsible && styles.staticMarker,
            { left: getIndent(depth - 1) - MIN_TARGET_SIZE / 2 },
          ]}
        >
          <TreeMarker row={row} />
        </View>
      )}
    </IssueRowFrame>
  );
});

const useStyles = createStylesHook(({ colors, getLineHeight }) => ({
  guide: {
    position: "absolute",
    top: 0,
    bottom: 0,
    width: 1,
    pointerEvents: "none",
    backgroundColor: colors.separator,
  },
  guideBelowMarker: { top: getLineHeight("body") + 1.5 * ISSUE_ROW_PADDING },
  marker: {
    position: "absolute",
    top: 0,
    width: MIN_TARGET_SIZE,
    height: Math.max(MIN_TARGET_SIZE, getLineHeight("body") + 2 * ISSUE_ROW_PADDING),
    alignItems: "center",
    justifyContent: "center",
  },
  staticMarker: { pointerEvents: "none" },
}));
