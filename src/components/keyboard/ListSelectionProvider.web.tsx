import {
  createContext,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type CSSProperties,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from "react";

import { findRow, focusHeaderField, focusRow, scrollToFocusedRow } from "./listFocus.web";
import { useSelectionRecovery } from "./useSelectionRecovery.web";

interface SelectionHandlers {
  moveSelection: (fromKey: string, step: 1 | -1) => void;
  onRowFocus: (rowKey: string) => void;
  onRowMount: (rowKey: string) => void;
}

interface ListSelection {
  /** The row that has the focus, or had it last. */
  selectedKey: string | undefined;
  tabStopKey: string | undefined;
  /** A ref, so that new handlers do not render every row again. */
  handlersRef: RefObject<SelectionHandlers | null>;
}

export const ListSelectionContext = createContext<ListSelection | null>(null);

const CONTAINER_STYLE: CSSProperties = { display: "flex", flexDirection: "column", flex: 1, minHeight: 0 };

interface ListSelectionProviderProps {
  /** The keys of all selectable rows, mounted or not. */
  rowKeys: readonly string[];
  scrollToRow: (rowKey: string) => void;
  scrollToTop: () => void;
  children: ReactNode;
}

/** Holds the selection outside the list, so that moving it does not render the list again. */
export function ListSelectionProvider({
  rowKeys,
  scrollToRow,
  scrollToTop,
  children,
}: ListSelectionProviderProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  /** The row that takes the focus as soon as the list mounts it. */
  const pendingKeyRef = useRef<string>(null);
  const handlersRef = useRef<SelectionHandlers>(null);
  const [selectedKey, setSelectedKey] = useState<string>();
  useSelectionRecovery({ containerRef, rowKeys, selectedKey, setSelectedKey });

  function selectRow(rowKey: string): void {
    const row = findRow(containerRef.current, rowKey);
    if (row) {
      focusRow(row);
      scrollToFocusedRow();
    } else {
      pendingKeyRef.current = rowKey;
      scrollToRow(rowKey);
    }
  }

  useImperativeHandle(handlersRef, () => ({
    moveSelection: (fromKey, step) => {
      const rowKey = rowKeys[rowKeys.indexOf(pendingKeyRef.current ?? fromKey) + step];
      if (rowKey !== undefined) {
        selectRow(rowKey);
      } else if (step === -1) {
        scrollToTop();
        focusHeaderField(containerRef.current);
      }
    },
    onRowFocus: (rowKey) => {
      pendingKeyRef.current = null;
      setSelectedKey(rowKey);
    },
    onRowMount: (rowKey) => {
      if (rowKey === pendingKeyRef.current) {
        selectRow(rowKey);
      }
    },
  }));

  const tabStopKey = selectedKey ?? rowKeys[0];
  const selection = useMemo(() => ({ selectedKey, tabStopKey, handlersRef }), [selectedKey, tabStopKey]);

  return (
    <div ref={containerRef} data-selectable-list style={CONTAINER_STYLE}>
      <ListSelectionContext value={selection}>{children}</ListSelectionContext>
    </div>
  );
}
