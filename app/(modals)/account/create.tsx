import type { ReactElement } from "react";

import { SignInFlow } from "../../../src/components/account/SignInFlow";

export default function CreateAccountRoute(): ReactElement {
  return <SignInFlow initialMode="create" />;
}
