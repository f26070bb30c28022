import type { ReactNode } from "react";

import type { FormElementProps } from "./FormElement";

/** Password managers offer to save a login after the `submit` event of a form element. */
export function FormElement({ onSubmit, children, ref }: FormElementProps<HTMLFormElement>): ReactNode {
  return (
    <form
      ref={ref}
      method="post"
      noValidate
      style={{ display: "contents" }}
      onSubmit={(event) => {
        event.preventDefault();
        onSubmit();
      }}
    >
      {children}
    </form>
  );
}
