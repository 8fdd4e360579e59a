import { catalogueQuests } from '@eqt/core/catalogue/quests';
import { boxesMeet } from '@eqt/core/geo/mercator';
import { toPixel } from '@eqt/core/geo/camera';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { camera } from 'react-native-maps';
import { ProfileContext } from '~/util/hooks/useProfile';
import { RouteMap } from '~/views/components/map';
import { projectContent, viewOfAll } from '~/views/components/map/content';
import { placeLabels } from '~/views/components/map/plain/labels';
import { network } from './support/network';

jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));

const size = { width: 390, height: 260 };
const north = count =>
  Array.from({ length: count }, (_, index) => ({
    lat: 46 + index * 3e-5,
    lon: 7,
  }));
const pacific = [
  { lat: 35.7, lon: 139.7 },
  { lat: 37.7, lon: -122.4 },
];

const map = (props, units = 'km') => (
  <ProfileContext value={{ units }}>
    <RouteMap label="Route" height={size.height} {...props} />
  </ProfileContext>
);

function show(props, units?) {
  render(map(props, units));
  fireEvent(screen.getByTestId('route-map'), 'layout', {
    nativeEvent: { layout: size },
  });
}

const drawnXs = () =>
  screen.getByTestId('map-line').props.d.slice(1).split('L').map(parseFloat);

beforeEach(() => {
  network.online = true;
  Constants.expoConfig = { extra: { hasGoogleMapsKey: true } };
});
afterEach(() => jest.useRealTimers());

describe("the device's map", () => {
  test('draws geodesic lines and pins, and frames a route over the date line', () => {
    show({
      lines: [{ points: pacific }],
      markers: [{ point: pacific[0], kind: 'position', label: '0 km' }],
    });
    const { initialRegion } = screen.getByTestId('native-map').props;
    expect(initialRegion.longitude).toBeCloseTo(-171.35);
    expect(initialRegion.longitudeDelta).toBeLessThan(130);
    expect(screen.getByTestId('native-polyline').props).toMatchObject({
      geodesic: true,
      coordinates: [
        { latitude: 35.7, longitude: 139.7 },
        { latitude: 37.7, longitude: -122.4 },
      ],
    });
    expect(screen.getByText('0 km')).toBeOnTheScreen();
  });

  test('follows a growing route until it is touched, and reports taps', () => {
    const onPressPoint = jest.fn();
    const props = count => ({
      interactive: true,
      onPressPoint,
      lines: [{ points: north(count) }],
    });
    show(props(100));
    const native = screen.getByTestId('native-map');
    fireEvent(native, 'mapReady');
    camera.animateToRegion.mockClear();
    screen.rerender(map(props(500)));
    fireEvent(native, 'touchStart');
    fireEvent(native, 'press', {
      nativeEvent: { coordinate: { latitude: 1, longitude: 2 } },
    });
    screen.rerender(map(props(900)));

    expect(camera.animateToRegion).toHaveBeenCalledTimes(1);
    expect(onPressPoint.mock.calls).toEqual([[{ lat: 1, lon: 2 }]]);
  });

  test('gives way to the plain map while offline', () => {
    show({ lines: [{ points: north(100) }] });
    act(() => network.setOnline(false));
    expect(screen.queryByTestId('native-map')).toBeNull();
    expect(screen.getByTestId('map-line')).toBeOnTheScreen();
    act(() => network.setOnline(true));
    expect(screen.getByTestId('native-map')).toBeOnTheScreen();
  });

  test('needs a key on Android alone', () => {
    Constants.expoConfig = { extra: { hasGoogleMapsKey: false } };
    show({ lines: [{ points: north(100) }] });
    expect(!!screen.queryByTestId('native-map')).toBe(Platform.OS === 'ios');
  });

  test.each([true, false])(
    'gives way on Android unless its tiles come: %s',
    tilesCome => {
      jest.useFakeTimers();
      show({ lines: [{ points: north(100) }] });
      if (tilesCome) fireEvent(screen.getByTestId('native-map'), 'mapLoaded');
      act(() => jest.advanceTimersByTime(20_000));
      expect(!!screen.queryByTestId('native-map')).toBe(
        tilesCome || Platform.OS === 'ios',
      );
    },
  );
});

describe('the plain map', () => {
  beforeEach(() => network.setOnline(false));

  test('draws a route over the date line from west to east, on a coast', async () => {
    show({ lines: [{ points: pacific }] });
    expect(drawnXs()).toEqual([...drawnXs()].sort((a, b) => a - b));
    expect(
      (await screen.findByTestId('map-coast', {}, { timeout: 30_000 })).props.d
        .length,
    ).toBeGreaterThan(1000);
  });

  test('draws 2,000 points with no more than its pixels can show, and no coast so close in', async () => {
    show({ lines: [{ points: north(2000) }] });
    await act(async () => {});
    expect(drawnXs().length).toBeLessThan(size.height);
    expect(screen.queryByTestId('map-coast')).toBeNull();
  });

  test("has a scale in the athlete's units, which follows the zoom", () => {
    show({ interactive: true, lines: [{ points: north(2000) }] }, 'mi');
    expect(screen.getByText('2 mi')).toBeOnTheScreen();
    fireEvent.press(screen.getByRole('button', { name: 'Zoom in' }));
    expect(screen.getByText('1 mi')).toBeOnTheScreen();
    fireEvent.press(
      screen.getByRole('button', { name: 'Show the whole route' }),
    );
    expect(screen.getByText('2 mi')).toBeOnTheScreen();
  });

  test("keeps labels apart, and the athlete's in view, at every checkpoint of every race", () => {
    for (const { checkpoints } of catalogueQuests) {
      for (const point of checkpoints) {
        const content = projectContent(
          [],
          [
            ...checkpoints.map(other => ({
              point: other,
              kind: 'checkpoint',
              label: other.name,
            })),
            { point, kind: 'position', label: '1,234 km' },
          ],
        );
        const view = viewOfAll(content, { size, minSpanM: 400 });
        const pins = content.markers.map(marker => ({
          ...marker,
          pixel: toPixel(view, marker.spot),
        }));
        const labels = placeLabels(pins, [], [], size);
        expect(labels[0].pin.kind).toBe('position');
        expect(
          labels.filter(a =>
            labels.some(b => a !== b && boxesMeet(a.box, b.box)),
          ),
        ).toEqual([]);
      }
    }
  });
});
