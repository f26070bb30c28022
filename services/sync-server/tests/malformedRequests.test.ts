import { expect, it } from "vitest";

import { MAX_PUSH_BYTE_COUNT, MAX_PUSH_RECORD_COUNT } from "../../../src/core/syncProtocol";
import { buildIssue, buildTask } from "../../../test/builders";
import { setUpTestDatabase, startTestServer } from "../../../test/server/testServer";

const database = setUpTestDatabase();

async function postRawBody(path: string, body: string, contentType = "application/json") {
  const server = await startTestServer({ DATABASE_URL: database.url });
  const { token } = await server.createAccount();
  const headers = { "content-type": contentType, authorization: `Bearer ${token}` };
  const response = await fetch(server.url + path, { method: "POST", headers, body });
  return { status: response.status, body: await response.json() };
}

it.each([
  ["/sync/push", '{"changes":[', "not valid JSON"],
  ["/sync/push", "", "Body cannot be empty"],
  ["/sync/push", "null", "body: "],
  ["/sync/push", '{"changes":{}}', "changes: "],
  ["/auth/session", '{"username":["mika"],"password":"0123456789"}', "username: "],
  ["/auth/session", '{"username":"mi\\u0000ka","password":"0123456789"}', "username: "],
  ["/auth/account", '{"username":"mika"}', "password: "],
  ["/auth/password-reset", '{"username":"mika","recoveryCode":"1","newPassword":"0123456789"}', "recoveryCode: "],
  ["/sync/%E0%A4%A", "{}", "not a valid url"],
])("answers 400 to %s with body %j", async (path, body, expectedMessage) => {
  const response = await postRawBody(path, body);

  expect(response).toEqual({
    status: 400,
    body: { code: "invalidRequest", message: expect.stringContaining(expectedMessage) },
  });
});

it.each(["text/plain", "application/x-www-form-urlencoded"])("answers 400 to Content-Type %s", async (contentType) => {
  const response = await postRawBody("/sync/push", '{"changes":[]}', contentType);

  expect(response).toMatchObject({ status: 400, body: { message: "Content-Type: Expected application/json" } });
});

it.each([
  ["/sync/push", MAX_PUSH_BYTE_COUNT],
  ["/auth/session", 16_384],
])("answers 413 to %s past %i bytes", async (path, byteLimit) => {
  const response = await postRawBody(path, " ".repeat(byteLimit + 1));

  expect(response).toEqual({
    status: 413,
    body: { code: "payloadTooLarge", message: `body: Expected at most ${byteLimit} bytes` },
  });
});

it("accepts a full batch of the largest records", async () => {
  const text = "\u0001".repeat(1000);
  const fields = { question: text.slice(0, 200), hypothesis: text, conclusion: text };
  const changes = Array.from({ length: MAX_PUSH_RECORD_COUNT }, () => buildIssue(fields));

  const response = await postRawBody("/sync/push", JSON.stringify({ changes }));

  expect(response).toEqual({ status: 200, body: { conflicts: [], rejected: [] } });
});

it.each([
  ["deep nesting", "[".repeat(100_000) + "]".repeat(100_000)],
  ["a __proto__ key", '{"__proto__":{"deleted":true}}'],
  ["a million issue ids", JSON.stringify({ type: "focusWeek", deleted: false, issueIds: Array(1_000_000).fill(0) })],
])("rejects only the change with %s", async (_name, changeJson) => {
  const response = await postRawBody("/sync/push", `{"changes":[${changeJson},${JSON.stringify(buildTask())}]}`);

  expect(response).toMatchObject({ status: 200, body: { rejected: [{ id: "" }] } });
});

it("answers 404 to an unknown route", async () => {
  expect(await postRawBody("/sync/unknown", "{}")).toMatchObject({ status: 404, body: { code: "notFound" } });
});
