import { fireEvent, screen } from "@testing-library/react-native";

import { FAKE_CREDENTIALS } from "../syncEnvironment";
import { advanceTime, pressControl } from "./interactions";

export async function fillFields(textByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
  await advanceTime(0);
}

export async function submitForm(buttonName: string, textByLabel: Record<string, string>): Promise<void> {
  await fillFields(textByLabel);
  await pressControl(buttonName);
}

export function submitSignIn({ username, password } = FAKE_CREDENTIALS): Promise<void> {
  return submitForm("Sign in", { Username: username, Password: password });
}
