/** Records the calls it receives, and keeps what a phone would: the pending and the delivered. */
export function createRecordingReminders(clock) {
  const listeners = new Set();
  const stub = {
    calls: [],
    pending: new Map(),
    tray: new Map(),
    /** Everything that was ever shown, in order. */
    arrived: [],
    blocked: [],
    /** Sees each call first, and may throw to make it fail. */
    before: (_name, _argument) => {},

    deliverDue() {
      const due = [...stub.pending.values()].filter(({ at }) => at.epochMs <= clock.epochMs());
      for (const notification of due.sort((a, b) => a.at.epochMs - b.at.epochMs)) {
        stub.pending.delete(notification.id);
        if (notification.disarmed || stub.blocked.includes('permission')) continue;
        // Real deliveries lag by varying milliseconds, so a redelivery never has the same time.
        const delayMs = stub.arrived.filter(({ id }) => id === notification.id).length;
        const shown = { ...notification, shownAtMs: notification.at.epochMs + delayMs };
        stub.tray.set(shown.id, shown);
        stub.arrived.push(shown);
      }
    },
    /** Android cancels the alarms, yet goes on listing them. */
    forceStop() {
      for (const [id, each] of stub.pending) stub.pending.set(id, { ...each, disarmed: true });
    },
    answer({ id, data, shownAtMs }, action) {
      for (const listener of listeners) listener({ id, data, shownAtMs, action });
    },
    onResponse(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  const methods = {
    registerChannels() {},
    requestPermission() {},
    openSettings() {},
    listBlocks: () => stub.blocked,
    schedule: (notification) => void stub.pending.set(notification.id, notification),
    listPending: () => [...stub.pending.values()],
    cancel: (id) => void stub.pending.delete(id),
    listDelivered: () => [...stub.tray.values()],
    dismiss: (id) => void stub.tray.delete(id),
  };
  for (const [name, method] of Object.entries(methods)) {
    stub[name] = async (argument) => {
      stub.before(name, argument);
      stub.calls.push([name, argument]);
      return method(argument);
    };
  }
  return stub;
}
