import { useEffect, useState } from "react";

import { waitForUpdate } from "../../platform/appUpdate";

/** True from the download of a new desktop version until the page reloads. */
export function useIsUpdateReady(): boolean {
  const [isUpdateReady, setIsUpdateReady] = useState(false);
  useEffect(() => {
    void waitForUpdate().then(() => setIsUpdateReady(true));
  }, []);
  return isUpdateReady;
}
