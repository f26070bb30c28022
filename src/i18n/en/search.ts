export const search = {
  field: "Search issues and tasks",
  placeholder: "A word you remember",
  clear: "Clear search",
  promptTitle: "Find anything you’ve written",
  promptMessage: "Questions, hypotheses, conclusions, tasks and notes, even the answered and dropped ones.",
  noResultsTitle: "No matches",
  noResultsMessage: "Try fewer words, or just part of one.",
  resultCount_one: "{{count}} result",
  resultCount_other: "{{count}} results",
  section: { issue: "Issues", task: "Tasks" },
  status: { answered: "Answered", done: "Done", dropped: "Dropped" },
} as const;
