import type { Phrase } from './types';

export const corePhrases: Phrase[] = [
  {
    id: 'deaf',
    symbol: 'person-deaf',
    en: { label: 'I am deaf', text: 'I am deaf' },
    ar: { label: 'أنا أصمّ', text: 'أنا أصمّ', spokenText: 'أنا أَصَمّ' },
    arFeminine: { label: 'أنا صمّاء', text: 'أنا صمّاء', spokenText: 'أنا صَمّاء' },
  },
  {
    id: 'pleaseWrite',
    symbol: 'writing-hand',
    en: { label: 'Please write', text: 'Please write it down' },
    ar: {
      label: 'اكتب لي',
      text: 'اكتب لي من فضلك',
      spokenText: 'اُكتُب لي مِن فَضلِك',
    },
  },
  {
    id: 'interpreter',
    symbol: 'open-hands',
    en: { label: 'Interpreter', text: 'I need a sign language interpreter' },
    ar: {
      label: 'مترجم إشارة',
      text: 'أحتاج مترجم لغة إشارة',
      spokenText: 'أَحتاجُ مُتَرجِمَ لُغَةِ إشارَة',
    },
  },
  {
    id: 'greeting',
    symbol: 'raised-hand',
    en: { label: 'Hello', text: 'Hello' },
    ar: { label: 'السلام عليكم', text: 'السلام عليكم' },
  },
  {
    id: 'thanks',
    symbol: 'folded-hands',
    en: { label: 'Thank you', text: 'Thank you very much' },
    ar: { label: 'شكراً', text: 'شكراً جزيلاً' },
  },
  {
    id: 'sorry',
    symbol: 'pensive-face',
    en: { label: 'Sorry', text: 'I am sorry' },
    ar: { label: 'آسف', text: 'أنا آسف', spokenText: 'أنا آسِف' },
    arFeminine: { label: 'آسفة', text: 'أنا آسفة', spokenText: 'أنا آسِفَة' },
  },
  {
    id: 'understood',
    symbol: 'light-bulb',
    en: { label: 'I understand', text: 'I understand' },
    ar: { label: 'فهمت', text: 'فهمت', spokenText: 'فَهِمتُ' },
  },
  {
    id: 'notUnderstood',
    symbol: 'red-question-mark',
    en: { label: 'Not clear', text: "I don't understand" },
    ar: { label: 'لم أفهم', text: 'لم أفهم', spokenText: 'لَم أَفهَم' },
  },
  {
    id: 'repeat',
    symbol: 'repeat-button',
    en: { label: 'Repeat', text: 'Please say that again' },
    ar: { label: 'أعِد', text: 'أعد من فضلك', spokenText: 'أَعِد مِن فَضلِك' },
  },
  {
    id: 'slowly',
    symbol: 'turtle',
    en: { label: 'Slowly', text: 'Please speak slowly' },
    ar: {
      label: 'ببطء',
      text: 'تكلم ببطء من فضلك',
      spokenText: 'تَكَلَّم بِبُطءٍ مِن فَضلِك',
    },
  },
  {
    id: 'faceMe',
    symbol: 'eyes',
    en: { label: 'Face me', text: 'Please face me when you speak' },
    ar: {
      label: 'انظر إليّ',
      text: 'انظر إليّ وأنت تتكلم',
      spokenText: 'اُنظُر إلَيَّ وأَنتَ تَتَكَلَّم',
    },
  },
  {
    id: 'wait',
    symbol: 'hourglass-not-done',
    en: { label: 'Wait', text: 'Please wait a moment' },
    ar: {
      label: 'انتظر',
      text: 'انتظر لحظة من فضلك',
      spokenText: 'اِنتَظِر لَحظَةً مِن فَضلِك',
    },
  },
  {
    id: 'textMe',
    symbol: 'mobile-phone',
    en: { label: 'Text me', text: "Please text me. Don't call." },
    ar: {
      label: 'راسلني',
      text: 'راسلني ولا تتصل بي',
      spokenText: 'راسِلني ولا تَتَّصِل بي',
    },
  },
  {
    id: 'agree',
    symbol: 'thumbs-up',
    en: { label: 'I agree', text: 'I agree' },
    ar: { label: 'موافق', text: 'أنا موافق', spokenText: 'أنا مُوافِق' },
    arFeminine: {
      label: 'موافقة',
      text: 'أنا موافقة',
      spokenText: 'أنا مُوافِقَة',
    },
  },
  {
    id: 'unknown',
    symbol: 'person-shrugging',
    en: { label: "I don't know", text: "I don't know" },
    ar: { label: 'لا أعرف', text: 'لا أعرف', spokenText: 'لا أَعرِف' },
  },
  {
    id: 'askName',
    symbol: 'speech-balloon',
    en: { label: 'Your name?', text: 'What is your name?' },
    ar: { label: 'ما اسمك؟', text: 'ما اسمك؟' },
  },
  {
    id: 'niceToMeet',
    symbol: 'handshake',
    en: { label: 'Nice to meet you', text: 'Nice to meet you' },
    ar: { label: 'تشرفنا', text: 'تشرفنا', spokenText: 'تَشَرَّفنا' },
  },
  {
    id: 'goodbye',
    symbol: 'waving-hand',
    en: { label: 'Goodbye', text: 'Goodbye' },
    ar: { label: 'مع السلامة', text: 'مع السلامة' },
  },
];
