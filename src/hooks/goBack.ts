import { router } from "expo-router";

import { TAB_ROUTES } from "./routeMap";

/** Returns to the previous screen, or to GO if a deep link opened this one. Unsaved edits still ask first. */
export function goBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace(TAB_ROUTES.go.path);
  }
}
