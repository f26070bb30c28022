import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Inbox from "lucide-react-native/icons/inbox";
import { useCallback, useRef, type ReactElement } from "react";
import type { TextInput } from "react-native";

import type { Task } from "../../core/records";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useAppSelector } from "../../hooks/useAppStore";
import { useI18n } from "../../hooks/useI18n";
import { selectInboxTasks } from "../../state/inboxSelectors";
import { SelectableList } from "../keyboard/SelectableList";
import { useRegisterCaptureFocus } from "../shell/useQuickAdd";
import { useDelayedRemoval } from "../tasks/useDelayedRemoval";
import { EmptyState } from "../ui/EmptyState";
import { ListFooterLink } from "../ui/ListFooterLink";
import type { VirtualListHandle } from "../ui/VirtualList";
import { CaptureField } from "./CaptureField";
import { InboxTaskRow } from "./InboxTaskRow";

const getTaskId = (task: Task): string => task.id;

export function InboxList({ header }: { header: ReactElement }): ReactElement {
  const { t } = useI18n();
  const { openScreen } = useAppNavigation();
  const listRef = useRef<VirtualListHandle>(null);
  const inputRef = useRef<TextInput>(null);
  const { retainedTasks, retainTask } = useDelayedRemoval();
  const tasks = useAppSelector((state) => selectInboxTasks(state, retainedTasks));

  const focusCaptureField = useCallback(() => {
    listRef.current?.scrollToTop();
    inputRef.current?.focus();
  }, []);
  useRegisterCaptureFocus(focusCaptureField);

  const renderTask = useCallback(
    ({ item }: { item: Task }) => <InboxTaskRow taskId={item.id} isToday={item.today} onCompleted={retainTask} />,
    [retainTask],
  );

  return (
    <SelectableList
      ref={listRef}
      data={tasks}
      keyExtractor={getTaskId}
      renderItem={renderTask}
      header={
        <>
          {header}
          <CaptureField ref={inputRef} onCaptured={focusCaptureField} />
        </>
      }
      empty={<EmptyState icon={Inbox} title={t("inbox.empty.title")} message={t("inbox.empty.message")} />}
      footer={
        <ListFooterLink icon={ClipboardList} label={t("pasteList.title")} onPress={() => openScreen("/paste-list")} />
      }
    />
  );
}
