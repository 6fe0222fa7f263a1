import { createRequiredContext } from './requiredContext';
import type { Services } from './services';

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');
