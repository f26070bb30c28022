import { useImperativeHandle, type ReactNode, type Ref } from "react";

export interface FormHandle {
  requestSubmit: () => void;
}

export interface FormElementProps<Handle = FormHandle> {
  onSubmit: () => void;
  children: ReactNode;
  ref: Ref<Handle>;
}

/** Adds no view: iOS and Android recognize a form by the autofill hints of its fields. */
export function FormElement({ onSubmit, children, ref }: FormElementProps): ReactNode {
  useImperativeHandle(ref, () => ({ requestSubmit: onSubmit }));
  return children;
}
