import { fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { finishAnimations } from "../../../test/jest/interactions";
import { renderUi } from "../../../test/jest/renderUi";
import { Banner } from "./Banner";
import { Button } from "./Button";
import { Checkbox } from "./Checkbox";
import { Chip } from "./Chip";
import { GroupedRow, SwitchRow } from "./GroupedRow";
import { SectionHeading } from "./SectionHeading";
import { SegmentedControl } from "./SegmentedControl";

it("Checkbox reports the opposite state when it is pressed", async () => {
  const onChange = jest.fn();
  renderUi(<Checkbox label="Mark done" isChecked={false} onChange={onChange} />);

  fireEvent.press(screen.getByRole("checkbox", { name: "Mark done" }));
  await finishAnimations();

  expect(onChange.mock.calls).toEqual([[true]]);
});

it("Checkbox follows isChecked in a recycled row", () => {
  renderUi(<Checkbox label="First" isChecked onChange={jest.fn()} />);

  screen.rerender(<Checkbox label="Second" isChecked={false} onChange={jest.fn()} />);

  expect(screen.getByRole("checkbox")).not.toBeChecked();
});

it("Button is disabled while it is busy", () => {
  renderUi(<Button label="Sign in" isBusy />);

  expect(screen.getByRole("button", { name: "Sign in", busy: true })).toBeDisabled();
});

it("Chip is a switch when it has isSelected", () => {
  renderUi(<Chip label="Focus this week" isSelected onPress={jest.fn()} />);

  expect(screen.getByRole("switch", { name: "Focus this week" })).toBeChecked();
});

it("SegmentedControl reports the value of the pressed segment", () => {
  const onChange = jest.fn();
  const options = [
    { value: "open", label: "Open" },
    { value: "answered", label: "Answered" },
  ];
  renderUi(<SegmentedControl label="Status" options={options} value="open" onChange={onChange} />);

  fireEvent.press(screen.getByRole("tab", { selected: false }));

  expect(onChange).toHaveBeenCalledWith("answered");
});

it("SectionHeading exposes its collapsed state", () => {
  renderUi(<SectionHeading label="Other moves" count={3} isExpanded={false} onToggle={jest.fn()} />);

  expect(screen.getByRole("button", { name: "Other moves" })).toBeCollapsed();
});

it("GroupedRow includes its value in its accessible name", () => {
  renderUi(<GroupedRow label="Language" value="System" onPress={jest.fn()} />);

  expect(screen.getByRole("button")).toHaveAccessibleName("Language: System");
});

it("SwitchRow reports the new value of its switch", () => {
  const onChange = jest.fn();
  renderUi(<SwitchRow label="Sync" value={false} onChange={onChange} />);

  fireEvent(screen.getByRole("switch", { name: "Sync" }), "valueChange", true);

  expect(onChange).toHaveBeenCalledWith(true);
});

it("SegmentedControl is a native view with the platform's role for a group of tabs", () => {
  renderUi(<SegmentedControl label="Status" options={[]} value="open" onChange={jest.fn()} />);

  const expectedRole = Platform.select({ ios: { accessibilityRole: "tabbar" }, android: { role: "tablist" } });
  expect(screen.getByLabelText("Status").props).toMatchObject({ ...expectedRole, collapsable: false });
});

it("Banner exempts its live region from view flattening", () => {
  renderUi(<Banner message="Not saved" />);

  expect(screen.UNSAFE_getByProps({ "aria-live": "polite" }).props.collapsable).toBe(false);
});
