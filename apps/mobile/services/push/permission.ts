import * as Notifications from 'expo-notifications';

/** Asks the user only if she has never been asked. */
export async function mayNotify(channelId: string, name: string): Promise<boolean> {
  // Android asks for the permission only once there is a channel.
  await Notifications.setNotificationChannelAsync(channelId, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
  });
  const { granted, status } = await Notifications.getPermissionsAsync();
  return granted || (status === 'undetermined' && (await Notifications.requestPermissionsAsync()).granted);
}
