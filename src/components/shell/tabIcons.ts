import type { LucideIcon } from "lucide-react-native";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import CirclePlay from "lucide-react-native/icons/circle-play";
import Inbox from "lucide-react-native/icons/inbox";
import ListTree from "lucide-react-native/icons/list-tree";

import type { TabName } from "../../hooks/routeMap";

export const TAB_ICONS: Record<TabName, LucideIcon> = {
  go: CirclePlay,
  issues: ListTree,
  inbox: Inbox,
  review: CalendarCheck,
};
