import { useEffect } from 'react';

import { fetchEmergencySettings } from '@/src/api/emergency';
import { useEmergencySettingsStore } from '@/src/store/emergencySettingsStore';

import { useQuery } from './useQuery';

/** Returns the phone's stored number at once, and refreshes it in the background. */
export function usePoliceSmsNumber(): string | null {
  const { data } = useQuery('emergency/settings', fetchEmergencySettings, {
    isCachedOffline: false,
  });

  useEffect(() => {
    if (data) {
      useEmergencySettingsStore.setState(data);
    }
  }, [data]);

  return useEmergencySettingsStore((state) => state.policeSmsNumber);
}
