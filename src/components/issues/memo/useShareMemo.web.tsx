import type { Issue } from "../../../core/records";
import { useOverlay } from "../../overlay/useOverlay";
import { MemoSheet } from "./MemoSheet";
import { useMemoFile } from "./useMemoFile";

/** Returns a function that opens a preview of an issue's memo, with Copy and Download. */
export function useShareMemo(): (issue: Issue) => void {
  const { openOverlay } = useOverlay();
  const buildMemoFile = useMemoFile();
  return (issue) => openOverlay(<MemoSheet file={buildMemoFile(issue)} />);
}
