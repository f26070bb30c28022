import type { ReactElement } from "react";

import { SignInFlow } from "../../../src/components/account/SignInFlow";

export default function SignInRoute(): ReactElement {
  return <SignInFlow initialMode="signIn" />;
}
