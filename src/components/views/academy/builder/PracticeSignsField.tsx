import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Hand from 'lucide-react-native/icons/hand';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';

import { Card } from '@/src/components/atoms/Card';
import { Chip } from '@/src/components/atoms/Chip';
import { IconTile } from '@/src/components/atoms/IconTile';
import { Column, Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { SignPicker } from '@/src/components/blocks/SignPicker';
import { useSign } from '@/src/hooks/useSigns';
import { getSignTexts } from '@/src/locale/signText';

import { MAX_PRACTICE_SIGN_COUNT } from './forms';

function SignChip({
  signId,
  onRemove,
}: {
  signId: string;
  onRemove: () => void;
}) {
  const { t } = useTranslation();
  const sign = useSign(signId).data;
  const title = sign ? getSignTexts(sign).title : '…';
  return (
    <Chip
      icon={X}
      label={title}
      aria-label={t('builder.deleteItem', { title })}
      onPress={onRemove}
    />
  );
}

interface PracticeSignsFieldProps {
  signIds: string[];
  onChange: (signIds: string[]) => void;
}

export function PracticeSignsField({
  signIds,
  onChange,
}: PracticeSignsFieldProps) {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <Card padding="sm" gap="sm">
      <Row gap="sm">
        <IconTile icon={Hand} size={56} />
        <Column grow>
          <Text variant="bodyStrong">{t('practice.title')}</Text>
          <Text variant="caption" color="secondaryText">
            {t('lessonForm.signsHint')}
          </Text>
        </Column>
      </Row>
      <Row wrap gap="xs">
        {signIds.map((signId) => (
          <SignChip
            key={signId}
            signId={signId}
            onRemove={() => onChange(signIds.filter((id) => id !== signId))}
          />
        ))}
        {signIds.length < MAX_PRACTICE_SIGN_COUNT && (
          <Chip
            icon={Plus}
            label={t('lessonForm.addSign')}
            onPress={() => setIsPicking(true)}
          />
        )}
      </Row>
      <SignPicker
        isOpen={isPicking}
        onClose={() => setIsPicking(false)}
        onSelect={({ id }) => onChange([...new Set([...signIds, id])])}
      />
    </Card>
  );
}
