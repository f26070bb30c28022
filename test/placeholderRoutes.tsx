import type { ReactElement } from "react";

import { SubScreen } from "../src/components/shell/SubScreen";

function PlaceholderScreen(): ReactElement {
  return <SubScreen title="Placeholder" />;
}

/** For `renderApp({ routes })`: destinations without content, so that a navigation test depends on no feature. */
export const PLACEHOLDER_ROUTES = {
  "issue/[id]": PlaceholderScreen,
  "settings/index": PlaceholderScreen,
  search: PlaceholderScreen,
  dropped: PlaceholderScreen,
  onboarding: PlaceholderScreen,
  "(modals)/issue-editor": PlaceholderScreen,
  "(modals)/task-editor": PlaceholderScreen,
};
