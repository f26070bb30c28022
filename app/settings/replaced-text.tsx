export { ConflictCopiesScreen as default } from "../../src/components/sync/ConflictCopiesScreen";
