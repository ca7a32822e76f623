import { useTranslation } from 'react-i18next';

import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { ApiError, isUnreachableError } from '@/src/api/errors';
import { Icon } from '@/src/components/atoms/Icon';
import { IconButton } from '@/src/components/atoms/IconButton';
import { Column, Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { getErrorMessage } from '@/src/locale/errorMessages';
import { formatTime } from '@/src/locale/format';
import { discardMessage, flushOutbox } from '@/src/store/chatStore';
import { createStyles, radii, spacing } from '@/src/theme';

import type { ChatRow } from './useChatRows';

function Failure({ messageId, code }: { messageId: string; code: string }) {
  const { t } = useTranslation();
  const error = new ApiError({ code, message: code });
  // The outbox is sent again at each reconnection.
  const isWaiting = isUnreachableError(error);
  return (
    <Row gap="xxs">
      <Text
        role="alert"
        variant="caption"
        color={isWaiting ? 'secondaryText' : 'danger'}
      >
        {isWaiting ? t('chat.waiting') : getErrorMessage(error)}
      </Text>
      <IconButton
        icon={RotateCw}
        label={t('chat.resend')}
        onPress={flushOutbox}
      />
      <IconButton
        icon={Trash2}
        label={t('chat.discard')}
        onPress={() => discardMessage(messageId)}
      />
    </Row>
  );
}

export function MessageBubble({ row }: { row: ChatRow }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { id, text, isOwn, sentAt, errorCode } = row;
  return (
    <Column gap="xxs" align={isOwn ? 'flex-end' : 'flex-start'}>
      <Column style={[styles.bubble, isOwn ? styles.own : styles.received]}>
        <Text selectable>{text}</Text>
        <Row gap="xxs" justify="flex-end">
          <Text variant="tab" color="secondaryText">
            {sentAt
              ? formatTime(sentAt)
              : t(errorCode ? 'chat.notSent' : 'chat.sending')}
          </Text>
          {isOwn && (
            <Icon
              icon={sentAt ? Check : Clock}
              size={14}
              color="secondaryText"
            />
          )}
        </Row>
      </Column>
      {!!errorCode && <Failure messageId={id} code={errorCode} />}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.panel,
  },
  own: {
    borderBottomEndRadius: spacing.xxs,
    backgroundColor: colors.accentTint,
  },
  received: {
    borderBottomStartRadius: spacing.xxs,
    backgroundColor: colors.brandTint,
  },
}));
