export { focusElement as focusText } from "../../platform/screenReaderFocus";
