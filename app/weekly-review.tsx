import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ReviewSummary } from "../src/components/review/ReviewSummary";
import { ReviewWizard } from "../src/components/review/ReviewWizard";
import { DocumentTitle } from "../src/components/ui/DocumentTitle";
import { useI18n } from "../src/hooks/useI18n";

/** The finished review's id is in the URL, so that reloading its summary does not start another review. */
export default function WeeklyReviewRoute(): ReactElement {
  const { t } = useI18n();
  const { reviewId } = useLocalSearchParams<{ reviewId?: string }>();

  return (
    <>
      <DocumentTitle screenTitle={t("navigation.weeklyReview")} />
      {reviewId ? (
        <ReviewSummary reviewId={reviewId} />
      ) : (
        <ReviewWizard onFinished={(id) => router.setParams({ reviewId: id })} />
      )}
    </>
  );
}
