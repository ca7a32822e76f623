import * as Sentry from '@sentry/react-native';

/** Starts Sentry when `dsn` is set. Breadcrumbs are off because they can hold users' text. */
export function startCrashReporting(
  dsn: string | undefined,
  environment: string,
): void {
  if (dsn) {
    Sentry.init({ dsn, environment, sendDefaultPii: false, maxBreadcrumbs: 0 });
  }
}
