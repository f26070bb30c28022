import type { pasteList as english } from "../en/pasteList";
import type { Translation } from "../translation";

export const pasteList: Translation<typeof english> = {};
