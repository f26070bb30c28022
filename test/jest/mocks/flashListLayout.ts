export {
  getRowLayout as measureItemLayout,
  getWindowLayout as measureFirstChildLayout,
  getWindowLayout as measureParentSize,
} from "../layout";
