import type { KeyboardEvent } from "react";

/** Makes Space activate a Pressable. react-native-web does that only for the button role. */
export const SPACE_KEY_PROPS = {
  onKeyDown: (event: KeyboardEvent<HTMLElement>): void => {
    if (event.key !== " " || event.target !== event.currentTarget || event.defaultPrevented) {
      return;
    }
    event.preventDefault();
    if (!event.repeat) {
      event.currentTarget.click();
    }
  },
};
