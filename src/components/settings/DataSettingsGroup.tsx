import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import BookOpen from "lucide-react-native/icons/book-open";
import Download from "lucide-react-native/icons/download";
import Eraser from "lucide-react-native/icons/eraser";
import Trash from "lucide-react-native/icons/trash-2";
import type { ReactElement } from "react";

import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { useI18n } from "../../hooks/useI18n";
import { selectHasExample } from "../../state/exampleSelectors";
import { deleteExample } from "../../state/exampleThunks";
import { useChangeFeedback } from "../changes/useChangeFeedback";
import { useConfirmation } from "../overlay/useConfirmation";
import { useOverlay } from "../overlay/useOverlay";
import { GroupedList } from "../ui/GroupedList";
import { GroupedRow } from "../ui/GroupedRow";
import { DataDeletionSheet } from "./DataDeletionSheet";

export function DataSettingsGroup(): ReactElement {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const hasExample = useAppSelector(selectHasExample);
  const { openScreen } = useAppNavigation();
  const { openOverlay } = useOverlay();
  const { requestConfirmation } = useConfirmation();
  const { showResult } = useChangeFeedback();

  async function confirmExampleDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("settings.deleteExample.title"),
      message: t("settings.deleteExample.message"),
      confirmLabel: t("common.delete"),
      tone: "danger",
    });
    if (isConfirmed) {
      showResult(dispatch(deleteExample()), { message: t("settings.deleteExample.done") });
    }
  }

  return (
    <GroupedList label={t("settings.data")}>
      <GroupedRow icon={ArchiveRestore} label={t("navigation.dropped")} onPress={() => openScreen("/dropped")} />
      <GroupedRow icon={Download} label={t("backup.title")} onPress={() => openScreen("/settings/backup")} />
      <GroupedRow
        icon={BookOpen}
        label={t("settings.replayGuide")}
        onPress={() => openScreen("/onboarding?replay=true")}
      />
      {hasExample && (
        <GroupedRow
          icon={Eraser}
          label={t("settings.deleteExample.label")}
          onPress={() => void confirmExampleDeletion()}
        />
      )}
      <GroupedRow
        icon={Trash}
        label={t("settings.deleteAll.label")}
        isDanger
        onPress={() => openOverlay(<DataDeletionSheet />)}
      />
    </GroupedList>
  );
}
