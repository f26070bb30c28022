import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ReviewSummary } from "../src/components/review/ReviewSummary";
import { ReviewWizard } from "../src/components/review/ReviewWizard";
import { useDocumentTitle } from "../src/hooks/useDocumentTitle";

/** The finished review's id is in the URL, so that reloading its summary does not start another review. */
export default function WeeklyReviewRoute(): ReactElement {
  const { t } = useTranslation();
  const { reviewId } = useLocalSearchParams<{ reviewId?: string }>();
  useDocumentTitle(t("navigation.weeklyReview"));

  if (reviewId) {
    return <ReviewSummary reviewId={reviewId} />;
  }
  return <ReviewWizard onFinished={(id) => router.setParams({ reviewId: id })} />;
}
