export const completed = {} as const;
