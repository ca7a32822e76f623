import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Pin } from '@/src/api/bookings';
import { getDeviceAdapters } from '@/src/device/adapters';
import { radii, useTheme } from '@/src/theme';

const MAP_HEIGHT = 220;

interface MapPanelProps {
  pin: Pin | undefined;
  onPinChange?: (pin: Pin) => void;
}

export function MapPanel(props: MapPanelProps) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const { PinMap } = getDeviceAdapters().maps;
  return (
    <View
      style={{
        height: MAP_HEIGHT,
        overflow: 'hidden',
        borderRadius: radii.card,
        backgroundColor: colors.inset,
      }}
    >
      <PinMap {...props} label={t('book.map')} isDark={isDark} />
    </View>
  );
}
