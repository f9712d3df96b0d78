import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationRequest, NotificationTrigger } from '../../Scheduler';
import { createExpoScheduler } from '../createExpoScheduler';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  DEFAULT_ACTION_IDENTIFIER: 'expo.modules.notifications.actions.DEFAULT',
  SchedulableTriggerInputTypes: { DATE: 'date', DAILY: 'daily', WEEKLY: 'weekly' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getExactAlarmPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const LABELS = { medicineChannel: 'Medicines', generalChannel: 'Other', takenAction: 'Taken' };
const DELIVERED_AT = new Date(2027, 1, 3, 8, 0);
const REQUEST: NotificationRequest = {
  identifier: 'dose-1',
  title: 'Time for Cetirizine 10mg',
  body: '',
  channel: 'medicine',
  hasTakenAction: true,
  payload: '{"treatmentId":"1"}',
  trigger: { type: 'daily', hour: 8, minute: 0 },
};

async function scheduleRequest(
  overrides: Partial<NotificationRequest>,
): Promise<Notifications.NotificationRequestInput> {
  await createExpoScheduler().scheduleNotification({ ...REQUEST, ...overrides });
  return notifications.scheduleNotificationAsync.mock.calls[0]![0];
}

function buildResponse(
  actionIdentifier: string,
  deliveredAt = DELIVERED_AT,
): Notifications.NotificationResponse {
  const content: Partial<Notifications.NotificationContent> = { data: { payload: 'payload' } };
  const request = { identifier: 'dose-1', content } as Notifications.NotificationRequest;
  return { actionIdentifier, notification: { date: deliveredAt.getTime(), request } };
}

function emitResponse(response: Notifications.NotificationResponse): void {
  notifications.addNotificationResponseReceivedListener.mock.lastCall![0](response);
}

beforeEach(() => {
  jest.resetAllMocks();
  notifications.dismissNotificationAsync.mockResolvedValue();
});

describe('configuration', () => {
  it('stays within the pending limit of the platform', () => {
    expect(createExpoScheduler().maxPendingCount).toBe(Platform.select({ ios: 64, android: 400 }));
  });

  it('shows a reminder while the app is open', async () => {
    createExpoScheduler();
    const handler = notifications.setNotificationHandler.mock.calls[0]![0]!;

    const behavior = await handler.handleNotification(buildResponse('open').notification);

    expect(behavior).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
  });

  it('creates the channels on Android only', async () => {
    await createExpoScheduler().configureNotifications(LABELS);

    const channels = notifications.setNotificationChannelAsync.mock.calls.map(([id, { name }]) => [id, name]);
    expect(channels).toEqual(
      Platform.select({
        ios: [],
        android: [
          ['medicine', 'Medicines'],
          ['general', 'Other'],
        ],
      }),
    );
  });

  it('makes the Taken action open the app', async () => {
    await createExpoScheduler().configureNotifications(LABELS);

    expect(notifications.setNotificationCategoryAsync).toHaveBeenCalledWith('dose', [
      { identifier: 'taken', buttonTitle: 'Taken', options: { opensAppToForeground: true } },
    ]);
  });
});

describe('permissions', () => {
  it.each([
    [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
    [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ])('maps %j to %s', async (response, expectedPermission) => {
    (Notifications.getPermissionsAsync as jest.Mock).mockResolvedValue(response);

    expect(await createExpoScheduler().getPermission()).toBe(expectedPermission);
  });

  it('reports a refused prompt as denied', async () => {
    (Notifications.requestPermissionsAsync as jest.Mock).mockResolvedValue({
      granted: false,
      canAskAgain: true,
    });

    expect(await createExpoScheduler().requestPermission()).toBe('denied');
  });

  it('reports a missing exact alarm permission', async () => {
    (Notifications.getExactAlarmPermissionsAsync as jest.Mock).mockResolvedValue({ granted: false });

    expect(await createExpoScheduler().canScheduleExactAlarms()).toBe(false);
  });
});

describe('scheduleNotification', () => {
  it.each<[NotificationTrigger, object]>([
    [
      { type: 'date', date: DELIVERED_AT },
      { type: 'date', date: DELIVERED_AT },
    ],
    [
      { type: 'daily', hour: 8, minute: 5 },
      { type: 'daily', hour: 8, minute: 5 },
    ],
    [
      { type: 'weekly', weekday: 0, hour: 8, minute: 5 },
      { type: 'weekly', weekday: 1, hour: 8, minute: 5 },
    ],
  ])('maps the trigger %j', async (trigger, expectedTrigger) => {
    expect((await scheduleRequest({ trigger })).trigger).toMatchObject(expectedTrigger);
  });

  it.each([
    ['medicine', 'alarmClock'],
    ['general', 'bestEffort'],
  ] as const)('delivers the %s channel as %s', async (channel, delivery) => {
    expect((await scheduleRequest({ channel })).trigger).toMatchObject({ channelId: channel, delivery });
  });

  it.each([
    [true, 'dose'],
    [false, undefined],
  ])('maps hasTakenAction %s to the category %s', async (hasTakenAction, expectedCategory) => {
    expect((await scheduleRequest({ hasTakenAction })).content.categoryIdentifier).toBe(expectedCategory);
  });

  it('returns the payload with the scheduled request', async () => {
    (Notifications.getAllScheduledNotificationsAsync as jest.Mock).mockResolvedValue([
      await scheduleRequest({}),
    ]);

    expect(await createExpoScheduler().listScheduledNotifications()).toEqual([
      { identifier: 'dose-1', payload: REQUEST.payload },
    ]);
  });
});

describe('subscribeToResponses', () => {
  const listener = jest.fn();

  it('reports the response that launched the app', () => {
    notifications.getLastNotificationResponse.mockReturnValue(buildResponse('taken'));

    createExpoScheduler().subscribeToResponses(listener);

    expect(listener.mock.calls).toEqual([
      [{ identifier: 'dose-1', payload: 'payload', action: 'taken', deliveredAt: DELIVERED_AT }],
    ]);
  });

  it('reports once a launch response that also arrives as an event', () => {
    notifications.getLastNotificationResponse.mockReturnValue(buildResponse('taken'));
    createExpoScheduler().subscribeToResponses(listener);

    emitResponse(buildResponse('taken'));

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports each delivery of a repeating notification', () => {
    createExpoScheduler().subscribeToResponses(listener);

    emitResponse(buildResponse('taken'));
    emitResponse(buildResponse('taken', new Date(2027, 1, 4, 8, 0)));

    expect(listener).toHaveBeenCalledTimes(2);
  });

  it('reports a tap as open', () => {
    createExpoScheduler().subscribeToResponses(listener);

    emitResponse(buildResponse(Notifications.DEFAULT_ACTION_IDENTIFIER));

    expect(listener).toHaveBeenCalledWith(expect.objectContaining({ action: 'open' }));
  });

  it('dismisses a notification after Taken', () => {
    createExpoScheduler().subscribeToResponses(listener);

    emitResponse(buildResponse('taken'));

    expect(notifications.dismissNotificationAsync).toHaveBeenCalledWith('dose-1');
  });
});
