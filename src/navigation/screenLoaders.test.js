import { SCREEN_LOADERS } from './screenLoaders';

it.each(Object.entries(SCREEN_LOADERS))('loads the %s screen', (routeKey, loadScreen) => {
  expect(loadScreen()).toBeInstanceOf(Function);
});
