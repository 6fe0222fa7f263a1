import type { PurchaseOutcome } from '@/services/purchases';
import { useRef } from 'react';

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
  'Next purchase: owned': scriptStore('owned'),
  'Next purchase: pending': scriptStore('pending'),
  'Next purchase: cancelled': scriptStore('cancelled'),
  'Store: slow': scriptStore('owned', 5_000),
  'Store: unreachable': scriptStore('owned', 0, false),
  'Store: approve the purchase': ({ services }) => services.purchases.changeStoreState('owned'),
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
      <div>
        {Object.entries(CONTROLS).map(([label, control]) => (
          <button key={label} onClick={() => runControl(control)}>
            {label}
          </button>
        ))}
      </div>
    </div>
  );
}
