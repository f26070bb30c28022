export { CompletedScreen as default } from "../src/components/completed/CompletedScreen";
