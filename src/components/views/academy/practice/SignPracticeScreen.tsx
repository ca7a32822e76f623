import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import clappingHands from '@iconify-icons/fluent-emoji-flat/clapping-hands';
import { useNavigation } from '@react-navigation/native';

import { Button } from '@/src/components/atoms/Button';
import { EmptyState } from '@/src/components/blocks/EmptyState';
import { Screen } from '@/src/components/blocks/Screen';
import { useRouteParams } from '@/src/hooks/useRouteParams';

import { PracticeRound } from './PracticeRound';

/** Practice is never reported to the server, so it cannot affect progress. */
export function SignPracticeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { signIds } = useRouteParams<'SignPractice'>();
  // Whether each finished sign was recognised.
  const [results, setResults] = useState<boolean[]>([]);
  const signId = signIds[results.length];

  if (signId !== undefined) {
    return (
      <PracticeRound
        signId={signId}
        index={results.length}
        total={signIds.length}
        onResult={(isRecognised) => setResults([...results, isRecognised])}
      />
    );
  }
  return (
    <Screen
      title={t('practice.title')}
      footer={
        <Button
          label={t('practice.backToLesson')}
          onPress={() => navigation.goBack()}
        />
      }
    >
      <EmptyState
        emoji={clappingHands}
        title={t('practice.summary', {
          recognisedCount: results.filter(Boolean).length,
          total: results.length,
        })}
        message={t('practice.disclaimer')}
        action={{ label: t('practice.again'), onPress: () => setResults([]) }}
      />
    </Screen>
  );
}
