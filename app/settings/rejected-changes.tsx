export { RejectedChangesScreen as default } from "../../src/components/sync/RejectedChangesScreen";
