import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ban from 'lucide-react-native/icons/ban';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Eraser from 'lucide-react-native/icons/eraser';
import Hand from 'lucide-react-native/icons/hand';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Info from 'lucide-react-native/icons/info';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserX from 'lucide-react-native/icons/user-x';

import { Button } from '@/src/components/atoms/Button';
import { Notice } from '@/src/components/atoms/Notice';
import { ConfirmSheet } from '@/src/components/blocks/ConfirmSheet';
import { QueryState } from '@/src/components/blocks/QueryState';
import { Screen } from '@/src/components/blocks/Screen';
import { useProfile, useRefreshAllQueries } from '@/src/hooks/useProfile';
import { useProviderAccount } from '@/src/hooks/useProviderAccount';
import { hasUnsentData } from '@/src/store/offlineSync';
import { signOut } from '@/src/store/sessionStore';

import { ActivityTabs } from './ActivityTabs';
import { Menu, MenuRow } from './Menu';
import { PreferencesMenu } from './PreferencesMenu';
import { ProfileCard } from './ProfileCard';

function ProviderMenu() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useProviderAccount().data?.profile?.status;
  const route =
    status === 'approved' ? 'ProviderDashboard' : 'ProviderApplication';
  return (
    <Menu>
      <MenuRow
        icon={BadgeCheck}
        tone="success"
        label={t(`account.${route}`)}
        detail={t(`account.providerStatus.${status ?? 'none'}`)}
        onPress={() => navigation.navigate(route)}
      />
    </Menu>
  );
}

export function AccountScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();
  const refreshAllQueries = useRefreshAllQueries();
  const [isSigningOut, setIsSigningOut] = useState(false);

  return (
    <Screen title={t('account.title')} onRefresh={refreshAllQueries}>
      <QueryState query={profile}>
        {(user) => (
          <ProfileCard
            user={user}
            onEdit={() => navigation.navigate('EditProfile')}
          />
        )}
      </QueryState>
      <ActivityTabs onSelect={(tab) => navigation.navigate(tab)} />
      <ProviderMenu />
      <Menu>
        <MenuRow
          icon={HeartPulse}
          tone="accent"
          label={t('account.medicalCard')}
          onPress={() => navigation.navigate('MedicalCard')}
        />
        <MenuRow
          icon={Hand}
          label={t('account.personalSigns')}
          onPress={() => navigation.navigate('PersonalSigns')}
        />
        <MenuRow
          icon={HeartHandshake}
          label={t('account.contribute')}
          onPress={() => navigation.navigate('Contribute')}
        />
        <MenuRow
          icon={Clapperboard}
          label={t('invite.title')}
          onPress={() => navigation.navigate('InviteVideo')}
        />
      </Menu>
      <PreferencesMenu />
      <Menu title={t('account.privacyAndData')}>
        <MenuRow
          icon={ShieldCheck}
          tone="neutral"
          label={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <MenuRow
          icon={Ban}
          tone="neutral"
          label={t('account.blockedUsers')}
          onPress={() => navigation.navigate('BlockedUsers')}
        />
        <MenuRow
          icon={Info}
          tone="neutral"
          label={t('credits.title')}
          onPress={() => navigation.navigate('Credits')}
        />
        <MenuRow
          icon={Eraser}
          tone="danger"
          label={t('erasure.data.title')}
          onPress={() => navigation.navigate('Erasure', { scope: 'data' })}
        />
        <MenuRow
          icon={UserX}
          tone="danger"
          label={t('erasure.account.title')}
          onPress={() => navigation.navigate('Erasure', { scope: 'account' })}
        />
      </Menu>
      <Button
        variant="neutral"
        icon={LogOut}
        label={t('account.signOut')}
        onPress={() => setIsSigningOut(true)}
      />
      <ConfirmSheet
        isOpen={isSigningOut}
        onClose={() => setIsSigningOut(false)}
        title={t('account.signOutTitle')}
        message={t('account.signOutMessage')}
        confirmLabel={t('account.signOut')}
        onConfirm={signOut}
      >
        {isSigningOut && hasUnsentData() && (
          <Notice tone="danger" message={t('account.signOutUnsynced')} />
        )}
      </ConfirmSheet>
    </Screen>
  );
}
