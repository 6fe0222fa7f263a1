import type { PurchaseOutcome } from '@/services/purchases';
import type { NotificationPermission } from '@/services/reminders';
import { useRef } from 'react';

import { showSystemDialog } from '../fakes/systemUi';
import { TEST_PASSCODE } from '../installJournal';

type Control = (phoneWindow: Window) => void;

function restartWith(search: string): Control {
  return (phoneWindow) => {
    localStorage.clear();
    phoneWindow.location.search = search;
  };
}

function scriptStore(
  nextOutcome: PurchaseOutcome,
  delayMilliseconds = 0,
  isReachable = true,
): Control {
  return ({ services }) => {
    Object.assign(services.purchases, { nextOutcome, delayMilliseconds, isReachable });
  };
}

function scriptSensor(recognizesUser: boolean, waitsForTouch = false): Control {
  return ({ services }) => {
    Object.assign(services.biometrics, { recognizesUser, waitsForTouch });
  };
}

function scriptPermission(permission: NotificationPermission, requestResult = permission): Control {
  return ({ services }) => {
    Object.assign(services.reminders, { permission, requestResult });
  };
}

function scriptScheduler(schedulerError: Error | null): Control {
  return ({ services }) => {
    services.reminders.schedulerError = schedulerError;
  };
}

function scriptBackupDirectory(isRevoked: boolean, writeError: Error | null = null): Control {
  return ({ services }) => {
    Object.assign(services.backupDirectories, { isRevoked, writeError });
  };
}

const showTriggers: Control = ({ services }) => {
  const triggers = [...services.reminders.triggersById.values()];
  alert(triggers.map(({ id, time }) => `${id} at ${time}`).join('\n') || 'No triggers');
};

const copyTrigger: Control = ({ services: { reminders } }) => {
  const [trigger] = reminders.triggersById.values();
  if (trigger) reminders.triggersById.set('copy', { ...trigger, id: 'copy' });
};

const CONTROLS: Record<string, Control> = {
  'Erase and start onboarding': restartWith(''),
  [`Arabic demo journal (${TEST_PASSCODE})`]: restartWith('demo'),
  [`English demo journal (${TEST_PASSCODE})`]: restartWith('demo&language=en'),
  'Leave the app': ({ services }) => services.appState.setStatus('background'),
  'Open the app switcher': ({ services }) => services.appState.setStatus('inactive'),
  'Return to the app': ({ services }) => services.appState.setStatus('active'),
  'Sensor: recognizes at once': scriptSensor(true),
  'Sensor: does not recognize': scriptSensor(false),
  'Sensor: waits for a touch': scriptSensor(true, true),
  'Sensor: touch': ({ services }) => services.biometrics.touchSensor(),
  'Sensor: cancel the prompt': ({ services }) => services.biometrics.cancelPrompt(),
  'Sensor: enroll another finger': ({ services }) => services.biometrics.enrollBiometric(),
  'Show a system dialog for 2 s': ({ services }) => void showSystemDialog(services.appState, 2_000),
  'Notifications: ask, then allow': scriptPermission('undetermined', 'granted'),
  'Notifications: ask, then deny': scriptPermission('undetermined', 'denied'),
  'Notifications: allow in settings': scriptPermission('granted'),
  'Scheduler: fails': scriptScheduler(new Error('The fake scheduler failed.')),
  'Scheduler: works': scriptScheduler(null),
  'Scheduler: add a second trigger': copyTrigger,
  'Scheduler: list the triggers': showTriggers,
  'Backup folder: works': scriptBackupDirectory(false),
  'Backup folder: revoked': scriptBackupDirectory(true),
  'Backup folder: full': scriptBackupDirectory(false, new Error('ENOSPC')),
  'Next purchase: owned': scriptStore('owned'),
  'Next purchase: pending': scriptStore('pending'),
  'Next purchase: cancelled': scriptStore('cancelled'),
  'Store: slow': scriptStore('owned', 5_000),
  'Store: unreachable': scriptStore('owned', 0, false),
  'Store: approve the purchase': ({ services }) => services.purchases.changeStoreState('owned'),
  'Store: drop the pending order': ({ services }) => {
    services.purchases.storeState = 'none';
  },
  'Store: refund': ({ services }) => services.purchases.changeStoreState('none'),
};

/** Shows the app at phone size in a wide browser window, beside controls for the fakes. */
export function PhoneFrame() {
  const frameRef = useRef<HTMLIFrameElement>(null);

  function runControl(control: Control) {
    if (frameRef.current?.contentWindow) control(frameRef.current.contentWindow);
  }

  return (
    <div className="phone-frame">
      <iframe ref={frameRef} title="Maknun" src={location.href} />
      <div className="phone-controls">
        {Object.entries(CONTROLS).map(([label, control]) => (
          <button key={label} onClick={() => runControl(control)}>
            {label}
          </button>
        ))}
      </div>
    </div>
  );
}
