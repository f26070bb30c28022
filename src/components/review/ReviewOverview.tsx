import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import ListChecks from "lucide-react-native/icons/list-checks";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useAppSelector } from "../../hooks/useAppStore";
import { useDateFormats } from "../../hooks/useDateFormats";
import { useI18n } from "../../hooks/useI18n";
import { selectLastReview } from "../../state/reviewSelectors";
import { SPACING } from "../../theme/metrics";
import { TabScreen } from "../shell/TabScreen";
import { GroupedList } from "../ui/GroupedList";
import { GroupedRow } from "../ui/GroupedRow";
import { FocusOverview } from "./FocusOverview";
import { ReviewStartCard } from "./ReviewStartCard";
import { WeekChart } from "./WeekChart";

/** Memoized because expo-router renders a route again whenever it gains or loses focus. */
export const ReviewOverview = memo(function ReviewOverview(): ReactElement {
  const { t } = useI18n();
  const { openScreen } = useAppNavigation();
  const { formatDate } = useDateFormats();
  const lastReview = useAppSelector(selectLastReview);

  return (
    <TabScreen title={t("navigation.review")} subtitle={t("review.subtitle")}>
      <ReviewStartCard />
      <FocusOverview />
      <WeekChart />
      <View style={styles.history}>
        <GroupedList label={t("review.overview.history")}>
          <GroupedRow
            icon={CalendarCheck}
            label={t("review.overview.lastReview")}
            value={lastReview ? formatDate(lastReview.completedAt) : t("review.overview.noReview")}
            caption={
              lastReview &&
              t("review.counts", { linkedCount: lastReview.linkedCount, droppedCount: lastReview.droppedCount })
            }
          />
          <GroupedRow icon={ListChecks} label={t("navigation.completed")} onPress={() => openScreen("/completed")} />
          <GroupedRow icon={ArchiveRestore} label={t("navigation.dropped")} onPress={() => openScreen("/dropped")} />
        </GroupedList>
      </View>
    </TabScreen>
  );
});

const styles = StyleSheet.create({ history: { marginTop: SPACING.xxxl } });
