import type { issues as english } from "../en/issues";
import type { Translation } from "../translation";

export const issues: Translation<typeof english> = {};
