import CalendarDays from 'lucide-react-native/icons/calendar-days';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import MapPin from 'lucide-react-native/icons/map-pin';
import Siren from 'lucide-react-native/icons/siren';
import Timer from 'lucide-react-native/icons/timer';
import Video from 'lucide-react-native/icons/video';

import type { PurchaseKind } from '@/src/api/payments';
import type { IconComponent } from '@/src/components/atoms/Icon';
import { IconTile } from '@/src/components/atoms/IconTile';
import type { Tone } from '@/src/theme';

const TILES: Record<PurchaseKind, { icon: IconComponent; tone: Tone }> = {
  instant_call: { icon: Video, tone: 'accent' },
  emergency_call: { icon: Siren, tone: 'danger' },
  remote_booking: { icon: CalendarDays, tone: 'brand' },
  in_person_booking: { icon: MapPin, tone: 'brand' },
  extension: { icon: Timer, tone: 'accent' },
  course: { icon: GraduationCap, tone: 'success' },
};

export function PurchaseIcon({ kind }: { kind: PurchaseKind }) {
  return <IconTile {...TILES[kind]} />;
}
