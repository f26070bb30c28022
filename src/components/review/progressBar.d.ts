// The package declares types for its index only, which would also bundle its circle and pie components.
declare module "react-native-progress/Bar" {
  export { Bar as default } from "react-native-progress";
}
