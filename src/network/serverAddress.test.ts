import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";
import { URL as ExpoUrl } from "whatwg-url-minimum";

import { parseServerAddress } from "./serverAddress";

describe.each([
  ["the standard URL class", URL],
  ["the URL class that Expo installs on phones", ExpoUrl],
])("parseServerAddress with %s", (_name, urlClass) => {
  beforeEach(() => void vi.stubGlobal("URL", urlClass));
  afterEach(() => void vi.unstubAllGlobals());

  it.each([
    ["sync.example.com", "https://sync.example.com"],
    [" HTTPS://Sync.Example.com:443/\n", "https://sync.example.com"],
    ["sync.example.com:8443", "https://sync.example.com:8443"],
    ["ｈｔｔｐｓ：／／ｓｙｎｃ。ｅｘａｍｐｌｅ．ｃｏｍ　", "https://sync.example.com"],
    ["example.com/Toido/?tab=1#top", "https://example.com/Toido"],
    ["Localhost:3000", "http://localhost:3000"],
    ["１９２.１６８.１.２０：３０００", "http://192.168.1.20:3000"],
    ["https://192.168.1.20", "https://192.168.1.20"],
    ["http://10.0.2.2:3000", "http://10.0.2.2:3000"],
    ["http://172.31.0.1", "http://172.31.0.1"],
    ["nas.local:3000", "http://nas.local:3000"],
    ["[::1]:3000", "http://[::1]:3000"],
    ["http://[fd12::1]", "http://[fd12::1]"],
  ])("converts %j to %s", (text, expectedUrl) => {
    expect(parseServerAddress(text)).toEqual({ ok: true, value: expectedUrl });
  });

  it.each([
    "http://example.com",
    "http://172.32.0.1",
    "http://192.168.1.20.example.com",
    "http://localhost.example.com",
    "http://010.0.0.1",
    "http://[2001:db8::1]",
  ])("refuses plain http to %s", (text) => {
    expect(parseServerAddress(text)).toEqual({ ok: false, error: "insecureAddress" });
  });

  it.each([
    "",
    "https://",
    "my server",
    "https//example.com",
    "ftp://example.com",
    "example.com:99999",
    "mika@example.com",
    "http://localhost@example.com",
  ])("refuses the invalid address %j", (text) => {
    expect(parseServerAddress(text)).toEqual({ ok: false, error: "invalidAddress" });
  });
});
