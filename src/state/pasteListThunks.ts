import { planPastedTasks } from "../core/pastedList";
import { createRuleThunk } from "./commitChanges";

export const createPastedTasks = createRuleThunk(planPastedTasks);
