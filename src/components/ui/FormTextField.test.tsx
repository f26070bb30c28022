import { fireEvent, screen } from "@testing-library/react-native";
import { useForm } from "react-hook-form";

import { advanceTime } from "../../../test/jest/interactions";
import { renderUi } from "../../../test/jest/renderUi";
import { FormTextField } from "./FormTextField";

function QuestionForm(fieldProps) {
  const { control } = useForm({ defaultValues: { question: "Why now?" } });
  return <FormTextField control={control} name="question" label="Question" mode="paragraph" {...fieldProps} />;
}

async function sendInputEvent(eventName, ...parameters) {
  fireEvent(screen.getByLabelText("Question"), eventName, ...parameters);
  await advanceTime(0);
}

it("shows no counter far from the limit", () => {
  renderUi(<QuestionForm />);

  expect(screen.queryByText(/\/ 200/)).toBeNull();
});

it("counts an emoji as one character", async () => {
  renderUi(<QuestionForm />);

  await sendInputEvent("changeText", `${"a".repeat(199)}😀`);

  expect(screen.getByText("200 / 200")).toBeOnTheScreen();
});

it("never truncates text past the limit", async () => {
  renderUi(<QuestionForm />);

  await sendInputEvent("changeText", "a".repeat(201));

  expect(screen.getByDisplayValue("a".repeat(201))).not.toHaveProp("maxLength");
});

it.each([
  ["en", "Keep it within 200 characters."],
  ["ja", "200文字以内で入力してください。"],
])("reports text past the limit at once in %s", async (language, expectedMessage) => {
  renderUi(<QuestionForm />, language);

  await sendInputEvent("changeText", "a".repeat(201));

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it("keeps the hint while the first characters are typed", async () => {
  renderUi(<QuestionForm hint="End with a question mark" />);

  await sendInputEvent("changeText", "W");

  expect(screen.getByText("End with a question mark")).toBeOnTheScreen();
});

it("reports text that is too short after the field loses focus", async () => {
  renderUi(<QuestionForm />);
  await sendInputEvent("changeText", "𠮷？");

  await sendInputEvent("blur");

  expect(screen.getByText("Use at least 3 characters.")).toBeOnTheScreen();
});

it("reports a required field that holds only spaces", async () => {
  renderUi(<QuestionForm />);

  await sendInputEvent("changeText", " \u3000");

  expect(screen.getByText("Fill this in to continue.")).toBeOnTheScreen();
});

it.each([
  ["singleLine", 1],
  ["paragraph", 1],
  ["multiline", 0],
])("in mode %s, Enter calls onSubmit %i times", async (mode, expectedCallCount) => {
  const onSubmit = jest.fn();
  renderUi(<QuestionForm mode={mode} onSubmit={onSubmit} />);

  await sendInputEvent("submitEditing");

  expect(onSubmit).toHaveBeenCalledTimes(expectedCallCount);
});
