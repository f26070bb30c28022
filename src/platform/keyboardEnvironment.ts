export interface KeyboardEnvironment {
  /** False on a touch device, which shows no hints and no keyboard settings. */
  hasKeyboard: boolean;
  /** True on Apple's systems. The others use Ctrl. */
  hasCommandKey: boolean;
  /** False in the installed app's own window. */
  isBrowserTab: boolean;
}
