export const launch = {
  unreadable: {
    title: "Toido can’t read your data",
    message: "Nothing has been changed or erased. Try again, or save a copy to keep it safe.",
  },
  newerFormat: {
    title: "Time to update Toido",
    message: "A newer version saved this data. It’s untouched, and will open once you update.",
  },
  renderError: {
    title: "Something went wrong",
    message: "This screen couldn’t be shown. Everything you saved is still on this device.",
  },
  saveCopy: "Save a copy",
  saveCopyFailed: "The copy couldn’t be saved. Restart Toido and try again.",
  notSaved: {
    title: "Changes not saved",
    message: "Keep Toido open and free up some space.",
    retry: "Retry",
  },
  otherWindow: {
    title: "Toido is open in another window",
    message: "It works in one window at a time, so your changes never overwrite each other.",
    unsavedMessage: "Some changes you made here aren’t saved yet. Use Toido here to keep them.",
    acquire: "Use here",
    acquiring: "Switching…",
    refused: "The other window has changes that aren’t saved yet. Free up some space, then try again.",
  },
  update: {
    title: "A new version is ready",
    message: "Reload whenever it suits you.",
    reload: "Reload",
  },
} as const;
