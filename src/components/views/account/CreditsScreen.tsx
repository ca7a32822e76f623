import { useTranslation } from 'react-i18next';

import artistPalette from '@iconify-icons/fluent-emoji-flat/artist-palette';
import fountainPen from '@iconify-icons/fluent-emoji-flat/fountain-pen';
import openHands from '@iconify-icons/fluent-emoji-flat/open-hands';
import raisedHand from '@iconify-icons/fluent-emoji-flat/raised-hand';
import raisingHands from '@iconify-icons/fluent-emoji-flat/raising-hands';
import testTube from '@iconify-icons/fluent-emoji-flat/test-tube';
import victoryHand from '@iconify-icons/fluent-emoji-flat/victory-hand';

import { Screen } from '@/src/components/blocks/Screen';
import { isolateLeftToRight } from '@/src/helpers/text';

import { TopicList } from './TopicList';

// Citations and licence names read the same in both languages.
const CREDITS = [
  [
    'signs',
    openHands,
    [
      'KArSL: Arabic Sign Language Database',
      'Sidig, Luqman, Mahmoud and Mohandes, ACM TALLIP 20(1), 2021',
    ],
  ],
  [
    'letters',
    victoryHand,
    ['ArSL21L, Gochoo, 2022', 'doi:10.17632/8hrn3bvdvk.1', 'CC BY 4.0'],
  ],
  [
    'evaluation',
    testTube,
    [
      'Métwalli, Metwalli and Elshaer, 2025',
      'doi:10.17632/39tbt2jd7r.1',
      'CC BY 4.0',
    ],
  ],
  ['tracking', raisedHand, ['MediaPipe, Google', 'Apache License 2.0']],
  [
    'fonts',
    fountainPen,
    [
      'Baloo Bhaijaan 2, Ek Type',
      'IBM Plex Sans Arabic, IBM',
      'SIL Open Font License 1.1',
    ],
  ],
  [
    'symbols',
    artistPalette,
    ['Fluent Emoji, Microsoft, MIT License', 'Lucide, ISC License'],
  ],
] as const;

export function CreditsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('credits.title')}>
      <TopicList
        topics={[
          {
            emoji: raisingHands,
            title: t('credits.community'),
            message: t('credits.communityMessage'),
          },
          ...CREDITS.map(([name, emoji, lines]) => ({
            emoji,
            title: t(`credits.${name}`),
            message: lines.map(isolateLeftToRight).join('\n'),
          })),
        ]}
      />
    </Screen>
  );
}
