import { expect, it } from "vitest";

import { buildTask } from "../builders";
import { describeContract } from "./contractTargets";
import { generateCredentials } from "../server/testApi";

const newPassword = "a different password";

function buildError(status: number, code: string, message = "") {
  return { status, body: { code, message: expect.stringContaining(message) } };
}

describeContract("account creation", (startContractServer) => {
  it("returns a token, a user id and a recovery code", async () => {
    const server = await startContractServer();

    const response = await server.sendRequest("POST /auth/account", generateCredentials());

    const recoveryCode = expect.stringMatching(/^\w{4}(-\w{4}){5}$/);
    expect(response).toEqual({
      status: 201,
      body: { token: expect.any(String), userId: expect.any(String), recoveryCode },
    });
  });

  it("refuses a username that differs from an existing one only in case", async () => {
    const server = await startContractServer();
    const { username, password } = await server.createAccount();

    const response = await server.sendRequest("POST /auth/account", { username: username.toUpperCase(), password });

    expect(response).toEqual(buildError(409, "usernameTaken"));
  });

  it("refuses a 9-character password and names the limit", async () => {
    const server = await startContractServer();

    const response = await server.sendRequest("POST /auth/account", {
      ...generateCredentials(),
      password: "123456789",
    });

    expect(response).toEqual(buildError(400, "invalidRequest", "password: Expected at least 10"));
  });

  it("is refused when sign-up is disabled", async () => {
    const server = await startContractServer({ allowSignUp: false });

    const response = await server.sendRequest("POST /auth/account", generateCredentials());

    expect(response).toEqual(buildError(403, "signUpDisabled"));
  });
});

describeContract("sessions", (startContractServer) => {
  it("signs in with full-width credentials", async () => {
    const server = await startContractServer();
    const { body } = await server.sendRequest("POST /auth/account", { username: "mika", password: "0123456789" });

    const response = await server.sendRequest("POST /auth/session", {
      username: "Ｍｉｋａ　",
      password: "０１２３４５６７８９",
    });

    expect(response).toEqual({ status: 200, body: { token: expect.any(String), userId: body.userId } });
  });

  it("answers the same for a wrong password and an unknown username", async () => {
    const server = await startContractServer();
    const { username } = await server.createAccount();

    const wrongPasswordResponse = await server.sendRequest("POST /auth/session", { username, password: "wrong" });
    const unknownUserResponse = await server.sendRequest("POST /auth/session", generateCredentials());

    expect(wrongPasswordResponse).toEqual(buildError(401, "invalidCredentials"));
    expect(unknownUserResponse).toEqual(wrongPasswordResponse);
  });

  it("revokes only the token that signs out", async () => {
    const server = await startContractServer();
    const { username, password, sendRequest } = await server.createAccount();
    const { body: otherSession } = await server.sendRequest("POST /auth/session", { username, password });

    const response = await sendRequest("DELETE /auth/session");

    expect(response).toEqual({ status: 204, body: null });
    expect((await sendRequest("GET /sync/pull")).status).toBe(401);
    expect((await server.sendRequest("GET /sync/pull", undefined, otherSession.token)).status).toBe(200);
  });

  it.each(["DELETE /auth/session", "PUT /auth/password", "DELETE /auth/account", "POST /sync/push", "GET /sync/pull"])(
    "refuses %s without a valid token",
    async (route) => {
      const server = await startContractServer();

      expect(await server.sendRequest(route)).toEqual(buildError(401, "invalidToken"));
      expect(await server.sendRequest(route, undefined, "unknown")).toEqual(buildError(401, "invalidToken"));
    },
  );
});

describeContract("password change", (startContractServer) => {
  it("replaces the password", async () => {
    const server = await startContractServer();
    const { username, password, sendRequest } = await server.createAccount();

    const response = await sendRequest("PUT /auth/password", { currentPassword: password, newPassword });

    expect(response.status).toBe(204);
    expect((await server.sendRequest("POST /auth/session", { username, password })).status).toBe(401);
    expect((await server.sendRequest("POST /auth/session", { username, password: newPassword })).status).toBe(200);
  });

  it("revokes every other token", async () => {
    const server = await startContractServer();
    const { username, password, sendRequest } = await server.createAccount();
    const { body: otherSession } = await server.sendRequest("POST /auth/session", { username, password });

    await sendRequest("PUT /auth/password", { currentPassword: password, newPassword });

    expect((await sendRequest("GET /sync/pull")).status).toBe(200);
    expect((await server.sendRequest("GET /sync/pull", undefined, otherSession.token)).status).toBe(401);
  });

  it("answers 403, not 401, to a wrong current password", async () => {
    const account = await (await startContractServer()).createAccount();

    const response = await account.sendRequest("PUT /auth/password", { currentPassword: "wrong", newPassword });

    expect(response).toEqual(buildError(403, "wrongPassword"));
  });
});

describeContract("password reset", (startContractServer) => {
  it("sets the password with a recovery code typed in lowercase with spaces", async () => {
    const server = await startContractServer();
    const { username, recoveryCode } = await server.createAccount();
    const typedCode = recoveryCode.toLowerCase().replaceAll("-", " ");

    await server.sendRequest("POST /auth/password-reset", { username, recoveryCode: typedCode, newPassword });

    expect((await server.sendRequest("POST /auth/session", { username, password: newPassword })).status).toBe(200);
  });

  it("replaces all tokens with a new one", async () => {
    const server = await startContractServer();
    const { username, recoveryCode, sendRequest } = await server.createAccount();

    const { body } = await server.sendRequest("POST /auth/password-reset", { username, recoveryCode, newPassword });

    expect((await sendRequest("GET /sync/pull")).status).toBe(401);
    expect((await server.sendRequest("GET /sync/pull", undefined, body.token)).status).toBe(200);
  });

  it("replaces the recovery code", async () => {
    const server = await startContractServer();
    const account = await server.createAccount();
    const resetPassword = (recoveryCode: string) =>
      server.sendRequest("POST /auth/password-reset", { username: account.username, recoveryCode, newPassword });

    const { body } = await resetPassword(account.recoveryCode);

    expect(await resetPassword(account.recoveryCode)).toEqual(buildError(401, "invalidCredentials"));
    expect((await resetPassword(body.recoveryCode)).status).toBe(200);
  });

  it("refuses another account's recovery code", async () => {
    const server = await startContractServer();
    const { username } = await server.createAccount();
    const { recoveryCode } = await server.createAccount();

    const response = await server.sendRequest("POST /auth/password-reset", { username, recoveryCode, newPassword });

    expect(response).toEqual(buildError(401, "invalidCredentials"));
  });
});

describeContract("account deletion", (startContractServer) => {
  it("revokes the token", async () => {
    const { password, sendRequest } = await (await startContractServer()).createAccount();

    const response = await sendRequest("DELETE /auth/account", { password });

    expect(response.status).toBe(204);
    expect((await sendRequest("GET /sync/pull")).status).toBe(401);
  });

  it("frees the username for an empty account", async () => {
    const server = await startContractServer();
    const { username, password, sendRequest, pushChanges } = await server.createAccount();
    await pushChanges([buildTask()]);

    await sendRequest("DELETE /auth/account", { password });

    const { body } = await server.sendRequest("POST /auth/account", { username, password });
    expect((await server.sendRequest("GET /sync/pull", undefined, body.token)).body.records).toEqual([]);
  });

  it("keeps the account when the password is wrong", async () => {
    const { sendRequest } = await (await startContractServer()).createAccount();

    const response = await sendRequest("DELETE /auth/account", { password: "wrong" });

    expect(response).toEqual(buildError(403, "wrongPassword"));
    expect((await sendRequest("GET /sync/pull")).status).toBe(200);
  });
});
