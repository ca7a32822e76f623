import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import partyPopper from '@iconify-icons/fluent-emoji-flat/party-popper';
import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Search from 'lucide-react-native/icons/search';
import UserRound from 'lucide-react-native/icons/user-round';

import type { Sign } from '@/src/api/signs';
import { IconButton } from '@/src/components/atoms/IconButton';
import { IconTile } from '@/src/components/atoms/IconTile';
import { ListRow } from '@/src/components/atoms/ListRow';
import { Column } from '@/src/components/atoms/Stack';
import { CampaignBanner } from '@/src/components/blocks/CampaignBanner';
import { EmptyState } from '@/src/components/blocks/EmptyState';
import { QueryState } from '@/src/components/blocks/QueryState';
import { Screen } from '@/src/components/blocks/Screen';
import { SignPicker } from '@/src/components/blocks/SignPicker';
import { invalidateQueries } from '@/src/hooks/useRevalidation';
import { useSigns } from '@/src/hooks/useSigns';

import { PromptCard } from './PromptCard';

const LINKS = [
  {
    screen: 'Contributions',
    icon: HeartHandshake,
    titleKey: 'contributions.title',
    subtitleKey: 'contribute.contributionsHint',
  },
  {
    screen: 'Dictionary',
    icon: BookOpen,
    titleKey: 'dictionary.title',
    subtitleKey: 'contribute.dictionaryHint',
  },
  {
    screen: 'PersonalSigns',
    icon: UserRound,
    titleKey: 'personalSigns.title',
    subtitleKey: 'contribute.personalSignsHint',
  },
] as const;

export function ContributeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const prompts = useSigns({ scope: 'needed', limit: 100 });
  const [skipCount, setSkipCount] = useState(0);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function recordSign(sign: Sign): void {
    navigation.navigate('ContributionRecorder', { signId: sign.id });
  }

  return (
    <Screen
      title={t('contribute.title')}
      onRefresh={() => {
        invalidateQueries('campaigns');
        return prompts.refresh();
      }}
      headerActions={
        <IconButton
          icon={Search}
          label={t('signPicker.title')}
          disabled={prompts.isReadOnly}
          onPress={() => setIsPickerOpen(true)}
        />
      }
    >
      <QueryState query={prompts}>
        {(signs) => {
          const sign = signs[skipCount % signs.length];
          return sign ? (
            <PromptCard
              sign={sign}
              isRecordDisabled={prompts.isReadOnly}
              onRecord={() => recordSign(sign)}
              onSkip={() => setSkipCount(skipCount + 1)}
            />
          ) : (
            <EmptyState emoji={partyPopper} title={t('contribute.allDone')} />
          );
        }}
      </QueryState>
      <CampaignBanner />
      <Column gap="xs">
        {LINKS.map(({ screen, icon, titleKey, subtitleKey }) => (
          <ListRow
            key={screen}
            title={t(titleKey)}
            subtitle={t(subtitleKey)}
            leading={<IconTile icon={icon} />}
            onPress={() => navigation.navigate(screen)}
          />
        ))}
      </Column>
      <SignPicker
        scope="contributable"
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelect={recordSign}
      />
    </Screen>
  );
}
