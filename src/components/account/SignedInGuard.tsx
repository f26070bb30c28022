import { Redirect } from "expo-router";
import { useState, type ReactElement } from "react";

import type { Account } from "../../core/syncState";
import { useAppSelector } from "../../hooks/useAppStore";
import { selectAccount } from "../../state/sync/syncSelectors";

/** Redirects to Settings if signed out at mount. A session that ends later leaves the form open to explain that. */
export function SignedInGuard({ children }: { children: (account: Account) => ReactElement }): ReactElement {
  const [account] = useState(useAppSelector(selectAccount));
  return account ? children(account) : <Redirect href="/settings" />;
}
