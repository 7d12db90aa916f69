const { withEntitlementsPlist, withGradleProperties } = require('expo/config-plugins');

const STORAGE_SIZE = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '50' };

/** Android's default of 6 MB counts whole database pages, and years of workouts would fill it. */
const withRoomyStorage = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = [...mod.modResults.filter(({ key }) => key !== STORAGE_SIZE.key), STORAGE_SIZE];
    return mod;
  });

/** expo-notifications claims remote push, which the app does not use and a free Apple account cannot sign. */
const withoutRemotePush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** Plugins make their changes from last to first, so this one is listed before expo-notifications. */
module.exports = (config) => withoutRemotePush(withRoomyStorage(config));
