import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import partyPopper from '@iconify-icons/fluent-emoji-flat/party-popper';
import { StackActions, useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';

import { Button } from '@/src/components/atoms/Button';
import { IconButton } from '@/src/components/atoms/IconButton';
import { EmptyState } from '@/src/components/blocks/EmptyState';
import { QueryState } from '@/src/components/blocks/QueryState';
import { Screen } from '@/src/components/blocks/Screen';
import { Sheet } from '@/src/components/blocks/Sheet';
import { SignFigure } from '@/src/components/blocks/SignFigure';
import { useRouteParams } from '@/src/hooks/useRouteParams';
import { useSign } from '@/src/hooks/useSigns';
import { getSignTexts } from '@/src/locale/signText';

import { ContributionForm } from './ContributionForm';

export function ContributionRecorderScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { signId } = useRouteParams<'ContributionRecorder'>();
  const query = useSign(signId);
  const [isSent, setIsSent] = useState(false);
  const [isExampleOpen, setIsExampleOpen] = useState(false);
  const text = query.data ? getSignTexts(query.data).title : '';

  if (isSent) {
    return (
      <Screen
        title={t('contribute.title')}
        footer={
          <>
            <Button
              label={t('contributionRecorder.next')}
              onPress={() =>
                navigation.dispatch(StackActions.popTo('Contribute'))
              }
            />
            <Button
              variant="outline"
              label={t('contributions.title')}
              onPress={() =>
                navigation.dispatch(StackActions.popTo('Contributions'))
              }
            />
          </>
        }
      >
        <EmptyState
          emoji={partyPopper}
          title={t('contributionRecorder.sentTitle')}
          message={t('contributionRecorder.sentMessage', { text })}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={text ? t('contributionRecorder.title', { text }) : ''}
      headerActions={
        !!query.data?.animations.length && (
          <IconButton
            icon={Eye}
            label={t('contributionRecorder.example')}
            onPress={() => setIsExampleOpen(true)}
          />
        )
      }
    >
      {/* A clip can be recorded offline, and a failed upload shows its own error. */}
      <QueryState query={{ ...query, isReadOnly: false }}>
        {() => (
          <ContributionForm signId={signId} onSent={() => setIsSent(true)} />
        )}
      </QueryState>
      <Sheet
        isOpen={isExampleOpen}
        onClose={() => setIsExampleOpen(false)}
        title={text}
      >
        <SignFigure signId={signId} />
      </Sheet>
    </Screen>
  );
}
