import type { completed as english } from "../en/completed";
import type { Translation } from "../translation";

export const completed: Translation<typeof english> = {};
