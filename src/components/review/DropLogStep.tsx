import Archive from "lucide-react-native/icons/archive";
import { useMemo, type ReactElement } from "react";

import type { DropLogItem } from "../../core/dropLog";
import { useAppSelector } from "../../hooks/useAppStore";
import { useI18n } from "../../hooks/useI18n";
import { selectRecentDrops } from "../../state/dropLogSelectors";
import { selectLastReview } from "../../state/reviewSelectors";
import { DropLogRow } from "../dropLog/DropLogRow";
import { EmptyState } from "../ui/EmptyState";
import { SectionHeading } from "../ui/SectionHeading";
import { VirtualList } from "../ui/VirtualList";
import { StepHeading } from "./StepHeading";

type ListRow = { kind: "heading"; label: string; count: number } | { kind: "drop"; item: DropLogItem };

function buildGroupRows(label: string, items: readonly DropLogItem[]): ListRow[] {
  const dropRows = items.map((item): ListRow => ({ kind: "drop", item }));
  return items.length === 0 ? [] : [{ kind: "heading", label, count: items.length }, ...dropRows];
}

function renderRow({ item: row }: { item: ListRow }): ReactElement {
  return row.kind === "heading" ? (
    <SectionHeading label={row.label} count={row.count} />
  ) : (
    <DropLogRow item={row.item} />
  );
}

export function DropLogStep(): ReactElement {
  const { t } = useI18n();
  const { thisWeek, earlier } = useAppSelector(selectRecentDrops);
  const lastReview = useAppSelector(selectLastReview);
  const rows = useMemo(
    () => [
      ...buildGroupRows(t("review.thisWeek"), thisWeek),
      ...buildGroupRows(t(lastReview ? "review.dropLog.sinceLastReview" : "review.dropLog.earlier"), earlier),
    ],
    [t, thisWeek, earlier, lastReview],
  );

  return (
    <VirtualList
      data={rows}
      keyExtractor={(row) => (row.kind === "heading" ? row.label : row.item.id)}
      getItemType={(row) => row.kind}
      renderItem={renderRow}
      header={<StepHeading title={t("navigation.dropped")} subtitle={t("review.dropLog.subtitle")} />}
      empty={
        <EmptyState
          icon={Archive}
          title={t("review.dropLog.empty.title")}
          message={t("review.dropLog.empty.message")}
        />
      }
    />
  );
}
