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
    message: "Keep Toido open and free up some storage.",
    retry: "Retry",
  },
} as const;
