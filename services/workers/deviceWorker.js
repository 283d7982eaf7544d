import { deviceChanged } from '../../store/deviceSlice';

/** Mirrors the device's state into the store. The locale can only change while the app is hidden. */
export const startDeviceWorker = ({ platform, store }) => {
  const readDeviceState = () =>
    store.dispatch(
      deviceChanged({
        isForeground: platform.lifecycle.isForeground(),
        ...platform.locale.getLocale(),
      }),
    );

  readDeviceState();
  const subscriptions = [
    platform.lifecycle.subscribe(readDeviceState),
    platform.connectivity.subscribe(isConnected =>
      store.dispatch(deviceChanged({ isConnected })),
    ),
  ];
  return {
    flush: async () => true,
    stop: () => subscriptions.forEach(unsubscribe => unsubscribe()),
  };
};
