import type { CreateAccountRequest } from "../src/core/accountProtocol";
import type { SampleLanguage } from "./sampleContent";

export interface TestLogin extends CreateAccountRequest {
  /** The language of the account's sample data. Without it, the account starts empty. */
  sampleLanguage?: SampleLanguage;
}

/** `npm run dev` creates each missing account. To reset one, delete it in the app and restart. */
export const TEST_LOGINS: readonly TestLogin[] = [
  { username: "demo", password: "demo-password", sampleLanguage: "en" },
  { username: "demo-ja", password: "demo-password", sampleLanguage: "ja" },
  { username: "empty", password: "empty-password" },
];
