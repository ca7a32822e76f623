import { fireEvent, render, screen } from '@testing-library/react-native';

import { mapsAdapter } from './phone';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
}));

const { PinMap } = mapsAdapter;
const PIN = { latitude: 25.23, longitude: 55.32 };

test.each(['press', 'poiClick'])('a %s event drops the pin', (eventName) => {
  const onPinChange = jest.fn();
  render(<PinMap label="Map" isDark={false} onPinChange={onPinChange} />);

  fireEvent(screen.getByLabelText('Map'), eventName, {
    nativeEvent: { coordinate: PIN },
  });

  expect(onPinChange).toHaveBeenCalledWith(PIN);
});

test('a read-only map opens on its fixed pin', () => {
  render(<PinMap label="Map" isDark={false} pin={PIN} />);

  expect(screen.getByLabelText('Map').props.initialRegion).toMatchObject(PIN);
  expect(screen.UNSAFE_getByType('Marker').props).toMatchObject({
    coordinate: PIN,
    draggable: false,
  });
});
