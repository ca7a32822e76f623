import type { ReactNode } from 'react';

import briefcase from '@iconify-icons/fluent-emoji-flat/briefcase';
import compass from '@iconify-icons/fluent-emoji-flat/compass';
import handshake from '@iconify-icons/fluent-emoji-flat/handshake';
import house from '@iconify-icons/fluent-emoji-flat/house';
import inputNumbers from '@iconify-icons/fluent-emoji-flat/input-numbers';
import mosque from '@iconify-icons/fluent-emoji-flat/mosque';
import peopleHugging from '@iconify-icons/fluent-emoji-flat/people-hugging';
import personWalking from '@iconify-icons/fluent-emoji-flat/person-walking';
import smilingFace from '@iconify-icons/fluent-emoji-flat/smiling-face-with-smiling-eyes';
import speechBalloon from '@iconify-icons/fluent-emoji-flat/speech-balloon';
import stethoscope from '@iconify-icons/fluent-emoji-flat/stethoscope';
import writingHand from '@iconify-icons/fluent-emoji-flat/writing-hand';

import type { Sign, SignCategory, SignSummary } from '@/src/api/signs';
import { Emoji, type EmojiData } from '@/src/components/atoms/Emoji';
import { ListRow } from '@/src/components/atoms/ListRow';
import { getSignTexts } from '@/src/locale/signText';

import { FigureThumbnail } from './signFigure/FigureThumbnail';

export const CATEGORY_EMOJIS: Record<SignCategory, EmojiData> = {
  everyday: speechBalloon,
  numbers: inputNumbers,
  letters: writingHand,
  health: stethoscope,
  verbs: personWalking,
  family: peopleHugging,
  characteristics: smilingFace,
  directions: compass,
  social: handshake,
  home: house,
  religion: mosque,
  professions: briefcase,
};

interface SignRowProps {
  sign: Sign & Partial<Pick<SignSummary, 'poster'>>;
  /** Replaces the text in the other language. */
  subtitle?: string;
  trailing?: ReactNode;
  onPress: () => void;
}

export function SignRow({ sign, ...props }: SignRowProps) {
  return (
    <ListRow
      {...getSignTexts(sign)}
      leading={
        sign.poster ? (
          <FigureThumbnail keyframes={[sign.poster]} width={64} />
        ) : (
          <Emoji emoji={CATEGORY_EMOJIS[sign.category]} size={32} />
        )
      }
      {...props}
    />
  );
}
