import NativeSystemIntegration from '../specs/NativeSystemIntegration';

export const systemIntegration = {
  publishSnapshot: snapshot =>
    NativeSystemIntegration.publishSnapshot(JSON.stringify(snapshot)),

  getPendingCommands: async () =>
    JSON.parse(await NativeSystemIntegration.getPendingCommands()),

  acknowledgeCommand: (commandId, { isApplied, message }) =>
    NativeSystemIntegration.acknowledgeCommand(commandId, isApplied, message),

  /** Only iOS emits this event. Android starts the Headless JS task instead. */
  subscribeToCommands: listener => {
    const subscription = NativeSystemIntegration.onCommandEnqueued(listener);
    return () => subscription.remove();
  },

  /**
   * Resolves to a link that arrived before JavaScript was listening, or null. It replaces
   * Linking.getInitialURL, which misses it on iOS: JavaScript starts before the scene.
   */
  getLaunchUrl: () => NativeSystemIntegration.getLaunchUrl(),
};
