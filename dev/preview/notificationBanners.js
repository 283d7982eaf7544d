const DELIVERY_INTERVAL_MS = 500;
const BANNER_DURATION_MS = 10000;

const createButton = (text, onclick) =>
  Object.assign(document.createElement('button'), {
    textContent: text,
    onclick,
  });

/** Shows the fake notifier's due reminders as banners, as a phone would. */
export const showNotificationBanners = fakeNotifier => {
  const container = document.getElementById('notifications');
  let hideTimer;

  const createBanner = notification => {
    const pressAction = action => () =>
      fakeNotifier.pressNotification(notification, action);
    const banner = document.createElement('article');
    banner.append(
      createButton(
        `${notification.title}\n${notification.body}`,
        pressAction('open'),
      ),
      ...notification.actions.map(({ id, title }) =>
        createButton(title, pressAction(id)),
      ),
      createButton('Dismiss', () =>
        fakeNotifier.dismissNotification(notification),
      ),
    );
    return banner;
  };

  fakeNotifier.subscribe(() => {
    const notifications = fakeNotifier.getDisplayedNotifications();
    container.replaceChildren(...notifications.slice(-1).map(createBanner));
    clearTimeout(hideTimer);
    hideTimer = setTimeout(
      () => notifications.forEach(fakeNotifier.dismissNotification),
      BANNER_DURATION_MS,
    );
  });
  setInterval(fakeNotifier.deliverDueReminders, DELIVERY_INTERVAL_MS);
};
