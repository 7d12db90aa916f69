/** The in-memory `PushService`: it records notifications, and whether the app could show each. */
export function createFakePush() {
  const handlers = new Set();
  const recorded = [];
  return {
    recorded,
    register: async () => undefined,
    onNotification: (handler) => (handlers.add(handler), () => void handlers.delete(handler)),
    async deliver(notification) {
      const shown = await Promise.all([...handlers].map((handler) => handler(notification)));
      recorded.push({ ...notification, shown: shown.includes(true) });
    },
  };
}
