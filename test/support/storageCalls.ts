import { createOnboardedDevice, enterPasscode, launchApp, type AppOptions } from './app';
import type { Device } from './device';

/** Runs before each storage call. It fails the call by throwing, and delays it by returning a promise. */
type Interceptor = (description: string) => void | Promise<void>;

/** Routes every call to secure storage, draft storage and the database through an interceptor. */
export function interceptStorageCalls(device: Device) {
  let interceptor: Interceptor = () => undefined;

  function wrapMethods<Target extends object>(target: Target, label: string): Target {
    for (const [name, method] of Object.entries(target)) {
      if (typeof method !== 'function') continue;
      Reflect.set(target, name, async (...parameters: unknown[]) => {
        await interceptor(`${label}.${name} ${parameters[0] ?? ''}`);
        const result = await method(...parameters);
        return name === 'open' ? wrapMethods(result, 'connection') : result;
      });
    }
    return target;
  }

  wrapMethods(device.secureStorage, 'secureStorage');
  wrapMethods(device.draftStorage, 'draftStorage');
  wrapMethods(device.databaseFile, 'databaseFile');

  return {
    setInterceptor(nextInterceptor: Interceptor) {
      interceptor = nextInterceptor;
    },
    failCalls(pattern: RegExp, message = 'Injected failure.') {
      interceptor = (description) => {
        if (pattern.test(description)) throw new Error(message);
      };
    },
    clearInterceptor() {
      interceptor = () => undefined;
    },
  };
}

/** Like `openApp`, with the storage calls intercepted from the launch on. */
export async function openInterceptedApp(options?: AppOptions) {
  const device = await createOnboardedDevice(options);
  const storageCalls = interceptStorageCalls(device);
  await launchApp(device);
  await enterPasscode();
  return { device, storageCalls };
}
