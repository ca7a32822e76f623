import type { Environment } from './types';

export const production: Environment = {
  appName: { ar: 'أنامل', en: 'Anamel' },
  applicationId: 'ae.anamel.app',
  scheme: 'anamel',
};
