import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import openHands from '@iconify-icons/fluent-emoji-flat/open-hands';

import type { SignDetail } from '@/src/api/signs';
import { Chip } from '@/src/components/atoms/Chip';
import { Column, Row } from '@/src/components/atoms/Stack';
import { useSign } from '@/src/hooks/useSigns';
import { getSignTexts } from '@/src/locale/signText';

import { EmptyState } from './EmptyState';
import { QueryState } from './QueryState';
import { FigurePlayer } from './signFigure/FigurePlayer';

/** Shows how a sign of the vocabulary is made, with its community variants. */
export function SignFigure({ signId }: { signId: string }) {
  return (
    <QueryState query={useSign(signId)}>
      {(sign) => <SignVariants key={sign.id} sign={sign} />}
    </QueryState>
  );
}

export function SignVariants({ sign }: { sign: SignDetail }) {
  const { t } = useTranslation();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const { animations } = sign;
  const selected = animations[selectedIndex] ?? animations[0];
  if (!selected) {
    return (
      <EmptyState
        emoji={openHands}
        title={t('signFigure.missingTitle')}
        message={t('signFigure.missingMessage')}
      />
    );
  }

  const firstNumber = animations[0]?.source === 'base' ? 0 : 1;
  const hasVariants = animations.some(({ source }) => source === 'community');
  return (
    <Column gap="sm">
      {hasVariants && (
        <Row
          role="radiogroup"
          aria-label={t('signFigure.variants')}
          gap="xs"
          wrap
        >
          {animations.map((animation, index) => (
            <Chip
              key={index}
              label={t(`signFigure.${animation.source}`, {
                number: index + firstNumber,
              })}
              isSelected={animation === selected}
              onPress={() => setSelectedIndex(index)}
            />
          ))}
        </Row>
      )}
      <FigurePlayer
        key={selectedIndex}
        keyframes={selected.keyframes}
        label={getSignTexts(sign).title}
      />
    </Column>
  );
}
