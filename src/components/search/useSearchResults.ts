import { useDeferredValue, useEffect, useMemo } from "react";

import { foldRecord, type SearchableRecord, searchRecords } from "../../core/search";
import { parseSearchTerms } from "../../core/textMatching";
import { useAppSelector } from "../../hooks/useAppStore";
import { selectSearchableIssues, selectSearchableTasks } from "../../state/searchSelectors";

const FOLD_BATCH_SIZE = 1000;

export type SearchListItem = SearchableRecord | { type: "heading"; id: SearchableRecord["type"]; matchCount: number };

interface SearchResults {
  /** The terms that produced `items`. They can lag behind the query. */
  terms: readonly string[];
  items: readonly SearchListItem[];
  matchCount: number;
}

/** Fills the fold cache in batches between frames, so that the first keystroke does not fold every record at once. */
function useFoldCachePreload(records: readonly SearchableRecord[]): void {
  useEffect(() => {
    let timer = setTimeout(() => foldBatch(0));
    function foldBatch(startIndex: number): void {
      const endIndex = startIndex + FOLD_BATCH_SIZE;
      records.slice(startIndex, endIndex).forEach(foldRecord);
      if (endIndex < records.length) {
        timer = setTimeout(() => foldBatch(endIndex));
      }
    }
    return () => clearTimeout(timer);
  }, [records]);
}

function listSectionItems(id: SearchableRecord["type"], matches: readonly SearchableRecord[]): SearchListItem[] {
  return matches.length === 0 ? [] : [{ type: "heading", id, matchCount: matches.length }, ...matches];
}

export function useSearchResults(query: string): SearchResults {
  const issues = useAppSelector(selectSearchableIssues);
  const tasks = useAppSelector(selectSearchableTasks);
  const deferredQuery = useDeferredValue(query);
  const terms = useMemo(() => parseSearchTerms(deferredQuery), [deferredQuery]);
  useFoldCachePreload(issues);
  useFoldCachePreload(tasks);

  return useMemo(() => {
    const issueMatches = searchRecords(issues, terms);
    const taskMatches = searchRecords(tasks, terms);
    return {
      terms,
      items: listSectionItems("issue", issueMatches).concat(listSectionItems("task", taskMatches)),
      matchCount: issueMatches.length + taskMatches.length,
    };
  }, [issues, tasks, terms]);
}
