import { useTranslation } from 'react-i18next';

import magnifyingGlass from '@iconify-icons/fluent-emoji-flat/magnifying-glass-tilted-left';
import Search from 'lucide-react-native/icons/search';

import type { ButtonProps } from '@/src/components/atoms/Button';
import { TextField } from '@/src/components/atoms/TextField';

import { EmptyState } from './EmptyState';

interface SignSearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SignSearchField(props: SignSearchFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      label={t('signSearch.label')}
      placeholder={t('signSearch.label')}
      isLabelHidden
      icon={Search}
      maxLength={100}
      autoCorrect={false}
      autoCapitalize="none"
      returnKeyType="search"
    />
  );
}

export function NoSignFound({ action }: { action?: ButtonProps }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      emoji={magnifyingGlass}
      title={t('signSearch.emptyTitle')}
      message={t('signSearch.emptyMessage')}
      action={action}
    />
  );
}
