export const go = {
  otherTasks: "Other moves",
  issueAnswered: "question answered",
  openQuestion: {
    open: "Open question: {{question}}",
    focus: "Open focus question: {{question}}",
    answered: "Open question, answered: {{question}}",
  },
  focus: {
    label: "This week",
    progress_one: "{{doneCount}} of 1 move done",
    progress_other: "{{doneCount}} of {{count}} moves done",
    noTasks: "No moves yet",
    choose: "Choose a question to own",
    chooseHint: "Its moves will come first",
  },
  nothingToday: {
    title: "Nothing picked for today",
    swipeHint: "Swipe a move to the right to do it today.",
    menuHint: "Drag a move to the right, or right-click it and choose “Do today”.",
  },
  todayFinished: {
    title: "Today is done",
    message_one: "1 move made. Rest, or pick another.",
    message_other: "{{count}} moves made. Rest, or pick another.",
  },
  empty: {
    title: "No open moves — add a task to a question",
    message: "Each one tests your best guess.",
    action: "Open Issues",
  },
  firstSync: { title: "Fetching your moves", message: "Tasks from your other devices are on their way." },
} as const;
