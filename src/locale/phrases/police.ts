import type { Phrase } from './types';

export const policePhrases: Phrase[] = [
  {
    id: 'cannotHear',
    symbol: 'person-deaf',
    en: { label: "I can't hear", text: "I am deaf. I can't hear you." },
    ar: {
      label: 'لا أسمعك',
      text: 'أنا أصمّ ولا أسمعك',
      spokenText: 'أنا أَصَمُّ ولا أَسمَعُك',
    },
    arFeminine: {
      label: 'لا أسمعك',
      text: 'أنا صمّاء ولا أسمعك',
      spokenText: 'أنا صَمّاءُ ولا أَسمَعُك',
    },
  },
  {
    id: 'callPolice',
    symbol: 'police-car',
    en: { label: 'Call the police', text: 'Please call the police' },
    ar: {
      label: 'الشرطة',
      text: 'اتصل بالشرطة من فضلك',
      spokenText: 'اِتَّصِل بِالشُّرطَةِ مِن فَضلِك',
    },
  },
  {
    id: 'callAmbulance',
    symbol: 'ambulance',
    en: { label: 'Ambulance', text: 'Please call an ambulance' },
    ar: {
      label: 'الإسعاف',
      text: 'اتصل بالإسعاف من فضلك',
      spokenText: 'اِتَّصِل بِالإسعافِ مِن فَضلِك',
    },
  },
  {
    id: 'danger',
    symbol: 'police-car-light',
    en: { label: 'Danger', text: 'I am in danger' },
    ar: { label: 'خطر', text: 'أنا في خطر', spokenText: 'أنا في خَطَر' },
  },
  {
    id: 'accident',
    symbol: 'collision',
    en: { label: 'Accident', text: 'There has been an accident' },
    ar: { label: 'حادث', text: 'وقع حادث', spokenText: 'وَقَعَ حادِث' },
  },
  {
    id: 'theft',
    symbol: 'purse',
    en: { label: 'Theft', text: 'I have been robbed' },
    ar: { label: 'سرقة', text: 'تعرضت للسرقة', spokenText: 'تَعَرَّضتُ لِلسَّرِقَة' },
  },
  {
    id: 'report',
    symbol: 'memo',
    en: { label: 'Report', text: 'I want to file a report' },
    ar: { label: 'بلاغ', text: 'أريد تقديم بلاغ' },
  },
  {
    id: 'showId',
    symbol: 'identification-card',
    en: { label: 'My ID', text: 'I am going to take out my ID' },
    ar: {
      label: 'هويتي',
      text: 'سأخرج بطاقة هويتي',
      spokenText: 'سَأُخرِجُ بِطاقَةَ هُوِيَّتي',
    },
  },
  {
    id: 'lostChild',
    symbol: 'child',
    en: { label: 'Lost child', text: "I can't find my child" },
    ar: { label: 'طفل مفقود', text: 'لا أجد طفلي', spokenText: 'لا أَجِدُ طِفلي' },
  },
  {
    id: 'lost',
    symbol: 'world-map',
    en: { label: 'I am lost', text: 'I am lost' },
    ar: { label: 'تائه', text: 'أنا تائه' },
    arFeminine: { label: 'تائهة', text: 'أنا تائهة' },
  },
  {
    id: 'handsNeeded',
    symbol: 'open-hands',
    en: { label: 'My hands', text: 'I need my hands to communicate' },
    ar: {
      label: 'يداي',
      text: 'أحتاج يديّ لأتواصل',
      spokenText: 'أَحتاجُ يَدَيَّ لِأَتَواصَل',
    },
  },
  {
    id: 'lawyer',
    symbol: 'balance-scale',
    en: { label: 'Lawyer', text: 'I want a lawyer and an interpreter' },
    ar: { label: 'محامٍ', text: 'أريد محامياً ومترجم إشارة' },
  },
];
