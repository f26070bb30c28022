import type { ReactElement } from "react";

import { DeleteAccountForm } from "../../../src/components/account/DeleteAccountForm";
import { SignedInGuard } from "../../../src/components/account/SignedInGuard";

export default function DeleteAccountRoute(): ReactElement {
  return <SignedInGuard>{({ username }) => <DeleteAccountForm username={username} />}</SignedInGuard>;
}
