export const overlay = {
  dismiss: "Dismiss",
  toast: "Notification",
  discard: {
    title: "Discard your changes?",
    message: "What you changed here isn’t saved yet.",
    cancel: "Keep editing",
  },
} as const;
