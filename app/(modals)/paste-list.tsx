export { PasteListScreen as default } from "../../src/components/pasteList/PasteListScreen";
