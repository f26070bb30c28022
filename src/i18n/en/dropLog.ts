export const dropLog = {} as const;
