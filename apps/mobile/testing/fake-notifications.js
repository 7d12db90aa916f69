/** Stands in for expo-notifications, with permission granted. */
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const subscribe = () => jest.fn(() => ({ remove: jest.fn() }));

export const AndroidImportance = { DEFAULT: 5, HIGH: 6, MAX: 7 };
export const SchedulableTriggerInputTypes = { DATE: 'date', TIME_INTERVAL: 'timeInterval' };
export const getPermissionsAsync = jest.fn(async () => GRANTED);
export const requestPermissionsAsync = jest.fn(async () => GRANTED);
export const setNotificationHandler = jest.fn();
export const setNotificationChannelAsync = jest.fn(async () => null);
export const scheduleNotificationAsync = jest.fn(async ({ identifier }) => identifier ?? 'notification');
export const cancelScheduledNotificationAsync = jest.fn(async () => undefined);
export const addNotificationResponseReceivedListener = subscribe();
export const getLastNotificationResponse = jest.fn(() => null);
export const clearLastNotificationResponse = jest.fn();
