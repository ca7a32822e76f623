import { useTranslation } from 'react-i18next';

import Pencil from 'lucide-react-native/icons/pencil';

import type { User } from '@/src/api/accounts';
import { Avatar } from '@/src/components/atoms/Avatar';
import { Card } from '@/src/components/atoms/Card';
import { Gradient } from '@/src/components/atoms/Gradient';
import { IconButton } from '@/src/components/atoms/IconButton';
import { Column, Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { formatPhone } from '@/src/helpers/phone';
import { useIsTextLarge } from '@/src/hooks/useIsTextLarge';
import { getLanguage } from '@/src/locale/i18n';

import { getCountryName } from './countries';

interface ProfileCardProps {
  user: User;
  onEdit: () => void;
}

export function ProfileCard({ user, onEdit }: ProfileCardProps) {
  const { t } = useTranslation();
  const country = getCountryName(user.countryCode, getLanguage());
  const isTextLarge = useIsTextLarge();
  return (
    <Card
      tint="heroStart"
      style={{ overflow: 'hidden', borderWidth: 0, zIndex: 0 }}
    >
      <Gradient from="heroStart" to="heroEnd" />
      <Row gap="sm">
        {!isTextLarge && <Avatar name={user.name} size={64} />}
        <Column grow>
          <Text
            variant="heading"
            color="onDark"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {user.name}
          </Text>
          <Text
            variant="caption"
            color="onDark"
            numberOfLines={1}
            maxFontSizeMultiplier={1.5}
          >
            {user.phone ? formatPhone(user.phone) : user.email}
          </Text>
          <Text variant="caption" color="onDark">
            {user.city ? `${user.city} · ${country}` : country}
          </Text>
        </Column>
        <IconButton icon={Pencil} label={t('profile.title')} onPress={onEdit} />
      </Row>
    </Card>
  );
}
