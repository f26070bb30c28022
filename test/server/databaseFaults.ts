import { once } from "node:events";
import net, { type AddressInfo, type Socket } from "node:net";
import { pipeline } from "node:stream";

import { Client } from "pg";
import { onTestFinished, vi } from "vitest";

const BLOCKED_QUERY_TIMEOUT_MS = 15_000;

interface DatabaseProxy {
  url: string;
  /** Closes the open connections and refuses new ones. */
  disconnect: () => void;
  reconnect: () => void;
}

interface HeldLock {
  waitForBlockedQueries: (queryCount: number) => Promise<unknown>;
  release: () => Promise<unknown>;
}

/** Starts a TCP proxy to the database at `databaseUrl`, and closes it after the current test. */
export async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
  const { hostname, port } = new URL(databaseUrl);
  const sockets: Socket[] = [];
  let isConnected = true;
  const proxy = net.createServer((socket) => {
    if (!isConnected) {
      socket.destroy();
      return;
    }
    sockets.push(socket);
    pipeline(socket, net.connect(Number(port || 5432), hostname), socket, () => {});
  });
  await once(proxy.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => void proxy.close());

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  return {
    url: proxyUrl.href,
    disconnect: () => {
      isConnected = false;
      sockets.forEach((socket) => socket.destroy());
    },
    reconnect: () => {
      isConnected = true;
    },
  };
}

export async function connectToDatabase(databaseUrl: string): Promise<Client> {
  const client = new Client(databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  return client;
}

/** Holds an uncommitted row, so that a push of `recordId` waits in the middle of its transaction. */
export async function blockRecordWrite(databaseUrl: string, userId: string, recordId: string): Promise<HeldLock> {
  const [lockClient, monitorClient] = await Promise.all([
    connectToDatabase(databaseUrl),
    connectToDatabase(databaseUrl),
  ]);
  await lockClient.query("BEGIN");
  await lockClient.query("INSERT INTO records VALUES ($1, $2, 0, false, '')", [userId, recordId]);

  async function countBlockedQueries(): Promise<number | null> {
    const sql = "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
    return (await monitorClient.query(sql)).rowCount;
  }

  return {
    waitForBlockedQueries: (queryCount) =>
      vi.waitUntil(async () => (await countBlockedQueries()) === queryCount, BLOCKED_QUERY_TIMEOUT_MS),
    release: () => lockClient.query("ROLLBACK"),
  };
}
