import { useTranslation } from 'react-i18next';

import RotateCw from 'lucide-react-native/icons/rotate-cw';

import { IconButton } from '@/src/components/atoms/IconButton';
import { Notice } from '@/src/components/atoms/Notice';
import type { QuotedPrice } from '@/src/hooks/useQuotedPrice';
import { getErrorMessage } from '@/src/locale/errorMessages';

/** Says why a price is missing, with a retry. */
export function QuoteError({ quote }: { quote: QuotedPrice<unknown> }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="danger"
      message={getErrorMessage(quote.error)}
      action={
        <IconButton
          icon={RotateCw}
          variant="danger"
          label={t('common.retry')}
          onPress={quote.refresh}
        />
      }
    />
  );
}
