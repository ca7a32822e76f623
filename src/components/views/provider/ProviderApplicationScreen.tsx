import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState } from '@/src/components/blocks/QueryState';
import { Screen } from '@/src/components/blocks/Screen';
import { useProviderAccount } from '@/src/hooks/useProviderAccount';

import { ApplicationForm } from './ApplicationForm';
import { ApplicationStatus } from './ApplicationStatus';

export function ProviderApplicationScreen() {
  const { t } = useTranslation();
  const account = useProviderAccount();
  const [isApplyingAgain, setIsApplyingAgain] = useState(false);

  if (account.data && (account.data.profile === null || isApplyingAgain)) {
    return (
      <ApplicationForm
        previousProfile={account.data.profile}
        onSubmitted={async (newAccount) => {
          await account.setData(newAccount);
          setIsApplyingAgain(false);
        }}
      />
    );
  }
  return (
    <Screen title={t('providerApplication.title')} onRefresh={account.refresh}>
      <QueryState query={account}>
        {({ profile }) =>
          profile && (
            <ApplicationStatus
              profile={profile}
              onApplyAgain={() => setIsApplyingAgain(true)}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
