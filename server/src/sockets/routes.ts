import { upgradeWebSocket, type HttpBindings } from "@hono/node-server";
import { Hono, type Context } from "hono";
import type { WebSocket } from "ws";
import { RequestError } from "../http/errors";
import { parseIdParameter } from "../http/validation";
import type { Services } from "../services";
import { createFeedChannel, createRoomChannel } from "./channels";
import { Connection } from "./connection";
import type { SocketRegistry } from "./registry";
import { serveConnection, type Channel } from "./serve-connection";

export function createSocketRoutes(services: Services, registry: SocketRegistry): Hono {
  function upgradeToChannel(createChannel: (context: Context) => Channel) {
    return upgradeWebSocket((context: Context<{ Bindings: HttpBindings }>) => {
      if (!registry.isAccepting)
        throw new RequestError("unavailable", "The server accepts no more sockets");
      const channel = createChannel(context);
      const { socket } = context.env.incoming;
      return {
        onOpen(_event, { raw }) {
          const connection = new Connection(raw as WebSocket, socket, services.limits);
          registry.addConnection(connection);
          serveConnection(services, connection, channel);
        },
      };
    });
  }

  const routes = new Hono();
  routes.get(
    "/sync",
    upgradeToChannel(() => createFeedChannel(registry)),
  );
  routes.get(
    "/doc/:id",
    upgradeToChannel((context) => createRoomChannel(services, registry, parseIdParameter(context))),
  );
  return routes;
}
