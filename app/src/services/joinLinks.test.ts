import { createJoinLink, parseJoinLink } from './joinLinks';
import appConfig from '../../app.json';

test('a link uses the scheme that the app registers', () => {
  expect(createJoinLink('K7M2QX')).toBe(`${appConfig.expo.scheme}://join/K7M2QX`);
});

test.each([
  'varsity99://join/K7M2QX',
  'Varsity99://join/k7m2qx',
  'varsity99://join/K7M2QX/',
  'varsity99://join/K7M2QX?source=camera',
])('%s yields its code', (url) => {
  expect(parseJoinLink(url)).toBe('K7M2QX');
});

test.each([
  '',
  'varsity99://join/',
  'varsity99://join/K7M2Q',
  'varsity99://join/K7M2QXX',
  'varsity99://join/K7M2Q0',
  'varsity99://join/K7M2QX/extra',
  'varsity99://join/%E0%A4%A',
  'varsity99://team/K7M2QX',
  'https://example.com/varsity99://join/K7M2QX',
])('"%s" is not an invitation', (url) => {
  expect(parseJoinLink(url)).toBeNull();
});
