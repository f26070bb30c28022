export { DropLogScreen as default } from "../src/components/dropLog/DropLogScreen";
