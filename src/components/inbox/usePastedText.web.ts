import { useEffect, useState, type RefObject } from "react";

function removeWhitespace(text: string): string {
  return text.replace(/\s/g, "");
}

/**
 * Returns the last paste into a single-line input with its line breaks, which the browser removes from `value`.
 * Returns "" if `value` contains anything other than that paste.
 */
export function usePastedText(inputRef: RefObject<unknown>, value: string): string {
  const [pastedText, setPastedText] = useState("");

  useEffect(() => {
    function storePastedText({ target, clipboardData }: ClipboardEvent): void {
      if (target === inputRef.current && clipboardData) {
        setPastedText(clipboardData.getData("text/plain"));
      }
    }
    document.addEventListener("paste", storePastedText);
    return () => document.removeEventListener("paste", storePastedText);
  }, [inputRef]);

  return removeWhitespace(pastedText) === removeWhitespace(value) ? pastedText : "";
}
