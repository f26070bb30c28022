import AppWindow from "lucide-react-native/icons/app-window";
import { useState, type ReactElement } from "react";

import { useAppSelector } from "../../hooks/useAppStore";
import { useI18n } from "../../hooks/useI18n";
import { Button } from "../ui/Button";
import { BlockingScreen } from "./BlockingScreen";

interface OtherWindowScreenProps {
  /** Resolves with false if the other window keeps the data. */
  acquireData: () => Promise<boolean>;
}

/** Replaces the app while another desktop window owns the data. */
export function OtherWindowScreen({ acquireData }: OtherWindowScreenProps): ReactElement {
  const { t } = useI18n();
  const hasSaveFailed = useAppSelector((state) => state.persistence.hasSaveFailed);
  const [handoverStatus, setHandoverStatus] = useState<"idle" | "pending" | "refused">("idle");
  const isPending = handoverStatus === "pending";

  async function requestHandover(): Promise<void> {
    if (!isPending) {
      setHandoverStatus("pending");
      setHandoverStatus((await acquireData()) ? "idle" : "refused");
    }
  }

  return (
    <BlockingScreen
      icon={AppWindow}
      title={t("launch.otherWindow.title")}
      message={t(hasSaveFailed ? "launch.otherWindow.unsavedMessage" : "launch.otherWindow.message")}
      error={handoverStatus === "refused" ? t("launch.otherWindow.refused") : undefined}
    >
      <Button
        label={t(isPending ? "launch.otherWindow.acquiring" : "launch.otherWindow.acquire")}
        onPress={() => void requestHandover()}
      />
    </BlockingScreen>
  );
}
