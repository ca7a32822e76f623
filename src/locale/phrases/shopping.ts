import type { Phrase } from './types';

export const shoppingPhrases: Phrase[] = [
  {
    id: 'price',
    symbol: 'label',
    en: { label: 'Price', text: 'How much is this?' },
    ar: { label: 'السعر', text: 'كم سعر هذا؟', spokenText: 'كَم سِعرُ هذا؟' },
  },
  {
    id: 'wantThis',
    symbol: 'shopping-cart',
    en: { label: 'This one', text: 'I want this one' },
    ar: { label: 'أريد هذا', text: 'أريد هذا' },
  },
  {
    id: 'findItem',
    symbol: 'magnifying-glass-tilted-left',
    en: { label: 'Where is it?', text: 'Where can I find this?' },
    ar: {
      label: 'أين أجده؟',
      text: 'أين أجد هذا؟',
      spokenText: 'أَينَ أَجِدُ هذا؟',
    },
  },
  {
    id: 'size',
    symbol: 't-shirt',
    en: { label: 'Size', text: 'Do you have another size?' },
    ar: {
      label: 'مقاس',
      text: 'هل يوجد مقاس آخر؟',
      spokenText: 'هَل يوجَدُ مَقاسٌ آخَر؟',
    },
  },
  {
    id: 'color',
    symbol: 'artist-palette',
    en: { label: 'Colour', text: 'Do you have another colour?' },
    ar: {
      label: 'لون',
      text: 'هل يوجد لون آخر؟',
      spokenText: 'هَل يوجَدُ لَونٌ آخَر؟',
    },
  },
  {
    id: 'discount',
    symbol: 'money-bag',
    en: { label: 'Discount', text: 'Is there a discount?' },
    ar: { label: 'خصم', text: 'هل يوجد خصم؟' },
  },
  {
    id: 'payByCard',
    symbol: 'credit-card',
    en: { label: 'Card', text: 'I will pay by card' },
    ar: { label: 'بطاقة', text: 'سأدفع بالبطاقة' },
  },
  {
    id: 'payInCash',
    symbol: 'coin',
    en: { label: 'Cash', text: 'I will pay in cash' },
    ar: { label: 'نقداً', text: 'سأدفع نقداً' },
  },
  {
    id: 'receipt',
    symbol: 'receipt',
    en: { label: 'Receipt', text: 'May I have the receipt?' },
    ar: { label: 'فاتورة', text: 'أريد الفاتورة من فضلك' },
  },
  {
    id: 'bag',
    symbol: 'shopping-bags',
    en: { label: 'Bag', text: 'I need a bag' },
    ar: { label: 'كيس', text: 'أحتاج كيساً' },
  },
  {
    id: 'return',
    symbol: 'counterclockwise-arrows-button',
    en: { label: 'Return', text: 'I want to return this' },
    ar: { label: 'إرجاع', text: 'أريد إرجاع هذا' },
  },
  {
    id: 'browsing',
    symbol: 'eyes',
    en: { label: 'Just looking', text: 'I am just looking, thank you' },
    ar: {
      label: 'أتفرج فقط',
      text: 'أتفرج فقط، شكراً',
      spokenText: 'أَتَفَرَّجُ فَقَط، شُكرًا',
    },
  },
];
