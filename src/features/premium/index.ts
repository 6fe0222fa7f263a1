import type { ReactNode } from 'react';

export { useIsPremium } from './useIsPremium';
export const PremiumProvider = ({ children }: { children: ReactNode }) => children;
export const useOpenPremiumSheet = (): (() => void) => () => undefined;
export const PremiumBanner = () => null;
