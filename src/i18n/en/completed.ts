export const completed = {
  subtitle: "Uncheck a move to reopen it",
  today: "Today",
  yesterday: "Yesterday",
  emptyTitle: "Nothing completed yet",
  emptyMessage: "Moves you finish gather here, day by day, with what you found out.",
} as const;
