import type { ReactElement } from "react";

import { ChangePasswordForm } from "../../../src/components/account/ChangePasswordForm";
import { SignedInGuard } from "../../../src/components/account/SignedInGuard";

export default function ChangePasswordRoute(): ReactElement {
  return <SignedInGuard>{({ username }) => <ChangePasswordForm username={username} />}</SignedInGuard>;
}
