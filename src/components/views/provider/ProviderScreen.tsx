import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import handshake from '@iconify-icons/fluent-emoji-flat/handshake';
import { useNavigation } from '@react-navigation/native';

import type {
  OwnProviderProfile,
  ProviderAccount,
} from '@/src/api/providerAccount';
import { EmptyState } from '@/src/components/blocks/EmptyState';
import { QueryState } from '@/src/components/blocks/QueryState';
import { Screen } from '@/src/components/blocks/Screen';
import { useProviderAccount } from '@/src/hooks/useProviderAccount';

import { ApplicationStatus } from './ApplicationStatus';

export interface ApprovedAccount extends ProviderAccount {
  profile: OwnProviderProfile;
  isReadOnly: boolean;
  /** Waits for a change and shows the account that the server returns. */
  applyChange: (change: Promise<ProviderAccount>) => Promise<unknown>;
}

interface ProviderScreenProps {
  title: string;
  children: (account: ApprovedAccount) => ReactNode;
}

/** The frame of a screen for approved providers. Anyone else sees their application's state. */
export function ProviderScreen({ title, children }: ProviderScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useProviderAccount();
  const openApplication = () => navigation.navigate('ProviderApplication');

  function renderAccount(account: ProviderAccount): ReactNode {
    const { profile } = account;
    if (profile === null) {
      return (
        <EmptyState
          emoji={handshake}
          title={t('providerDashboard.notProvider')}
          action={{
            label: t('providerApplication.title'),
            onPress: openApplication,
          }}
        />
      );
    }
    if (profile.status !== 'approved') {
      return (
        <ApplicationStatus profile={profile} onApplyAgain={openApplication} />
      );
    }
    return children({
      ...account,
      profile,
      isReadOnly: query.isReadOnly,
      applyChange: async (change) => query.setData(await change),
    });
  }

  return (
    <Screen title={title} onRefresh={query.refresh}>
      <QueryState query={query}>{renderAccount}</QueryState>
    </Screen>
  );
}
