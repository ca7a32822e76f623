/** Common entries of the medical card, which it shows in both languages. */
import { normalizeSearchText } from '@/src/helpers/text';
import type { Language } from '@/src/locale/i18n';

export type MedicalTerm = Record<Language, string>;

export const LIST_NAMES = ['allergies', 'conditions', 'medications'] as const;

export type ListName = (typeof LIST_NAMES)[number];

const NO_ALLERGIES = { ar: 'لا حساسية معروفة', en: 'No known allergies' };

export const MEDICAL_TERMS: Record<ListName, MedicalTerm[]> = {
  allergies: [
    { ar: 'البنسلين', en: 'Penicillin' },
    { ar: 'الأسبرين', en: 'Aspirin' },
    { ar: 'أدوية السلفا', en: 'Sulfa drugs' },
    { ar: 'اللاتكس', en: 'Latex' },
    { ar: 'المكسرات', en: 'Nuts' },
    NO_ALLERGIES,
  ],
  conditions: [
    { ar: 'السكري', en: 'Diabetes' },
    { ar: 'ارتفاع ضغط الدم', en: 'High blood pressure' },
    { ar: 'الربو', en: 'Asthma' },
    { ar: 'الصرع', en: 'Epilepsy' },
    { ar: 'مرض القلب', en: 'Heart disease' },
    { ar: 'قوقعة مزروعة', en: 'Cochlear implant' },
    { ar: 'أنيميا الفول', en: 'G6PD deficiency' },
  ],
  medications: [
    { ar: 'الإنسولين', en: 'Insulin' },
    { ar: 'ميتفورمين', en: 'Metformin' },
    { ar: 'مميع الدم', en: 'Blood thinner' },
    { ar: 'بخاخ الربو', en: 'Asthma inhaler' },
  ],
};

function normalizeTerm(text: string): string {
  return normalizeSearchText(text).replace(/^ال/, '');
}

/** Only a whole entry matches: a partial translation of medical text could mislead. */
export function findMedicalTerm(entry: string): MedicalTerm | undefined {
  return Object.values(MEDICAL_TERMS)
    .flat()
    .find(({ ar, en }) =>
      [ar, en].map(normalizeTerm).includes(normalizeTerm(entry)),
    );
}

/** Drops "No known allergies" from a list that names an allergy, since a paramedic may read only that line. */
export function removeContradictions(entries: string[]): string[] {
  const otherEntries = entries.filter(
    (entry) => findMedicalTerm(entry) !== NO_ALLERGIES,
  );
  return otherEntries.length > 0 ? otherEntries : entries;
}
