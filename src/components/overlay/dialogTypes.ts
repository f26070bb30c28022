/** The confirming action of a sheet or modal screen. Cmd+Enter and Ctrl+Enter also run it. */
export interface DialogAction {
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

export interface DialogKeyOptions {
  isEnabled: boolean;
  onDismiss: () => void;
  onSubmit?: () => void;
}

export interface FocusTrapOptions {
  isTopmost: boolean;
  isClosing?: boolean;
}
