import type { ReactElement } from "react";

import type { Issue } from "../../../core/records";
import { MIN_LEVERAGE } from "../../../core/recordSchemas";
import { useAppDispatch } from "../../../hooks/useAppStore";
import { useI18n } from "../../../hooks/useI18n";
import { updateIssue } from "../../../state/issueThunks";
import { useChangeFeedback } from "../../changes/useChangeFeedback";
import type { MenuItem } from "../../overlay/menuTypes";
import { useMenu } from "../../overlay/useMenu";
import { Chip } from "../../ui/Chip";
import { LEVERAGE_MEANING_KEYS } from "../../ui/LeverageStepper";

/** Shows the leverage of `issue` and opens a menu that sets it. */
export function LeverageChip({ issue }: { issue: Issue }): ReactElement {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const { showResult } = useChangeFeedback();
  const { openMenu } = useMenu();
  const items = LEVERAGE_MEANING_KEYS.map((meaningKey, index): MenuItem => {
    const leverage = MIN_LEVERAGE + index;
    const meaning = t(`common.leverage.meaning.${meaningKey}`);
    return {
      label: `×${leverage} ${meaning}`,
      isSelected: leverage === issue.leverage,
      onSelect: () => showResult(dispatch(updateIssue(issue.id, { leverage }))),
    };
  });

  return (
    <Chip
      label={t("issues.detail.leverage", { value: issue.leverage })}
      onPress={(event) => openMenu({ title: t("common.leverage.label"), items }, event)}
    />
  );
}
