import { useCallback, useEffect, useMemo, useState } from "react";
import { shallowEqual } from "react-redux";

import type { Task } from "../../core/records";
import { createRetainedTask } from "../../core/retainedTasks";
import { useAppSelector } from "../../hooks/useAppStore";
import { selectTask } from "../../state/recordSelectors";

const REMOVAL_DELAY_MS = 1200;
const NO_TODAY_FLAGS: ReadonlyMap<string, boolean> = new Map();

interface DelayedRemoval {
  /** The tasks just completed in this list, with status "open" and their earlier `today`. Other fields are current. */
  retainedTasks: readonly Task[];
  /** The `onCompleted` of each row. It is stable. */
  retainTask: (openTask: Task) => void;
}

/** Keeps done rows in position until `REMOVAL_DELAY_MS` after the last completion, so no row moves between taps. */
export function useDelayedRemoval(): DelayedRemoval {
  const [todayByTaskId, setTodayByTaskId] = useState(NO_TODAY_FLAGS);
  const storedTasks = useAppSelector(
    (state) => [...todayByTaskId.keys()].flatMap((taskId) => selectTask(state, taskId) ?? []),
    shallowEqual,
  );

  useEffect(() => {
    if (todayByTaskId.size === 0) {
      return;
    }
    const timer = setTimeout(() => setTodayByTaskId(NO_TODAY_FLAGS), REMOVAL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [todayByTaskId]);

  const retainedTasks = useMemo(
    () =>
      storedTasks
        .filter((task) => task.status === "done")
        .map((task) => createRetainedTask(task, todayByTaskId.get(task.id) === true)),
    [storedTasks, todayByTaskId],
  );
  const retainTask = useCallback(({ id, today }: Task) => {
    setTodayByTaskId((previous) => new Map(previous).set(id, today));
  }, []);

  return { retainedTasks, retainTask };
}
