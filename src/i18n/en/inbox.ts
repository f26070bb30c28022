export const inbox = {
  subtitle: "Capture now, sort later",
  capture: {
    label: "Capture a thought",
    placeholder: "What’s on your mind?",
    submit: "Add to Inbox",
    addLines_one: "Add as 1 task",
    addLines_other: "Add as {{count}} tasks",
  },
  linkLabel: "What's the question? For {{title}}",
  empty: { title: "Inbox clear", message: "Type any thought above. You can find its question later." },
} as const;
