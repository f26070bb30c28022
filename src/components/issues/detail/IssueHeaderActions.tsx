import Archive from "lucide-react-native/icons/archive";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Share from "lucide-react-native/icons/share";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";

import type { Issue } from "../../../core/records";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useI18n } from "../../../hooks/useI18n";
import type { MenuItem } from "../../overlay/menuTypes";
import { useMenu } from "../../overlay/useMenu";
import { Button } from "../../ui/Button";
import { IconButton } from "../../ui/IconButton";
import { useShareMemo } from "../memo/useShareMemo";
import { useIssueActions } from "../useIssueActions";

export function IssueHeaderActions({ issue }: { issue: Issue }): ReactElement {
  const { t } = useI18n();
  const { openMenu } = useMenu();
  const { openIssueEditor, closeIssue } = useAppNavigation();
  const { dropIssue, deleteIssue } = useIssueActions();
  const shareMemo = useShareMemo();

  async function deleteAndCloseIssue(): Promise<void> {
    const result = await deleteIssue(issue.id);
    if (result?.ok) {
      closeIssue();
    }
  }

  const dropItem: MenuItem = { label: t("common.drop"), icon: Archive, onSelect: () => dropIssue(issue.id) };
  const items: MenuItem[] = [
    { label: t("memo.share"), icon: Share, onSelect: () => shareMemo(issue) },
    ...(issue.status === "dropped" ? [] : [dropItem]),
    { label: t("common.delete"), icon: Trash, tone: "danger", onSelect: () => void deleteAndCloseIssue() },
  ];

  return (
    <>
      <Button
        label={t("common.edit")}
        variant="plain"
        size="compact"
        color="accentText"
        onPress={() => openIssueEditor({ id: issue.id })}
      />
      <IconButton
        icon={Ellipsis}
        label={t("common.more")}
        onPress={(event) => openMenu({ title: issue.question, items }, event)}
      />
    </>
  );
}
