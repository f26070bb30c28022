export const go = {} as const;
