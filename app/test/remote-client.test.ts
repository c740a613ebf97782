import { ClientError, TOPICS } from "@sheaf/client/api";
import { createClientProxy } from "../src/platform/browser/client-proxy";
import { serializeError } from "../src/platform/browser/protocol";
import { RemoteClient } from "../src/platform/browser/remote-client";

function connectProxy() {
  const sentCalls = [];
  const remote = new RemoteClient((workerId, callId, call) =>
    sentCalls.push({ workerId, callId, ...call }),
  );
  const client = createClientProxy(
    { subscribe: remote.subscribe, close: jest.fn() },
    remote.invokeCall,
  );
  remote.receiveMessage({ type: "connected", workerId: "first" });
  return { client, remote, sentCalls };
}

test("a ClientError keeps its class and code", async () => {
  const { client, remote, sentCalls } = connectProxy();
  const result = client.documents.purge("id");

  const error = serializeError(new ClientError("offline", "You’re offline"));
  remote.receiveMessage({ type: "error", callId: sentCalls[0].callId, error });

  await expect(result).rejects.toBeInstanceOf(ClientError);
  await expect(result).rejects.toMatchObject({ code: "offline", message: "You’re offline" });
});

test("a new worker receives the unanswered calls, in order", () => {
  const { client, remote, sentCalls } = connectProxy();
  for (const id of ["a", "b", "c"]) client.documents.trash(id);
  remote.receiveMessage({ type: "result", callId: sentCalls[1].callId, value: undefined });

  remote.receiveMessage({ type: "connected", workerId: "second" });

  const resentCalls = sentCalls.filter(({ workerId }) => workerId === "second");
  expect(resentCalls.map(({ args }) => args)).toEqual([["a"], ["c"]]);
});

test("a new worker invalidates every topic", () => {
  const { client, remote } = connectProxy();
  const listener = jest.fn();
  client.subscribe(listener);

  remote.receiveMessage({ type: "connected", workerId: "second" });

  expect(listener).toHaveBeenCalledWith({ type: "changed", topics: TOPICS });
});
