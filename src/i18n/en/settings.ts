export const settings = {
  general: "General",
  language: { label: "Language", system: "System", en: "English", ja: "日本語" },
  theme: { label: "Appearance", system: "System", light: "Light", dark: "Dark" },
  weekStartDay: "Week starts on",
  data: "Your data",
  replayGuide: "Replay guide",
  deleteExample: {
    label: "Delete example data",
    title: "Delete the example?",
    message: "Its issues and tasks are deleted permanently, even if you edited them. Anything you added stays.",
    done: "Example deleted",
  },
  deleteAll: {
    label: "Delete all data",
    title: "Delete all data?",
    message: "Every issue, task and review is deleted permanently, along with the Dropped log.",
    scope: {
      noAccount: "Only this device is cleared.",
      signedOut:
        "You’re signed out, so only this device is cleared. What has synced stays in the account “{{username}}”, unless you deleted that account.",
      online: "This clears the account “{{username}}” and every device signed in to it.",
      offline:
        "The server can’t be reached. The account “{{username}}” and your other devices are cleared at the next sync, except for what this device hasn’t received yet.",
      switchedOff:
        "Sync is off. The account “{{username}}” and your other devices are cleared at the next sync, except for what this device hasn’t received yet.",
    },
    exportFirst: "Export a backup first",
    fieldLabel: "Type “DELETE” to confirm",
    confirm: "Delete all",
    done: "All data deleted",
  },
  about: "About",
  version: "Version",
  privacy: {
    title: "Privacy",
    summaryLabel: "In short",
    summary: "No analytics, no ads, no tracking. Toido sends nothing anywhere until you sign in to sync.",
    device: {
      title: "What stays on this device",
      text: "Your issues, tasks, weekly focus, reviews and Dropped log are saved here, and everything works without an account. Settings are never synced. Your device’s own backup may include this data, and an export goes only where you put it.",
    },
    server: {
      title: "What the server stores",
      text: "If you sign in, the sync server keeps your username and a copy of those records, with the time of each change and a random ID for each device. It also notes when each sign-in was last used. Your password, recovery code and sign-in tokens are stored only as hashes. It asks for no email address, and logs neither your text nor your IP address.",
    },
    encryption: {
      title: "Sync is not end-to-end encrypted",
      text: "Whoever runs the server can read what you sync, so choose one you trust. Connections over the internet use HTTPS. Only a server on your own network can be reached without it.",
    },
    deletion: {
      title: "What remains after you delete",
      text: "A deleted item’s text leaves this device at once, and the server at the next sync. The note that it was deleted is purged after 30 days. The server then keeps only its type, its ID and its version fields (change times and device IDs), so that an old device can’t bring it back. Deleting your account removes those too.",
    },
  },
} as const;
