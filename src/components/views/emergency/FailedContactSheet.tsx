import { useTranslation } from 'react-i18next';

import Share2 from 'lucide-react-native/icons/share-2';

import { Button } from '@/src/components/atoms/Button';
import { Card } from '@/src/components/atoms/Card';
import { Text } from '@/src/components/atoms/Text';
import { ErrorNotice } from '@/src/components/blocks/ErrorNotice';
import { Sheet } from '@/src/components/blocks/Sheet';
import { getDeviceAdapters } from '@/src/device/adapters';
import { formatPhone } from '@/src/helpers/phone';
import { useAction } from '@/src/hooks/useAction';

import type { FailedContact } from './useEmergencyActions';

interface FailedContactSheetProps {
  contact: FailedContact;
  onClose: () => void;
}

/** Shows the number and the text, for use from another phone or another app. */
export function FailedContactSheet({
  contact: { number, text },
  onClose,
}: FailedContactSheetProps) {
  const { t } = useTranslation();
  const sharing = useAction((sharedText: string) =>
    getDeviceAdapters().emergency.shareText(sharedText),
  );
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t(text ? 'emergency.smsFailed' : 'emergency.callFailed')}
      footer={
        !!text && (
          <>
            <ErrorNotice error={sharing.error} />
            <Button
              label={t('emergency.shareElsewhere')}
              icon={Share2}
              onPress={() => sharing.run(text)}
            />
          </>
        )
      }
    >
      <Text color="secondaryText">{t('emergency.showToSomeone')}</Text>
      <Card tint="dangerTint">
        {!!number && (
          <Text
            variant="title"
            color="danger"
            align="center"
            maxFontSizeMultiplier={1.2}
            selectable
          >
            {formatPhone(number)}
          </Text>
        )}
        {text?.split('\n').map((line, index) => (
          <Text key={index} variant="label" align="center" selectable>
            {line}
          </Text>
        ))}
      </Card>
    </Sheet>
  );
}
