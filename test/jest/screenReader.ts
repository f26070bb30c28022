import { fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { pressControl } from "./interactions";

/** Stands in for a control's native element, which the test renderer does not create. */
interface NativeElement {
  name: string;
  isConnected: boolean;
}

/** Activates a control as VoiceOver or TalkBack does, and returns the element that its events had as their target. */
export async function activateControl(name: string | RegExp, role = "button"): Promise<NativeElement> {
  const currentTarget = { name: String(name), isConnected: true };
  fireEvent(screen.getByRole(role, { name }), Platform.OS === "ios" ? "touchStart" : "clickCapture", { currentTarget });
  await pressControl(name, role);
  return currentTarget;
}
