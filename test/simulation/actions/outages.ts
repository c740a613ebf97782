export const OUTAGE_ACTIONS = [
  {
    name: "switch network",
    weight: 10,
    run: ({ random }, device) => device.setOnline(random.getBoolean(0.6)),
  },
  {
    name: "restart device",
    weight: 3,
    run(_environment, device) {
      device.editor = null;
      return device.restart();
    },
  },
  {
    name: "restart server",
    weight: 1,
    async run(_environment, { server }) {
      await server.stop();
      await server.start();
    },
  },
];
