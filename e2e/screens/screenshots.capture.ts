import path from "node:path";

import { PHONE_VIEWPORT, test } from "../fixtures";
import { defineScenarioTests, runInEachTheme } from "./defineScenarioTests";
import { DESKTOP_VIEWPORT, NARROW_VIEWPORT } from "./viewports";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../screenshots");

const DEVICES = {
  phone: { viewport: PHONE_VIEWPORT },
  desktop: { viewport: DESKTOP_VIEWPORT },
  narrow: { viewport: NARROW_VIEWPORT },
  "large-text": { viewport: NARROW_VIEWPORT, fontScale: 2 },
};

for (const [deviceName, device] of Object.entries(DEVICES)) {
  for (const language of ["en", "ja"] as const) {
    const profileName = `${deviceName}-${language}`;

    test.describe(profileName, () => {
      defineScenarioTests({ ...device, language }, (page, stateName) =>
        runInEachTheme(page, (theme) =>
          page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${profileName}-${theme}`, `${stateName}.png`) }),
        ),
      );
    });
  }
}
