import { catalogueQuests } from '@eqt/core/catalogue/quests';
import { trailOf } from '@eqt/core/trail/trail';
import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import Constants from 'expo-constants';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import Svg from 'react-native-svg';
import { whereText } from '~/util/trailWords';
import { LANDMARKS } from '~/views/components/postcard/landmarks';
import { PlaceView } from '~/views/components/postcard/view';
import { drawCourse } from '~/views/components/questMap/drawing';
import { SCENERIES } from '~/views/components/scenery/sceneries';
import places from '../../../core/src/catalogue/places.json';
import { openApp, press, signUp } from '../support/app';
import { covered, joined, questNamed } from './history';

jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));
const mockToDataURL = jest.fn();
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-svg/lib/commonjs/fabric/NativeSvgViewModule', () => ({
  default: { toDataURL: (...args) => mockToDataURL(...args) },
}));

const UTMB = 'Ultra-Trail du Mont-Blanc';
const trails = catalogueQuests.flatMap(quest => trailOf(quest) ?? []);
const shows = async text =>
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
const layOut = async testID =>
  fireEvent(await screen.findByTestId(testID), 'layout', {
    nativeEvent: { layout: { width: 390, height: 400 } },
  });

test.each([
  [
    UTMB,
    40.9,
    'km',
    '2,060 m up, 3.1 km and 430 m of climbing to Croix du Bonhomme',
  ],
  [UTMB, 103, 'km', '2,290 m up, 7 km and 750 m of descent to La Fouly'],
  [
    'Badwater 135',
    0,
    'mi',
    /^280 ft below sea level, 17.5 mi and .* ft of climbing to Furnace Creek$/,
  ],
  ['Tour Divide', 0, 'km', /of climbing to Fernie$/],
  ['Spartathlon', 103, 'km', 'About 140 m up, 19.7 km to Ancient Nemea'],
])('%s at %d km says where the athlete is', (title, km, units, words) => {
  const quest = questNamed(title);
  expect(
    whereText(trailOf(quest), { ...quest, progress: km * 1000 }, units),
  ).toMatch(words);
});

test('every setting that the catalogue names can be drawn', () => {
  for (const [setting] of Object.values(places).flatMap(Object.values)) {
    const [landmark, scenery = 'alpine'] = setting.split(' ');
    expect(LANDMARKS).toHaveProperty(landmark);
    expect(SCENERIES).toHaveProperty(scenery);
  }
});

test("a card is drawn for a race, and for an athlete's own course with heights or without", () => {
  const { quest } = trailOf(questNamed(UTMB));
  const own = { ...quest, id: 'mine', inspiredBy: null };
  const heightless = {
    ...own,
    routeProfile: undefined,
    checkpoints: quest.checkpoints.map(({ heightM: _, ...rest }) => rest),
  };
  const drawings = [quest, own, heightless]
    .map(row => trailOf(row))
    .flatMap(trail =>
      [0, 4, 15].map(index =>
        JSON.stringify(
          render(
            <Svg>
              <PlaceView trail={trail} place={trail.places[index]} />
            </Svg>,
          ).toJSON(),
        )
          .match(/"d":"[^"]*"/g)
          .join(),
      ),
    );
  expect(new Set(drawings).size).toBe(9);
  expect(drawings.join()).not.toMatch(/NaN|Infinity|undefined/);
});

test('the map names the next checkpoint on every leg of every race', () => {
  for (const trail of trails)
    for (const { name, amount } of trail.places.slice(1)) {
      const { markers } = drawCourse(trail, 'km', { progress: amount - 1 });
      expect(markers.filter(pin => pin.named)).toMatchObject([{ label: name }]);
    }
});

test('from the quest to the map, a checkpoint and its shared card', async () => {
  Constants.expoConfig = { extra: { hasGoogleMapsKey: true } };
  const account = await signUp();
  const enrollmentId = await joined(account, UTMB, 10);
  await covered(account, 40, 3, { title: 'Commute', elevGainM: 400 });
  await openApp('Quest', { enrollmentId });
  await layOut('panorama');
  expect(
    screen.getByTestId('profile-done', { includeHiddenElements: true }),
  ).toBeTruthy();

  await press('Open the map');
  await shows(/^Commute · /);
  await layOut('route-map');
  fireEvent.press(await screen.findByLabelText('Les Contamines'));
  await press(/^Les Contamines/);
  await shows(/Notre-Dame de la Gorge/);
  await shows('Commute');
  await shows('310 m');
  await press('Next checkpoint');
  await shows('The card takes its colours when you get here.');
  expect(screen.queryByText('Share this card')).toBeNull();
  await press('Previous checkpoint');
  await press('Share this card');

  mockToDataURL.mockImplementationOnce((_tag, _size, answer) => answer());
  await press('Share the picture');
  await shows('The picture could not be made. Try again.');
  expect(shareAsync).not.toHaveBeenCalled();
  expect(mockToDataURL).toHaveBeenCalledTimes(1);

  mockToDataURL.mockImplementation((_tag, _size, answer) =>
    answer(btoa('PNG')),
  );
  await press('Share the picture');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri] = shareAsync.mock.calls[0];
  expect(uri).toMatch(/les-contamines\.png$/);
  expect(await new File(uri).text()).toBe('PNG');
  expect(mockToDataURL.mock.calls[1][1]).toEqual(
    Platform.OS === 'ios' ? undefined : { width: 1080, height: 1350 },
  );
});
