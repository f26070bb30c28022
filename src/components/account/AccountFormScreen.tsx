import type { Href } from "expo-router";
import { useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { useFormState } from "react-hook-form";

import { goBack } from "../../hooks/goBack";
import { useI18n } from "../../hooks/useI18n";
import { useTheme } from "../../hooks/useTheme";
import { dismissKeyboard } from "../../platform/softKeyboard";
import type { AccountResult } from "../../state/sync/accountThunks";
import { ModalScreen } from "../overlay/ModalScreen";
import { useModalScreen } from "../overlay/useModalScreen";
import { AppText } from "../ui/AppText";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { AccountField, type AccountFieldOptions } from "./AccountField";
import { describeAccountFailure, type AccountForm, type AccountFormValues } from "./accountForm";
import { FormElement, type FormHandle } from "./FormElement";
import { useDismissalGuard } from "./useDismissalGuard";

interface AccountFormScreenProps {
  /** Also the label of the submit button. */
  title: string;
  intro: string;
  form: AccountForm;
  fields: readonly AccountFieldOptions[];
  submitVariant?: "primary" | "danger";
  sendRequest: (values: AccountFormValues) => Promise<AccountResult>;
  /** The destination after a successful request. The default is the previous screen. */
  successHref?: Href;
  /** Content below the fields. */
  children?: ReactNode;
}

/** A modal form that sends one request, shows its failure beside the field at fault, and closes on success. */
export function AccountFormScreen({
  title,
  intro,
  form,
  fields,
  submitVariant,
  sendRequest,
  successHref,
  children,
}: AccountFormScreenProps): ReactElement {
  const { t } = useI18n();
  const { isLargeText } = useTheme();
  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = useFormState({ control: form.control });
  const { closeScreen, closeScreenTo } = useModalScreen({ isDirty: isDirty && !isSubmitting && !isSubmitSuccessful });
  const formElementRef = useRef<FormHandle>(null);
  // `isSubmitting` changes only with the next render, which a second Enter can precede.
  const isSubmittingRef = useRef(false);
  // With large text, focusing a field would scroll `intro` out of view.
  const autoFocusField = isLargeText ? undefined : fields.find(({ name }) => form.getValues(name) === "");
  const requestSubmit = (): void => formElementRef.current?.requestSubmit();

  // A sent request cannot be canceled, and its response can hold a recovery code that is never sent again.
  useDismissalGuard(isSubmitting, t("account.requestPending"));

  useEffect(() => {
    if (isSubmitSuccessful && successHref) {
      closeScreenTo(successHref);
    } else if (isSubmitSuccessful) {
      closeScreen();
    }
  }, [isSubmitSuccessful, successHref, closeScreen, closeScreenTo]);

  async function sendValues(values: AccountFormValues): Promise<void> {
    const result = await sendRequest(values);
    if (result.ok) {
      return;
    }
    const fieldNames = fields.map(({ name }) => name);
    const { fieldName, message } = describeAccountFailure(t, result, fieldNames);
    if (fieldName) {
      form.setError(fieldName, { message }, { shouldFocus: true });
    } else {
      form.setError("root", { message });
      dismissKeyboard();
    }
  }

  async function submitForm(): Promise<void> {
    if (!isSubmittingRef.current) {
      isSubmittingRef.current = true;
      await form.handleSubmit(sendValues)();
      isSubmittingRef.current = false;
    }
  }

  return (
    <ModalScreen
      title={title}
      onCancel={isSubmitting ? goBack : closeScreen}
      footer={<Button label={title} variant={submitVariant} isBusy={isSubmitting} onPress={requestSubmit} />}
    >
      <AppText color="secondaryText">{intro}</AppText>
      {/* A password manager classifies a form once, so each purpose gets new elements. */}
      <FormElement key={title} ref={formElementRef} onSubmit={() => void submitForm()}>
        {fields.map((field, index) => {
          const nextField = fields[index + 1];
          return (
            <AccountField
              key={field.name}
              {...field}
              control={form.control}
              autoFocus={field === autoFocusField || field.name === "serverAddress"}
              enterKeyHint={nextField ? "next" : "done"}
              onSubmit={nextField ? () => form.setFocus(nextField.name) : requestSubmit}
            />
          );
        })}
      </FormElement>
      {!!errors.root?.message && <Banner tone="danger" message={errors.root.message} />}
      {children}
    </ModalScreen>
  );
}
