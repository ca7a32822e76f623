import type { Environment } from './types';

export const staging: Environment = {
  appName: { ar: 'أنامل (تجريبي)', en: 'Anamel Staging' },
  applicationId: 'ae.anamel.app.staging',
  scheme: 'anamel-staging',
};
