import CircleArrowUp from "lucide-react-native/icons/circle-arrow-up";
import HardDrive from "lucide-react-native/icons/hard-drive";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useState, type ReactElement } from "react";

import { useAppDispatch } from "../../hooks/useAppStore";
import { useI18n } from "../../hooks/useI18n";
import { saveTextFile } from "../../platform/files";
import { readRawData } from "../../state/persistenceThunks";
import { Button } from "../ui/Button";
import { BlockingScreen } from "./BlockingScreen";

const ICONS_BY_FAILURE = { unreadable: HardDrive, newerFormat: CircleArrowUp, renderError: TriangleAlert };

interface FailureScreenProps {
  failure: keyof typeof ICONS_BY_FAILURE;
  onRetry: () => void;
}

/** Replaces the app when it cannot run. Neither of its actions writes to storage. */
export function FailureScreen({ failure, onRetry }: FailureScreenProps): ReactElement {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const [hasCopyFailed, setHasCopyFailed] = useState(false);

  async function saveCopy(): Promise<void> {
    setHasCopyFailed(false);
    try {
      const text = await dispatch(readRawData());
      await saveTextFile({ fileName: "toido-raw-data.json", mimeType: "application/json", text });
    } catch {
      setHasCopyFailed(true);
    }
  }

  return (
    <BlockingScreen
      icon={ICONS_BY_FAILURE[failure]}
      title={t(`launch.${failure}.title`)}
      message={t(`launch.${failure}.message`)}
      error={hasCopyFailed ? t("launch.saveCopyFailed") : undefined}
    >
      <Button label={t("common.retry")} onPress={onRetry} />
      <Button label={t("launch.saveCopy")} variant="secondary" onPress={() => void saveCopy()} />
    </BlockingScreen>
  );
}
