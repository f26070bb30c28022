import { expect, it } from "vitest";

import { parseServerConfig } from "../src/config";

const DATABASE_URL = "postgres://toido@localhost/toido";

it("listens on loopback and trusts no proxy or origin by default", () => {
  const config = parseServerConfig({ DATABASE_URL });

  expect(config).toMatchObject({ HOST: "127.0.0.1", PORT: 3000, TRUST_PROXY: false, CORS_ORIGINS: [] });
});

it.each([
  ["PORT", " 8080\r", 8080],
  ["PORT", "", 3000],
  ["ALLOW_SIGN_UP", "FALSE", false],
  ["TRUST_PROXY", "true", true],
  ["TRUST_PROXY", "loopback, 10.0.0.0/8", ["loopback", "10.0.0.0/8"]],
  [
    "CORS_ORIGINS",
    "https://App.example.com/, http://localhost:8081,",
    ["https://app.example.com", "http://localhost:8081"],
  ],
])("parses %s=%j", (name, text, expectedValue) => {
  expect(parseServerConfig({ DATABASE_URL, [name]: text })[name]).toEqual(expectedValue);
});

it.each([
  ["DATABASE_URL", "mysql://localhost/toido"],
  ["PORT", "http"],
  ["PORT", "70000"],
  ["ALLOW_SIGN_UP", "maybe"],
  ["TRUST_PROXY", "proxy.example.com"],
  ["CORS_ORIGINS", "*"],
  ["SYNC_RATE_LIMIT_PER_MINUTE", "0"],
])("refuses %s=%j and names the variable", (name, text) => {
  expect(() => parseServerConfig({ DATABASE_URL, [name]: text })).toThrow(new RegExp(`^${name}.*: Expected`));
});
