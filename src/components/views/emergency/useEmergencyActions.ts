import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getDeviceAdapters } from '@/src/device/adapters';
import { useMedicalDetails } from '@/src/store/medicalCardStore';
import { usePreferencesStore } from '@/src/store/preferencesStore';

import { type LocationResult, formatPosition, locateUser } from './location';

/** A call or an SMS that the phone could not open. Only an SMS has `text`. */
export interface FailedContact {
  number: string | null;
  text?: string;
}

export interface ComposedSms {
  number: string | null;
  text: string;
  location?: LocationResult;
}

interface EmergencyActions {
  /** The recipient of the SMS that waits for a position. */
  locatingFor: { number: string | null } | undefined;
  composedSms: ComposedSms | undefined;
  failedContact: FailedContact | undefined;
  setFailedContact: (contact: FailedContact | undefined) => void;
  composeSms: (number: string | null) => Promise<void>;
  shareLocation: (number: string | null) => Promise<void>;
  callNumber: (number: string) => Promise<void>;
}

export function useDefaultSmsTemplate(): string {
  const { t } = useTranslation();
  const gender = usePreferencesStore((state) => state.grammaticalGender);
  return t(`emergency.template.${gender}`);
}

export function useEmergencyActions(): EmergencyActions {
  const details = useMedicalDetails();
  const defaultTemplate = useDefaultSmsTemplate();
  const template = details?.smsTemplate || defaultTemplate;
  const [locatingFor, setLocatingFor] = useState<{ number: string | null }>();
  const [composedSms, setComposedSms] = useState<ComposedSms>();
  const [failedContact, setFailedContact] = useState<FailedContact>();
  const pendingRequest = useRef<object>(undefined);

  /** A call or another SMS replaces the wait, so that no composer opens over it. */
  function cancelLocating(): void {
    pendingRequest.current = undefined;
    setLocatingFor(undefined);
  }

  async function composeSms(
    number: string | null,
    location?: LocationResult,
  ): Promise<void> {
    cancelLocating();
    const position = typeof location === 'object' && formatPosition(location);
    const text = [template, position, details?.fullName]
      .filter(Boolean)
      .join('\n');
    const isOpened = await getDeviceAdapters().emergency.composeSms(
      number,
      text,
    );
    setComposedSms(isOpened ? { number, text, location } : undefined);
    setFailedContact(isOpened ? undefined : { number, text });
  }

  async function shareLocation(number: string | null): Promise<void> {
    const request = { number };
    pendingRequest.current = request;
    setLocatingFor(request);
    const location = await locateUser();
    if (pendingRequest.current === request) {
      await composeSms(number, location);
    }
  }

  async function callNumber(number: string): Promise<void> {
    cancelLocating();
    if (!(await getDeviceAdapters().emergency.dialNumber(number))) {
      setFailedContact({ number });
    }
  }

  return {
    locatingFor,
    composedSms,
    failedContact,
    setFailedContact,
    composeSms,
    shareLocation,
    callNumber,
  };
}
