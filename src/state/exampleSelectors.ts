import { listExampleRecords } from "../core/example";
import { createAppSelector, selectRecordSet } from "./recordSelectors";

export const selectHasExample = createAppSelector(
  [selectRecordSet],
  (records) => listExampleRecords(records).length > 0,
);
