import type { Environment } from './types';

export const development: Environment = {
  appName: { ar: 'أنامل (تطوير)', en: 'Anamel Dev' },
  applicationId: 'ae.anamel.app.dev',
  scheme: 'anamel-dev',
  defaultApiUrl: 'http://127.0.0.1:8000',
};
