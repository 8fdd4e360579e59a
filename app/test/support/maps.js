// The native map, as plain views that keep their props.
jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = require('react');
  const { View } = require('react-native');
  const part = testID =>
    function MapPart(props) {
      return createElement(View, { testID, ...props });
    };
  const camera = {
    fitToCoordinates: jest.fn(),
    animateToRegion: jest.fn(),
    animateCamera: jest.fn(),
  };
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => camera);
    return createElement(View, { testID: 'native-map', ...props });
  }
  return {
    __esModule: true,
    default: MapView,
    Marker: part('native-marker'),
    Polyline: part('native-polyline'),
    camera,
  };
});

// Jest has no `import()`.
jest.mock('~/views/components/map/plain/editions', () => ({
  EDITIONS: jest
    .requireActual('~/views/components/map/plain/editions')
    .EDITIONS.map(edition => ({
      ...edition,
      read: async () => ({
        default: require('world-atlas/countries-50m.json'),
      }),
    })),
}));
