import { screen } from "@testing-library/react-native";

import { setWindowSize } from "../../../test/jest/layout";
import { renderApp } from "../../../test/renderApp";

it("omits the Keyboard group from Settings", async () => {
  await renderApp({ initialUrl: "/settings" });

  expect(screen.getByRole("heading", { name: "General" })).toBeOnTheScreen();
  expect(screen.queryByRole("heading", { name: "Keyboard" })).toBeNull();
});

it("shows no key hints in a tablet's sidebar", async () => {
  setWindowSize({ width: 1024 });

  await renderApp();

  expect(screen.getByLabelText("Sections")).not.toHaveTextContent(/Ctrl|⌘/);
});
