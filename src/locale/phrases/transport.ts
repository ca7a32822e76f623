import type { Phrase } from './types';

export const transportPhrases: Phrase[] = [
  {
    id: 'address',
    symbol: 'round-pushpin',
    en: { label: 'This address', text: 'Please take me to this address' },
    ar: {
      label: 'هذا العنوان',
      text: 'خذني إلى هذا العنوان',
      spokenText: 'خُذني إلى هذا العُنوان',
    },
  },
  {
    id: 'stopHere',
    symbol: 'stop-sign',
    en: { label: 'Stop here', text: 'Please stop here' },
    ar: {
      label: 'قف هنا',
      text: 'قف هنا من فضلك',
      spokenText: 'قِف هُنا مِن فَضلِك',
    },
  },
  {
    id: 'fare',
    symbol: 'coin',
    en: { label: 'Fare', text: 'How much is the fare?' },
    ar: { label: 'الأجرة', text: 'كم الأجرة؟', spokenText: 'كَمِ الأُجرَة؟' },
  },
  {
    id: 'turnRight',
    symbol: 'right-arrow',
    en: { label: 'Right', text: 'Turn right' },
    ar: { label: 'يمين', text: 'انعطف يميناً', spokenText: 'اِنعَطِف يَمينًا' },
  },
  {
    id: 'straight',
    symbol: 'up-arrow',
    en: { label: 'Straight on', text: 'Go straight on' },
    ar: {
      label: 'إلى الأمام',
      text: 'استمر إلى الأمام',
      spokenText: 'اِستَمِرَّ إلى الأَمام',
    },
  },
  {
    id: 'turnLeft',
    symbol: 'left-arrow',
    en: { label: 'Left', text: 'Turn left' },
    ar: { label: 'يسار', text: 'انعطف يساراً', spokenText: 'اِنعَطِف يَسارًا' },
  },
  {
    id: 'metro',
    symbol: 'metro',
    en: { label: 'Metro', text: 'Where is the metro station?' },
    ar: { label: 'المترو', text: 'أين محطة المترو؟' },
  },
  {
    id: 'bus',
    symbol: 'bus',
    en: { label: 'Bus', text: 'Where is the bus stop?' },
    ar: { label: 'الحافلة', text: 'أين موقف الحافلات؟' },
  },
  {
    id: 'ticket',
    symbol: 'ticket',
    en: { label: 'Ticket', text: 'I need a ticket' },
    ar: { label: 'تذكرة', text: 'أحتاج تذكرة', spokenText: 'أَحتاجُ تَذكِرَة' },
  },
  {
    id: 'airport',
    symbol: 'airplane',
    en: { label: 'Airport', text: 'Please take me to the airport' },
    ar: {
      label: 'المطار',
      text: 'خذني إلى المطار',
      spokenText: 'خُذني إلى المَطار',
    },
  },
  {
    id: 'myStop',
    symbol: 'bus-stop',
    en: { label: 'My stop', text: 'Please alert me when we arrive' },
    ar: {
      label: 'عند الوصول',
      text: 'نبّهني عندما نصل',
      spokenText: 'نَبِّهني عِندَما نَصِل',
    },
  },
  {
    id: 'announcement',
    symbol: 'speaker-high-volume',
    en: { label: 'Announcement', text: 'Please write what was announced' },
    ar: {
      label: 'النداء',
      text: 'اكتب لي ماذا قال النداء',
      spokenText: 'اُكتُب لي ماذا قالَ النِّداء',
    },
  },
];
