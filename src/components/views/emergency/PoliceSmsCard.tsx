import { useTranslation } from 'react-i18next';

import MapPin from 'lucide-react-native/icons/map-pin';
import Siren from 'lucide-react-native/icons/siren';

import { Button } from '@/src/components/atoms/Button';
import { Card } from '@/src/components/atoms/Card';
import { IconTile } from '@/src/components/atoms/IconTile';
import { Column, Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { ButtonRow } from '@/src/components/blocks/ButtonRow';
import { formatPhone } from '@/src/helpers/phone';

interface PoliceSmsCardProps {
  number: string;
  isLocating: boolean;
  onShareLocation: () => void;
  onComposeSms: () => void;
}

export function PoliceSmsCard({
  number,
  isLocating,
  onShareLocation,
  onComposeSms,
}: PoliceSmsCardProps) {
  const { t } = useTranslation();
  return (
    <Card padding="sm" gap="sm">
      <Row gap="sm">
        <IconTile icon={Siren} tone="danger" />
        <Column grow align="flex-start">
          <Text variant="label">{t('emergency.textPolice')}</Text>
          <Text variant="caption" color="secondaryText">
            {formatPhone(number)}
          </Text>
        </Column>
      </Row>
      <ButtonRow>
        <Button
          label={t('emergency.withLocation')}
          icon={MapPin}
          variant="emergency"
          isCompact
          grow
          isLoading={isLocating}
          onPress={onShareLocation}
        />
        <Button
          label={t('emergency.withoutLocation')}
          variant="danger"
          isCompact
          grow
          onPress={onComposeSms}
        />
      </ButtonRow>
    </Card>
  );
}
