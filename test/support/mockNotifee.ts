import {
  showSystemDialog,
  showSystemScreen,
  type ScriptedAppState,
} from '../../dev/fakes/systemUi';

// The values of notifee's AuthorizationStatus.
const NOT_DETERMINED = -1;
const DENIED = 0;
const AUTHORIZED = 1;

interface Trigger {
  notification: { id: string };
  trigger: unknown;
}

/** A `jest.mock('@notifee/react-native')` factory result in which notifee's JavaScript is real. */
export function mockNotifee() {
  jest.requireActual('react-native').NativeModules.NotifeeApiModule = {
    ANDROID_API_LEVEL: 36,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual('@notifee/react-native');
}

/** Gives the native module the behaviour of a new installation, and returns the system's state. */
export function installNotifeeModule(appState: ScriptedAppState) {
  const { NativeModules, Platform } = jest.requireActual('react-native');
  const isAndroid = Platform.OS === 'android';
  const system = {
    // Android reports only whether notifications are enabled.
    authorizationStatus: isAndroid ? DENIED : NOT_DETERMINED,
    isRequestAccepted: true,
    isChannelBlocked: false,
    dialogCount: 0,
    triggersById: new Map<string, Trigger>(),
  };
  const getNotificationSettings = async () => ({ authorizationStatus: system.authorizationStatus });

  const nativeModule = {
    getNotificationSettings,
    async requestPermission() {
      // Android 13 starts the permission activity for each request, and iOS asks only once.
      if (isAndroid || system.authorizationStatus === NOT_DETERMINED) {
        system.dialogCount += 1;
        await showSystemDialog(appState);
        if (system.authorizationStatus !== AUTHORIZED) {
          system.authorizationStatus = system.isRequestAccepted ? AUTHORIZED : DENIED;
        }
      }
      return getNotificationSettings();
    },
    isChannelBlocked: async () => system.isChannelBlocked,
    createChannel: jest.fn(async () => undefined),
    createTriggerNotification: jest.fn(async (notification: { id: string }, trigger: unknown) => {
      system.triggersById.set(notification.id, { notification, trigger });
    }),
    cancelAllNotifications: jest.fn(async () => system.triggersById.clear()),
    openNotificationSettings: jest.fn(async () => showSystemScreen(appState)),
  };
  Object.assign(NativeModules.NotifeeApiModule, nativeModule);
  return Object.assign(system, { nativeModule });
}
