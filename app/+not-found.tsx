import Compass from "lucide-react-native/icons/compass";
import type { ReactElement } from "react";

import { SubScreen } from "../src/components/shell/SubScreen";
import { EmptyState } from "../src/components/ui/EmptyState";
import { ScrollBody } from "../src/components/ui/ScrollBody";
import { useAppNavigation } from "../src/hooks/useAppNavigation";
import { useI18n } from "../src/hooks/useI18n";

export default function NotFoundRoute(): ReactElement {
  const { t } = useI18n();
  const { openTab } = useAppNavigation();
  const title = t("navigation.notFound.title");

  return (
    <SubScreen title={title}>
      {() => (
        <ScrollBody>
          <EmptyState
            icon={Compass}
            headingLevel={1}
            title={title}
            message={t("navigation.notFound.message")}
            action={{ label: t("navigation.notFound.action"), onPress: () => openTab("go") }}
          />
        </ScrollBody>
      )}
    </SubScreen>
  );
}
