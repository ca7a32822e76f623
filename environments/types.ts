export type Variant = 'development' | 'staging' | 'production';

export interface Environment {
  appName: { ar: string; en: string };
  applicationId: string;
  scheme: string;
  /** Without it, API_URL is required and must use HTTPS. */
  defaultApiUrl?: string;
}

/** The `extra` field of the app config, which the phone reads at start-up. */
export interface RuntimeSettings {
  variant: Variant;
  apiUrl: string;
  sentryDsn?: string;
  appleMerchantId: string;
}
