/**
 * An in-memory native module. It outlives a runtime, as the stored snapshot and
 * command queue outlive a process. Assign hooks.beforePublish or
 * hooks.beforeAcknowledge a function to delay or fail that call.
 */
export const createFakeSystemIntegration = () => {
  const pendingCommands = new Map();
  const listeners = new Set();
  const hooks = { beforePublish: null, beforeAcknowledge: null };
  const acknowledgements = [];
  let snapshotJson = 'null';

  return {
    publishSnapshot: async snapshot => {
      await hooks.beforePublish?.();
      snapshotJson = JSON.stringify(snapshot);
    },
    getPendingCommands: async () => [...pendingCommands.values()],
    acknowledgeCommand: async (commandId, { isApplied, message }) => {
      await hooks.beforeAcknowledge?.();
      pendingCommands.delete(commandId);
      acknowledgements.push({ commandId, isApplied, message });
    },
    subscribeToCommands: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    hooks,
    acknowledgements,
    getSnapshot: () => JSON.parse(snapshotJson),
    /** Stores commands without waking JavaScript. */
    storeCommands: (...commands) =>
      commands.forEach(command => pendingCommands.set(command.id, command)),
    emitCommandEnqueued: () =>
      Promise.all([...listeners].map(listener => listener())),
  };
};
