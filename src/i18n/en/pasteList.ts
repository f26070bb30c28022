export const pasteList = {} as const;
