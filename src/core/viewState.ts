import * as z from "zod/mini";

export const viewStateSchema = z.object({
  collapsedIssueIds: z.array(z.string()),
  isOtherTasksCollapsed: z.boolean(),
});

/** Which parts of the lists are collapsed on this device. */
export type ViewState = z.infer<typeof viewStateSchema>;
