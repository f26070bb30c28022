import { render } from "@testing-library/react-native";
import type { ReactElement, ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { OverlayHost } from "../../src/components/overlay/OverlayHost";
import { useOverlay } from "../../src/components/overlay/useOverlay";
import { Button } from "../../src/components/ui/Button";
import { createI18n } from "../../src/i18n/createI18n";
import { pressControl } from "./interactions";

const i18n = createI18n("en");

/** The `wrapper` for a component that opens overlays but needs no store. */
export function OverlayProviders({ children }: { children: ReactNode }): ReactElement {
  return (
    <GestureHandlerRootView>
      <I18nextProvider i18n={i18n}>
        <OverlayHost>{children}</OverlayHost>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}

function OverlayOpener({ element }: { element: ReactElement }): ReactElement {
  const { openOverlay } = useOverlay();
  return <Button label="Open" onPress={() => openOverlay(element)} />;
}

/** Renders a button named "Open" that opens `element`, and presses it. */
export async function renderOverlay(element: ReactElement): Promise<void> {
  render(<OverlayOpener element={element} />, { wrapper: OverlayProviders });
  await pressControl("Open");
}
