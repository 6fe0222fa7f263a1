export { InsightSketch, type InsightBenefit } from './InsightSketch';
export { PremiumBanner } from './PremiumBanner';
export { PremiumProvider, useOpenPremiumSheet } from './PremiumProvider';
export { useIsPremium } from './usePurchaseState';
