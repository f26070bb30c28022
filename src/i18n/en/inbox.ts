export const inbox = {
  subtitle: "Capture now, sort later",
  capture: { label: "Capture a thought", placeholder: "What’s on your mind?", submit: "Add to Inbox" },
  linkLabel: "What's the question? For {{title}}",
  empty: { title: "Inbox clear", message: "Type any thought above. You can find its question later." },
} as const;
