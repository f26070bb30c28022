import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { TaskEditor } from "../../src/components/tasks/TaskEditor";
import type { TaskEditorParams } from "../../src/hooks/routeMap";

export default function TaskEditorRoute(): ReactElement {
  const params = useLocalSearchParams<TaskEditorParams>();
  return <TaskEditor key={params.id} params={params} />;
}
