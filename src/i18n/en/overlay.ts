export const overlay = {
  dismiss: "Dismiss",
  discard: {
    title: "Discard your changes?",
    message: "What you changed here isn’t saved yet.",
    confirm: "Discard",
    cancel: "Keep editing",
  },
} as const;
