import type { overlay as english } from "../en/overlay";
import type { Translation } from "../translation";

export const overlay: Translation<typeof english> = {};
