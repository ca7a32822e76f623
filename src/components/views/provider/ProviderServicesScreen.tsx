import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import label from '@iconify-icons/fluent-emoji-flat/label';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import Video from 'lucide-react-native/icons/video';

import { type ServiceType, findService } from '@/src/api/providers';
import { Badge } from '@/src/components/atoms/Badge';
import { IconTile } from '@/src/components/atoms/IconTile';
import { ListRow } from '@/src/components/atoms/ListRow';
import { Text } from '@/src/components/atoms/Text';
import { Illustration } from '@/src/components/blocks/Illustration';
import { formatPrice } from '@/src/locale/format';

import { type ApprovedAccount, ProviderScreen } from './ProviderScreen';
import { ServiceSheet } from './ServiceSheet';

const SERVICE_TYPES = [
  { type: 'instant', icon: Video },
  { type: 'remote_booking', icon: CalendarClock },
  { type: 'in_person', icon: MapPin },
] as const;

function ServiceList(account: ApprovedAccount) {
  const { t } = useTranslation();
  const [editedType, setEditedType] = useState<ServiceType>();

  function describeService(type: ServiceType): string {
    const service = findService(account.profile, type);
    if (!service) {
      return t('providerServices.notOffered');
    }
    const rate = t('providerServices.perMinute', {
      price: formatPrice(service.ratePerMinute),
    });
    const minimum = t('providerServices.atLeast', {
      duration: t('common.minutes', { count: service.minMinutes }),
    });
    return type === 'instant' ? rate : `${rate} · ${minimum}`;
  }

  return (
    <>
      <Illustration emoji={label} />
      <Text variant="subheading" align="center">
        {t('providerServices.prompt')}
      </Text>
      {SERVICE_TYPES.map(({ type, icon }) => {
        const isOffered = findService(account.profile, type) !== undefined;
        return (
          <ListRow
            key={type}
            title={t(`providerServices.${type}`)}
            subtitle={describeService(type)}
            leading={
              <IconTile icon={icon} tone={isOffered ? 'brand' : 'neutral'} />
            }
            trailing={
              isOffered ? undefined : (
                <Badge
                  tone="brand"
                  icon={Plus}
                  label={t('providerServices.add')}
                />
              )
            }
            onPress={account.isReadOnly ? undefined : () => setEditedType(type)}
          />
        );
      })}
      {editedType && (
        <ServiceSheet
          account={account}
          type={editedType}
          onClose={() => setEditedType(undefined)}
        />
      )}
    </>
  );
}

export function ProviderServicesScreen() {
  const { t } = useTranslation();
  return (
    <ProviderScreen title={t('providerServices.title')}>
      {(account) => <ServiceList {...account} />}
    </ProviderScreen>
  );
}
