import type { dropLog as english } from "../en/dropLog";
import type { Translation } from "../translation";

export const dropLog: Translation<typeof english> = {};
