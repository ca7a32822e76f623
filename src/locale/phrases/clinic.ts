import type { Phrase } from './types';

export const clinicPhrases: Phrase[] = [
  {
    id: 'doctor',
    symbol: 'health-worker',
    en: { label: 'Doctor', text: 'I need a doctor' },
    ar: { label: 'طبيب', text: 'أحتاج طبيباً' },
  },
  {
    id: 'femaleDoctor',
    symbol: 'woman-health-worker',
    en: { label: 'Female doctor', text: 'I would prefer a female doctor' },
    ar: { label: 'طبيبة', text: 'أفضّل طبيبة', spokenText: 'أُفَضِّلُ طَبيبَة' },
  },
  {
    id: 'appointment',
    symbol: 'spiral-calendar',
    en: { label: 'Appointment', text: 'I have an appointment' },
    ar: { label: 'موعد', text: 'عندي موعد', spokenText: 'عِندي مَوعِد' },
  },
  {
    id: 'painHere',
    symbol: 'backhand-index-pointing-down',
    en: { label: 'It hurts here', text: 'It hurts here' },
    ar: {
      label: 'الألم هنا',
      text: 'أشعر بالألم هنا',
      spokenText: 'أَشعُرُ بِالأَلَمِ هُنا',
    },
  },
  {
    id: 'severePain',
    symbol: 'persevering-face',
    en: { label: 'Severe pain', text: 'The pain is severe' },
    ar: { label: 'ألم شديد', text: 'الألم شديد', spokenText: 'الأَلَمُ شَديد' },
  },
  {
    id: 'mildPain',
    symbol: 'adhesive-bandage',
    en: { label: 'Mild pain', text: 'The pain is mild' },
    ar: { label: 'ألم خفيف', text: 'الألم خفيف', spokenText: 'الأَلَمُ خَفيف' },
  },
  {
    id: 'chestPain',
    symbol: 'anatomical-heart',
    en: { label: 'Chest pain', text: 'I have chest pain' },
    ar: {
      label: 'ألم الصدر',
      text: 'عندي ألم في صدري',
      spokenText: 'عِندي أَلَمٌ في صَدري',
    },
  },
  {
    id: 'breathing',
    symbol: 'lungs',
    en: { label: 'Hard to breathe', text: 'I have trouble breathing' },
    ar: {
      label: 'ضيق تنفس',
      text: 'عندي ضيق في التنفس',
      spokenText: 'عِندي ضيقٌ في التَّنَفُّس',
    },
  },
  {
    id: 'headache',
    symbol: 'face-with-head-bandage',
    en: { label: 'Headache', text: 'I have a headache' },
    ar: { label: 'صداع', text: 'عندي صداع', spokenText: 'عِندي صُداع' },
  },
  {
    id: 'stomachPain',
    symbol: 'confounded-face',
    en: { label: 'Stomach pain', text: 'I have stomach pain' },
    ar: {
      label: 'ألم البطن',
      text: 'عندي ألم في بطني',
      spokenText: 'عِندي أَلَمٌ في بَطني',
    },
  },
  {
    id: 'fever',
    symbol: 'face-with-thermometer',
    en: { label: 'Fever', text: 'I have a fever' },
    ar: { label: 'حرارة', text: 'حرارتي مرتفعة' },
  },
  {
    id: 'dizzy',
    symbol: 'face-with-spiral-eyes',
    en: { label: 'Dizzy', text: 'I feel dizzy' },
    ar: { label: 'دوخة', text: 'أشعر بدوخة', spokenText: 'أَشعُرُ بِدَوخَة' },
  },
  {
    id: 'nausea',
    symbol: 'nauseated-face',
    en: { label: 'Nausea', text: 'I feel nauseous' },
    ar: { label: 'غثيان', text: 'أشعر بالغثيان', spokenText: 'أَشعُرُ بِالغَثَيان' },
  },
  {
    id: 'cough',
    symbol: 'sneezing-face',
    en: { label: 'Cough', text: 'I have a cough and a cold' },
    ar: {
      label: 'سعال',
      text: 'عندي سعال وزكام',
      spokenText: 'عِندي سُعالٌ وزُكام',
    },
  },
  {
    id: 'toothache',
    symbol: 'tooth',
    en: { label: 'Toothache', text: 'I have a toothache' },
    ar: {
      label: 'ألم الأسنان',
      text: 'عندي ألم في أسناني',
      spokenText: 'عِندي أَلَمٌ في أَسناني',
    },
  },
  {
    id: 'allergy',
    symbol: 'warning',
    en: { label: 'Allergy', text: 'I am allergic to a medicine' },
    ar: { label: 'حساسية', text: 'عندي حساسية من دواء' },
  },
  {
    id: 'diabetes',
    symbol: 'drop-of-blood',
    en: { label: 'Diabetes', text: 'I have diabetes' },
    ar: {
      label: 'سكري',
      text: 'أنا مصاب بالسكري',
      spokenText: 'أنا مُصابٌ بِالسُّكَّري',
    },
    arFeminine: {
      label: 'سكري',
      text: 'أنا مصابة بالسكري',
      spokenText: 'أنا مُصابَةٌ بِالسُّكَّري',
    },
  },
  {
    id: 'bloodPressure',
    symbol: 'stethoscope',
    en: { label: 'Blood pressure', text: 'I have high blood pressure' },
    ar: { label: 'ضغط الدم', text: 'عندي ارتفاع في ضغط الدم' },
  },
  {
    id: 'pregnant',
    symbol: 'pregnant-woman',
    en: { label: 'Pregnant', text: 'I am pregnant' },
    ar: { label: 'حامل', text: 'أنا حامل' },
  },
  {
    id: 'implant',
    symbol: 'ear-with-hearing-aid',
    en: { label: 'Cochlear implant', text: 'I have a cochlear implant' },
    ar: {
      label: 'قوقعة',
      text: 'عندي قوقعة مزروعة',
      spokenText: 'عِندي قَوقَعَةٌ مَزروعَة',
    },
  },
  {
    id: 'myTurn',
    symbol: 'alarm-clock',
    en: { label: 'My turn', text: 'Please wave to me when it is my turn' },
    ar: {
      label: 'دوري',
      text: 'أشر لي عندما يأتي دوري',
      spokenText: 'أَشِر لي عِندَما يَأتي دَوري',
    },
  },
  {
    id: 'mask',
    symbol: 'face-with-medical-mask',
    en: { label: 'Mask', text: "I can't read lips through a mask" },
    ar: { label: 'الكمامة', text: 'لا أقرأ الشفاه مع الكمامة' },
  },
  {
    id: 'dosage',
    symbol: 'pill',
    en: { label: 'Dose', text: 'Please write how to take this medicine' },
    ar: {
      label: 'الجرعة',
      text: 'اكتب لي كيف آخذ الدواء',
      spokenText: 'اُكتُب لي كَيفَ آخُذُ الدَّواء',
    },
  },
  {
    id: 'explainFirst',
    symbol: 'clipboard',
    en: { label: 'Explain first', text: 'Please explain before you start' },
    ar: {
      label: 'اشرح أولاً',
      text: 'اشرح لي قبل أن تبدأ',
      spokenText: 'اِشرَح لي قَبلَ أَن تَبدَأ',
    },
  },
];
