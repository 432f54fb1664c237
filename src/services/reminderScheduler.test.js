import * as Notifications from 'expo-notifications';
import { init } from 'i18next';
import { Platform } from 'react-native';

import { createReminderScheduler } from './reminderScheduler';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const FIRE_DATE = new Date(2027, 0, 11, 9);

let scheduler;

beforeAll(() =>
  init({ lng: 'nb', resources: { nb: { translation: { common: { reminders: 'Påminnelser' } } } } }),
);

beforeEach(() => {
  jest.resetAllMocks();
  Notifications.requestPermissionsAsync.mockResolvedValue({ status: 'granted' });
  scheduler = createReminderScheduler();
});

afterEach(() => jest.restoreAllMocks());

it('schedules a notification with a date trigger under the reminder id', async () => {
  await scheduler.schedule('visit-1', FIRE_DATE, 'Title', 'Body');

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'visit-1',
    content: { title: 'Title', body: 'Body', sound: true },
    trigger: { type: 'date', date: FIRE_DATE, channelId: 'reminders' },
  });
});

it('cancels one reminder by id', async () => {
  await scheduler.cancel('visit-1');

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('visit-1');
});

it('cancels all reminders', async () => {
  await scheduler.cancelAll();

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
});

it('dismisses delivered reminders', async () => {
  await scheduler.dismissDelivered();

  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

it('shows a reminder that fires while the app is open', async () => {
  const [handler] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handler.handleNotification()).toEqual({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  });
});

describe('permission', () => {
  it.each([
    [{ status: 'granted', granted: true }, true],
    [{ status: 'denied', granted: false }, false],
    [{ status: 'denied', granted: true }, false],
  ])('reads the response %j as %s', async (response, expected) => {
    Notifications.requestPermissionsAsync.mockResolvedValue(response);

    expect(await scheduler.requestPermission()).toBe(expected);
  });

  it('is checked without a prompt', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ status: 'undetermined' });

    expect(await scheduler.hasPermission()).toBe(false);
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('channel', () => {
  it("is named in the app's language on Android", async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await scheduler.schedule('visit-1', FIRE_DATE, 'Title', 'Body');

    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith('reminders', {
      name: 'Påminnelser',
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  });

  it('is created before the permission prompt on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await scheduler.requestPermission();

    const [channelOrder] = Notifications.setNotificationChannelAsync.mock.invocationCallOrder;
    const [promptOrder] = Notifications.requestPermissionsAsync.mock.invocationCallOrder;
    expect(channelOrder).toBeLessThan(promptOrder);
  });

  it('is not created on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    await scheduler.requestPermission();

    expect(Notifications.setNotificationChannelAsync).not.toHaveBeenCalled();
  });
});

describe('subscribeToTaps', () => {
  const listener = jest.fn();
  const subscription = { remove: jest.fn() };

  function buildResponse(identifier, date = 1000) {
    return { notification: { date, request: { identifier } } };
  }

  function emitResponse(response) {
    const [handleResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
    handleResponse(response);
  }

  beforeEach(() => {
    Notifications.addNotificationResponseReceivedListener.mockReturnValue(subscription);
    Notifications.getLastNotificationResponse.mockReturnValue(null);
  });

  it('reports a tap on each delivery of the same reminder', () => {
    scheduler.subscribeToTaps(listener);

    emitResponse(buildResponse('visit-1', 1000));
    emitResponse(buildResponse('visit-1', 2000));

    expect(listener.mock.calls).toEqual([['visit-1'], ['visit-1']]);
  });

  it('removes the native subscription on unsubscribe', () => {
    const unsubscribe = scheduler.subscribeToTaps(listener);

    unsubscribe();

    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });

  describe('after a tap has launched the app', () => {
    beforeEach(() => {
      Notifications.getLastNotificationResponse.mockReturnValue(buildResponse('visit-1'));
      scheduler.subscribeToTaps(listener);
    });

    it('reports the tap', () => {
      expect(listener.mock.calls).toEqual([['visit-1']]);
    });

    it('ignores an event for the same tap', () => {
      emitResponse(buildResponse('visit-1'));

      expect(listener).toHaveBeenCalledTimes(1);
    });

    it('clears the tap so that a later subscriber does not receive it', () => {
      expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
    });
  });
});
