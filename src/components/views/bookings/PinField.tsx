import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import MapPin from 'lucide-react-native/icons/map-pin';

import type { Pin } from '@/src/api/bookings';
import { Button } from '@/src/components/atoms/Button';
import { Column, Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';

import { MapPanel } from './MapPanel';

interface PinFieldProps {
  value: Pin | undefined;
  onChange: (pin: Pin | undefined) => void;
}

/** An optional pin. The map loads only when it is asked for. */
export function PinField({ value, onChange }: PinFieldProps) {
  const { t } = useTranslation();
  const [isMapOpen, setIsMapOpen] = useState(value !== undefined);

  if (!isMapOpen) {
    return (
      <Button
        isCompact
        variant="outline"
        icon={MapPin}
        label={t('book.addPin')}
        onPress={() => setIsMapOpen(true)}
      />
    );
  }
  return (
    <Column>
      <MapPanel pin={value} onPinChange={onChange} />
      <Row justify="space-between">
        <Text variant="caption" color="secondaryText">
          {t('book.pinHint')}
        </Text>
        <Button
          isCompact
          variant="link"
          label={t(value ? 'book.removePin' : 'common.close')}
          onPress={() => {
            onChange(undefined);
            setIsMapOpen(false);
          }}
        />
      </Row>
    </Column>
  );
}
