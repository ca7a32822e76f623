import { useTranslation } from 'react-i18next';

import Star from 'lucide-react-native/icons/star';

import type { Provider } from '@/src/api/providers';
import { Icon } from '@/src/components/atoms/Icon';
import { Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';

export function ProviderRating({
  ratingAvg,
  ratingCount,
}: Pick<Provider, 'ratingAvg' | 'ratingCount'>) {
  const { t } = useTranslation();
  return (
    <Row gap="xxs">
      <Icon
        icon={Star}
        size={15}
        color="primaryStart"
        isFilled={ratingAvg !== null}
      />
      <Text variant="caption" color="secondaryText">
        {ratingAvg === null
          ? t('providerCard.new')
          : t('providerCard.rating', {
              average: ratingAvg.toFixed(1),
              total: ratingCount,
            })}
      </Text>
    </Row>
  );
}
