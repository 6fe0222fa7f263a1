import type { Phone, PhoneOptions } from '../support/phone';

/** A walk through part of the app that captures each state on the way. */
export interface Scene {
  name: string;
  options: Pick<PhoneOptions, 'journal' | 'isPremium' | 'now'>;
  /** Main scenes are also captured at the small and large phone sizes and in each theme. */
  isMain?: boolean;
  run(phone: Phone, capture: (stateName: string) => Promise<void>): Promise<void>;
}
