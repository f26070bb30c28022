import type { go as english } from "../en/go";
import type { Translation } from "../translation";

export const go: Translation<typeof english> = {};
