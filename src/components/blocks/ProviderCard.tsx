import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import BadgeCheck from 'lucide-react-native/icons/badge-check';

import {
  type Provider,
  type ServiceType,
  findService,
} from '@/src/api/providers';
import { Avatar } from '@/src/components/atoms/Avatar';
import { Card } from '@/src/components/atoms/Card';
import { Icon } from '@/src/components/atoms/Icon';
import { Column, Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { formatAmount } from '@/src/helpers/money';

import { ProviderRating } from './ProviderRating';

interface ProviderCardProps {
  provider: Provider;
  /** The service whose rate is shown. Without it the card has no rate. */
  serviceType?: ServiceType;
  isSelected?: boolean;
  /** Adds the biography and every language, as on a detail screen. */
  isExpanded?: boolean;
  onPress?: () => void;
}

export function ProviderCard({
  provider,
  serviceType,
  isSelected,
  isExpanded,
  onPress,
}: ProviderCardProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const service = serviceType && findService(provider, serviceType);
  const languages = [
    ...provider.signLanguages.map((name) => t(`signLanguage.${name}`)),
    ...provider.spokenLanguages.map((code) => t(`spokenLanguage.${code}`)),
  ];

  return (
    <Card padding="sm" isSelected={isSelected} onPress={onPress}>
      <Row gap="sm">
        <Avatar name={provider.name} isOnline={provider.isAvailable} />
        <Column grow>
          <Row gap="xxs">
            <Text variant="label" numberOfLines={2}>
              {provider.name}
            </Text>
            <Icon icon={BadgeCheck} size={18} color="brand" />
          </Row>
          <Text
            variant="caption"
            color="secondaryText"
            numberOfLines={isExpanded ? undefined : Math.ceil(2 * fontScale)}
          >
            {languages.join(' · ')}
          </Text>
          <ProviderRating {...provider} />
        </Column>
        {service && (
          <Column style={{ maxWidth: '32%' }}>
            <Text
              variant="subheading"
              color="brand"
              align="center"
              maxFontSizeMultiplier={1.5}
            >
              {formatAmount(service.ratePerMinute)}
            </Text>
            <Text
              variant="caption"
              color="secondaryText"
              align="center"
              maxFontSizeMultiplier={1.2}
            >
              {t('providerCard.rateUnit')}
            </Text>
          </Column>
        )}
      </Row>
      {isExpanded && <Text color="secondaryText">{provider.bio}</Text>}
    </Card>
  );
}
