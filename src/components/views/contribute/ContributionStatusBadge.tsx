import { useTranslation } from 'react-i18next';

import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import X from 'lucide-react-native/icons/x';

import type { Contribution } from '@/src/api/contributions';
import { Badge } from '@/src/components/atoms/Badge';

const APPEARANCES = {
  processing: { tone: 'neutral', icon: ScanSearch },
  uploaded: { tone: 'accent', icon: Clock },
  accepted: { tone: 'success', icon: Check },
  rejected: { tone: 'danger', icon: X },
} as const;

export function ContributionStatusBadge({
  status,
}: Pick<Contribution, 'status'>) {
  const { t } = useTranslation();
  return (
    <Badge {...APPEARANCES[status]} label={t(`contributionStatus.${status}`)} />
  );
}
