import { useTranslation } from 'react-i18next';

import {
  EARNINGS_SUMMARY_QUERY_KEY,
  fetchEarningsSummary,
} from '@/src/api/payments';
import { Notice } from '@/src/components/atoms/Notice';
import { ErrorNotice } from '@/src/components/blocks/ErrorNotice';
import { useProviderAccount } from '@/src/hooks/useProviderAccount';
import { useQuery } from '@/src/hooks/useQuery';
import { formatPrice } from '@/src/locale/format';

/** The money that a provider, also a suspended one, loses by deleting the account. */
export function ProviderErasureNotices() {
  const { t } = useTranslation();
  const profile = useProviderAccount().data?.profile;
  const { data: summary, error } = useQuery(
    profile ? EARNINGS_SUMMARY_QUERY_KEY : null,
    fetchEarningsSummary,
  );
  const unpaidAmount = summary?.unpaidAmount ?? 0;

  return (
    <>
      {summary === undefined && <ErrorNotice error={error} />}
      {unpaidAmount > 0 && (
        <Notice
          tone="danger"
          message={t('erasure.account.unpaidBalance', {
            price: formatPrice(unpaidAmount),
          })}
        />
      )}
      {profile?.kinds.includes('teacher') && (
        <Notice message={t('erasure.account.teaching')} />
      )}
    </>
  );
}
