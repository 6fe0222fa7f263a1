export { Onboarding } from './Onboarding';
export { listStarterTags } from './starterTags';
