import { screen } from "@testing-library/react-native";

import { finishAnimations, setReducedMotion } from "../../../test/jest/interactions";
import { renderUi } from "../../../test/jest/renderUi";
import { AppText } from "./AppText";
import { VirtualList } from "./VirtualList";

function TitleList({ titles }) {
  return (
    <VirtualList
      data={titles}
      keyExtractor={String}
      renderItem={({ item }) => <AppText>{item}</AppText>}
      empty={<AppText>Inbox clear</AppText>}
    />
  );
}

it("mounts only the rows near the viewport out of 10,000", async () => {
  const titles = Array.from({ length: 10_000 }, (_, index) => `Task ${index}`);

  renderUi(<TitleList titles={titles} />);
  await finishAnimations();

  expect(screen.getAllByText(/^Task/).length).toBeLessThan(40);
});

it("shows a prepended row", async () => {
  renderUi(<TitleList titles={["Old"]} />);

  screen.rerender(<TitleList titles={["New", "Old"]} />);
  await finishAnimations();

  expect(screen.getByText("New")).toBeOnTheScreen();
});

it("shows the empty state after the last row is removed", async () => {
  renderUi(<TitleList titles={["Last"]} />);

  screen.rerender(<TitleList titles={[]} />);
  await finishAnimations();

  expect(screen.getByText("Inbox clear")).toBeOnTheScreen();
});

it.each([
  ["one row is removed under Reduce Motion", true, 1],
  ["many rows are removed", false, 50],
])("unmounts a removed row instead of recycling it when %s", async (_name, isMotionReduced, removedRowCount) => {
  setReducedMotion(isMotionReduced);
  const titles = Array.from({ length: 200 }, (_, index) => `Task ${index}`);
  renderUi(<TitleList titles={titles} />);
  await finishAnimations();
  const removedRow = screen.getByText("Task 0");

  screen.rerender(<TitleList titles={titles.slice(removedRowCount)} />);
  await finishAnimations();

  expect(screen.getAllByText(/^Task/).includes(removedRow)).toBe(false);
});
