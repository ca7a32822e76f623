import { useTranslation } from 'react-i18next';

import { Card } from '@/src/components/atoms/Card';
import { Column, Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';

const SERVICES = [
  { name: 'police', number: '999' },
  { name: 'ambulance', number: '998' },
  { name: 'fire', number: '997' },
] as const;

/** The UAE's voice emergency lines, for a hearing person nearby. */
export function BystanderNumbers({
  onCall,
}: {
  onCall: (number: string) => void;
}) {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <Text variant="caption" color="secondaryText">
        {t('emergency.bystander')}
      </Text>
      <Row gap="xs" align="stretch" wrap>
        {SERVICES.map(({ name, number }) => (
          <Card
            key={name}
            padding="xs"
            onPress={() => onCall(number)}
            style={{ flexGrow: 1, minWidth: '30%', gap: 0 }}
          >
            <Text variant="subheading" color="danger" align="center">
              {number}
            </Text>
            <Text variant="caption" align="center">
              {t(`emergency.service.${name}`)}
            </Text>
          </Card>
        ))}
      </Row>
    </Column>
  );
}
