import type { memo as english } from "../en/memo";
import type { Translation } from "../translation";

export const memo: Translation<typeof english> = {};
