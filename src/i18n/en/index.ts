import { account } from "./account";
import { backup } from "./backup";
import { common } from "./common";
import { completed } from "./completed";
import { desktop } from "./desktop";
import { dropLog } from "./dropLog";
import { go } from "./go";
import { inbox } from "./inbox";
import { issues } from "./issues";
import { launch } from "./launch";
import { memo } from "./memo";
import { navigation } from "./navigation";
import { onboarding } from "./onboarding";
import { overlay } from "./overlay";
import { pasteList } from "./pasteList";
import { review } from "./review";
import { search } from "./search";
import { settings } from "./settings";
import { sync } from "./sync";
import { tasks } from "./tasks";

export const en = {
  account,
  backup,
  common,
  completed,
  desktop,
  dropLog,
  go,
  inbox,
  issues,
  launch,
  memo,
  navigation,
  onboarding,
  overlay,
  pasteList,
  review,
  search,
  settings,
  sync,
  tasks,
};
