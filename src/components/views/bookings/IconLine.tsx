import { Icon, type IconComponent } from '@/src/components/atoms/Icon';
import { Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';

interface IconLineProps {
  icon: IconComponent;
  text: string;
  isSmall?: boolean;
}

export function IconLine({ icon, text, isSmall }: IconLineProps) {
  return (
    <Row gap="xs">
      <Icon
        icon={icon}
        size={isSmall ? 16 : 20}
        color={isSmall ? 'secondaryText' : 'brand'}
      />
      <Text
        variant={isSmall ? 'caption' : 'body'}
        color={isSmall ? 'secondaryText' : 'text'}
      >
        {text}
      </Text>
    </Row>
  );
}
