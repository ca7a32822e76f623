import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import shield from '@iconify-icons/fluent-emoji-flat/shield';

import type { Schemas } from '@/src/api/client';
import { fetchBlockedUsers, unblockUser } from '@/src/api/moderation';
import { Avatar } from '@/src/components/atoms/Avatar';
import { Button } from '@/src/components/atoms/Button';
import { ListRow } from '@/src/components/atoms/ListRow';
import { ConfirmSheet } from '@/src/components/blocks/ConfirmSheet';
import { EmptyState } from '@/src/components/blocks/EmptyState';
import { PagedList } from '@/src/components/blocks/PagedList';
import { Screen } from '@/src/components/blocks/Screen';
import { usePagedQuery } from '@/src/hooks/usePagedQuery';

export function BlockedUsersScreen() {
  const { t } = useTranslation();
  const query = usePagedQuery('blocked-users', fetchBlockedUsers);
  const [selectedUser, setSelectedUser] = useState<Schemas['BlockedUser']>();

  return (
    <Screen title={t('blockedUsers.title')} isScrollable={false}>
      <PagedList
        query={query}
        empty={<EmptyState emoji={shield} title={t('blockedUsers.empty')} />}
        renderItem={(user) => (
          <ListRow
            title={user.name}
            leading={<Avatar name={user.name} size={48} />}
            trailing={
              <Button
                isCompact
                variant="outline"
                label={t('blockedUsers.unblock')}
                disabled={query.isReadOnly}
                onPress={() => setSelectedUser(user)}
              />
            }
          />
        )}
      />
      {selectedUser && (
        <ConfirmSheet
          isOpen
          onClose={() => setSelectedUser(undefined)}
          title={t('blockedUsers.confirmTitle', { name: selectedUser.name })}
          message={t('blockedUsers.confirmMessage')}
          confirmLabel={t('blockedUsers.unblock')}
          onConfirm={async () => {
            await unblockUser(selectedUser.id);
            await query.refresh();
          }}
        />
      )}
    </Screen>
  );
}
