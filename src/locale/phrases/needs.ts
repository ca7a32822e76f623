import type { Phrase } from './types';

export const needsPhrases: Phrase[] = [
  {
    id: 'water',
    symbol: 'droplet',
    en: { label: 'Water', text: 'I need water' },
    ar: { label: 'ماء', text: 'أحتاج ماء', spokenText: 'أَحتاجُ ماءً' },
  },
  {
    id: 'food',
    symbol: 'fork-and-knife-with-plate',
    en: { label: 'Food', text: 'I need food' },
    ar: { label: 'طعام', text: 'أحتاج طعاماً', spokenText: 'أَحتاجُ طَعامًا' },
  },
  {
    id: 'medicine',
    symbol: 'pill',
    en: { label: 'Medicine', text: 'I need my medicine' },
    ar: { label: 'دواء', text: 'أحتاج دوائي', spokenText: 'أَحتاجُ دَوائي' },
  },
  {
    id: 'toilet',
    symbol: 'restroom',
    en: { label: 'Toilet', text: 'Where is the toilet?' },
    ar: {
      label: 'دورة مياه',
      text: 'أين دورة المياه؟',
      spokenText: 'أَينَ دَورَةُ المِياه؟',
    },
  },
  {
    id: 'hospital',
    symbol: 'hospital',
    en: { label: 'Hospital', text: 'Take me to the hospital' },
    ar: {
      label: 'مستشفى',
      text: 'خذني إلى المستشفى',
      spokenText: 'خُذني إلى المُستَشفى',
    },
  },
  {
    id: 'taxi',
    symbol: 'taxi',
    en: { label: 'Taxi', text: 'I need a taxi' },
    ar: {
      label: 'سيارة أجرة',
      text: 'أحتاج سيارة أجرة',
      spokenText: 'أَحتاجُ سَيّارَةَ أُجرَة',
    },
  },
  {
    id: 'penAndPaper',
    symbol: 'memo',
    en: { label: 'Pen and paper', text: 'I need a pen and paper' },
    ar: {
      label: 'ورقة وقلم',
      text: 'أحتاج ورقة وقلماً',
      spokenText: 'أَحتاجُ وَرَقَةً وقَلَمًا',
    },
  },
  {
    id: 'callFamily',
    symbol: 'telephone-receiver',
    en: { label: 'Call my family', text: 'Please call my family' },
    ar: {
      label: 'اتصل بأهلي',
      text: 'اتصل بأهلي من فضلك',
      spokenText: 'اِتَّصِل بِأَهلي مِن فَضلِك',
    },
  },
  {
    id: 'home',
    symbol: 'house',
    en: { label: 'Home', text: 'I want to go home' },
    ar: { label: 'البيت', text: 'أريد العودة إلى البيت' },
  },
  {
    id: 'help',
    symbol: 'person-raising-hand',
    en: { label: 'Help', text: 'I need help' },
    ar: { label: 'مساعدة', text: 'أحتاج مساعدة', spokenText: 'أَحتاجُ مُساعَدَة' },
  },
  {
    id: 'prayerRoom',
    symbol: 'mosque',
    en: { label: 'Prayer room', text: 'Where is the prayer room?' },
    ar: { label: 'المصلّى', text: 'أين المصلّى؟', spokenText: 'أَينَ المُصَلّى؟' },
  },
  {
    id: 'rest',
    symbol: 'bed',
    en: { label: 'Rest', text: 'I need to rest' },
    ar: { label: 'راحة', text: 'أحتاج أن أرتاح' },
  },
  {
    id: 'seat',
    symbol: 'chair',
    en: { label: 'Sit down', text: 'I need to sit down' },
    ar: { label: 'جلوس', text: 'أحتاج أن أجلس', spokenText: 'أَحتاجُ أَن أَجلِس' },
  },
  {
    id: 'charger',
    symbol: 'electric-plug',
    en: { label: 'Charger', text: 'I need a phone charger' },
    ar: { label: 'شاحن', text: 'أحتاج شاحناً لهاتفي' },
  },
  {
    id: 'internet',
    symbol: 'antenna-bars',
    en: { label: 'Internet', text: 'What is the Wi-Fi password?' },
    ar: { label: 'إنترنت', text: 'ما كلمة مرور الواي فاي؟' },
  },
  {
    id: 'coffee',
    symbol: 'hot-beverage',
    en: { label: 'Coffee', text: 'I would like coffee' },
    ar: { label: 'قهوة', text: 'أريد قهوة' },
  },
  {
    id: 'shower',
    symbol: 'shower',
    en: { label: 'Wash', text: 'I want to wash' },
    ar: {
      label: 'استحمام',
      text: 'أريد أن أستحم',
      spokenText: 'أُريدُ أَن أَستَحِمّ',
    },
  },
  {
    id: 'wheelchair',
    symbol: 'wheelchair-symbol',
    en: { label: 'Wheelchair', text: 'I need a wheelchair' },
    ar: { label: 'كرسي متحرك', text: 'أحتاج كرسياً متحركاً' },
  },
];
