export { PremiumBanner } from './PremiumBanner';
export { PremiumProvider, useOpenPremiumSheet } from './PremiumProvider';
export { useIsPremium } from './usePurchaseState';
