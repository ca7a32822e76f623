import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';

import { Button } from '@/src/components/atoms/Button';
import { Notice } from '@/src/components/atoms/Notice';

import type { ComposedSms } from './useEmergencyActions';

interface SmsNoticeProps {
  sms: ComposedSms;
  onShowText: () => void;
}

/** Follows the composer. Neither platform reports delivery, so it never says that the SMS was sent. */
export function SmsNotice({ sms: { location }, onShowText }: SmsNoticeProps) {
  const { t } = useTranslation();
  return (
    <>
      <Notice
        tone="brand"
        icon={MessageSquareText}
        message={t('emergency.checkMessages')}
        action={
          <Button
            label={t('emergency.notSent')}
            variant="outline"
            isCompact
            onPress={onShowText}
          />
        }
      />
      {typeof location === 'string' && (
        <Notice
          icon={MapPinOff}
          message={t(`emergency.location.${location}`)}
          action={
            location === 'denied' && (
              <Button
                label={t('emergency.settings')}
                variant="neutral"
                isCompact
                onPress={() => Linking.openSettings()}
              />
            )
          }
        />
      )}
    </>
  );
}
