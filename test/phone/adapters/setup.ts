// jest-expo has no working mock for these native modules, which their packages load on import.
Object.assign(globalThis.expo.modules, {
  Burnt: {},
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: {},
  ExpoNotificationsHandlerModule: {},
});

globalThis.expo.modules.BackupExclusion = { excludeDirectory: jest.fn() };

// jest-expo simulates Expo Go, where expo-notifications logs a warning on import.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
