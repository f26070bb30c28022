export { ReviewOverview as default } from "../../src/components/review/ReviewOverview";
