export const dropLog = {
  subtitle: "Anything here can come back",
  droppedAt: "Dropped {{date}}",
  restoredAt: "Restored {{time}}",
  restored: "Restored",
  empty: {
    title: "Nothing dropped",
    message: "Whatever you drop or let go waits here, in case you want it back.",
  },
} as const;
