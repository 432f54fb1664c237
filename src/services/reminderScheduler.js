import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';

const CHANNEL_ID = 'reminders';

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  // Android shows no banner for a silent notification.
  shouldPlaySound: true,
  shouldSetBadge: false,
};

/** Creates the Android channel, or renames it if the app's language has changed. */
async function upsertChannel() {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: t('common.reminders'),
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
}

/** On Android 13 and later, `granted` ignores whether notifications are enabled; `status` does not. */
function isGranted(permission) {
  return permission.status === Notifications.PermissionStatus.GRANTED;
}

/** Calls `listener(id)` once for each tap, including the tap that launched the app. */
function subscribeToTaps(listener) {
  let lastDeliveryKey = null;

  function handleResponse({ notification }) {
    Notifications.clearLastNotificationResponse();
    // The launching tap can arrive both as the last response and as an event.
    const deliveryKey = `${notification.request.identifier}@${notification.date}`;
    if (deliveryKey !== lastDeliveryKey) {
      lastDeliveryKey = deliveryKey;
      listener(notification.request.identifier);
    }
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    handleResponse(launchResponse);
  }
  return () => subscription.remove();
}

/** Returns the ReminderScheduler that delivers reminders as local notifications. */
export function createReminderScheduler() {
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  return {
    /** Replaces any reminder with the same `id`. `fireDate` must be a Date in the future. */
    async schedule(id, fireDate, title, body) {
      await upsertChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: fireDate,
          channelId: CHANNEL_ID,
        },
      });
    },

    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

    cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),

    async requestPermission() {
      // Android 13 and later show the prompt only after a channel exists.
      await upsertChannel();
      return isGranted(await Notifications.requestPermissionsAsync());
    },

    /** Never shows a prompt. */
    hasPermission: async () => isGranted(await Notifications.getPermissionsAsync()),

    dismissDelivered: () => Notifications.dismissAllNotificationsAsync(),

    subscribeToTaps,
  };
}
