/** Converts between the card and its editor's text, and validates the latter. */
import { type ObjectSchema, object, string } from 'yup';

import type { MedicalDetails } from '@/src/api/emergency';
import { parsePhone } from '@/src/helpers/phone';
import { i18n } from '@/src/locale/i18n';
import type { MedicalCardDraft } from '@/src/store/medicalCardStore';

export const BLOOD_TYPES = [
  'O+',
  'A+',
  'B+',
  'AB+',
  'O-',
  'A-',
  'B-',
  'AB-',
] as const;
export const MAX_NAME_LENGTH = 80;
export const MAX_TEMPLATE_LENGTH = 160;
export const MAX_ENTRY_COUNT = 20;
export const MAX_ENTRY_LENGTH = 120;

export function splitEntries(text: string): string[] {
  const entries = text.split('\n').map((line) => line.trim());
  return [...new Set(entries.filter(Boolean))];
}

export function createMedicalCardSchema(): ObjectSchema<MedicalCardDraft> {
  const text = string().trim().defined();
  const list = text
    .test(
      'entryCount',
      i18n.t('medicalCard.tooManyEntries', { limit: MAX_ENTRY_COUNT }),
      (value) => splitEntries(value).length <= MAX_ENTRY_COUNT,
    )
    .test(
      'entryLength',
      i18n.t('medicalCard.entryTooLong', { limit: MAX_ENTRY_LENGTH }),
      (value) =>
        splitEntries(value).every((entry) => entry.length <= MAX_ENTRY_LENGTH),
    );
  return object({
    fullName: text,
    bloodType: text,
    allergies: list,
    conditions: list,
    medications: list,
    contactName: text,
    contactPhone: text.test(
      'phone',
      i18n.t('contactForm.invalidPhone'),
      // A contact's name without a number cannot be reached.
      (value, { parent }) =>
        value ? parsePhone(value) !== undefined : !parent.contactName.trim(),
    ),
    smsTemplate: text,
  });
}

export function convertToDraft(details?: MedicalDetails): MedicalCardDraft {
  return {
    fullName: details?.fullName ?? '',
    bloodType: details?.bloodType ?? '',
    allergies: details?.allergies.join('\n') ?? '',
    conditions: details?.conditions.join('\n') ?? '',
    medications: details?.medications.join('\n') ?? '',
    contactName: details?.contactName ?? '',
    contactPhone: details?.contactPhone ?? '',
    smsTemplate: details?.smsTemplate ?? '',
  };
}

export function convertToDetails(draft: MedicalCardDraft): MedicalDetails {
  return {
    ...draft,
    bloodType: BLOOD_TYPES.find((type) => type === draft.bloodType) ?? null,
    allergies: splitEntries(draft.allergies),
    conditions: splitEntries(draft.conditions),
    medications: splitEntries(draft.medications),
    contactPhone: parsePhone(draft.contactPhone) ?? null,
  };
}
