export const onboarding = {
  title: "Guide",
  tryExample: "Try an example",
  startEmpty: "Start empty",
  previousCard: "Previous card",
  nextCard: "Next card",
  position: "Card {{position}} of {{total}}",
  cards: {
    question: {
      title: "Start with a question",
      message: "Write down your best guess. Every to-do is a move that tests it.",
      illustration:
        "An example. Question: Are meetings really what stalls my most important work? Hypothesis: Two clear mornings would do. Move: Keep one morning clear.",
    },
    focus: {
      title: "Own what matters",
      message: "Leverage is how much an answer would change. Star one or two a week.",
      illustration:
        "Four questions, ranked by leverage from 5 down to 1. The top two are starred as this week’s focus.",
    },
    routine: {
      title: "Make today’s move",
      message: "GO puts your biggest moves on top. A weekly review clears the rest.",
      illustration:
        "Today’s moves in GO, each with its question, highest leverage first. Below them, the Weekly Review: clear floating tasks, revisit questions, choose next week’s focus.",
    },
  },
  sample: {
    taskLabel: "Move",
    todayLabel: "GO · Today",
    meetingsQuestion: "Are meetings really what stalls my most important work?",
    hypothesis: "Two clear mornings would do.",
    meetingsTask: "Keep one morning clear",
    projectQuestion: "Is this the right project?",
    projectTask: "Call two customers",
    reportQuestion: "Who reads my report?",
    reportTask: "Send a shorter report",
    deskQuestion: "Do I need a new desk?",
    reviewSteps: "Clear floating tasks, revisit questions, choose next week’s focus.",
  },
} as const;
