import type { MapsAdapter, PinMapProps } from '@/src/device/maps/types';

const NORTH_WEST = { latitude: 25.3, longitude: 55.2 };
const SPAN_DEGREES = 0.2;

/** A drawn street grid over central Dubai, since the preview loads no map tiles. */
function PinMap({ label, pin, isDark, onPinChange }: PinMapProps) {
  const [land, street] = isDark ? ['#2B3038', '#454C57'] : ['#EFEBE2', '#FFF'];
  const streets = [20, 110].map(
    (angle) =>
      `repeating-linear-gradient(${angle}deg, ${street} 0 5px, transparent 5px 56px)`,
  );
  return (
    <div
      role="img"
      aria-label={label}
      onClick={({ clientX, clientY, currentTarget }) => {
        const box = currentTarget.getBoundingClientRect();
        const x = (clientX - box.left) / box.width;
        const y = (clientY - box.top) / box.height;
        onPinChange?.({
          latitude: NORTH_WEST.latitude - y * SPAN_DEGREES,
          longitude: NORTH_WEST.longitude + x * SPAN_DEGREES,
        });
      }}
      style={{
        position: 'absolute',
        inset: 0,
        background: [...streets, land].join(),
      }}
    >
      {pin && (
        <div
          style={{
            position: 'absolute',
            left: `${((pin.longitude - NORTH_WEST.longitude) / SPAN_DEGREES) * 100}%`,
            top: `${((NORTH_WEST.latitude - pin.latitude) / SPAN_DEGREES) * 100}%`,
            width: 12,
            height: 12,
            border: '8px solid #C80000',
            borderRadius: '50% 50% 50% 0',
            background: '#FFF',
            transform: 'translate(-50%, -120%) rotate(-45deg)',
          }}
        />
      )}
    </div>
  );
}

export const fakeMaps: MapsAdapter = { PinMap };
