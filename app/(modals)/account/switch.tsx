export { AccountSwitchScreen as default } from "../../../src/components/account/AccountSwitchScreen";
