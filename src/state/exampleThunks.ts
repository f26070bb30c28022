import { planExampleCreation, planExampleDeletion } from "../core/example";
import { getExampleContent } from "../data/exampleContent";
import { createRuleThunk } from "./commitChanges";

export const createExample = createRuleThunk((context, language: string) =>
  planExampleCreation(context, getExampleContent(language)),
);
export const deleteExample = createRuleThunk(planExampleDeletion);
