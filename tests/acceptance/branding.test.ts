import { screen, waitFor, within } from '@testing-library/react-native';
import { DARK_TEXT_COLOR, DEFAULT_TEAM_COLORS, getSettingsPath } from '@varsity99/core';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Linking, processColor } from 'react-native';

import { addMember, createTestTeam, readTeam } from '../support/teamFixtures';
import { expectText } from './support/assertions';
import { fillField, tapControl } from './support/gestures';
import { launchIntoSettings } from './support/navigation';
import { backend, launchApp } from './support/phone';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ...jest.requireActual('expo-image-manipulator'),
  ImageManipulator: { manipulate: jest.fn() },
}));

const MEGABYTE = 1024 * 1024;
const LOGO_URL = 'data:image/png;base64,bG9nbw==';
const LOGO_LABEL = 'Eagles Football logo';

let team;
let image;
let imageContext;

beforeEach(async () => {
  jest.clearAllMocks();
  team = await createTestTeam(backend);
  image = {
    width: 1200,
    height: 800,
    saveAsync: jest.fn().mockResolvedValue({ base64: 'bG9nbw==' }),
    release: jest.fn(),
  };
  imageContext = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: jest.fn().mockResolvedValue(image),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(imageContext);
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
});

function openBranding() {
  return launchIntoSettings(team.head, 'Team Settings', 'Name, logo and colors');
}

async function chooseLogo(overrides = {}) {
  const asset = { uri: 'file:///logo', mimeType: 'image/png', fileSize: 2 * MEGABYTE };
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ ...asset, ...overrides }] });
  await tapControl('Choose logo');
}

async function saveBranding() {
  await tapControl('Save');
  await expectText('Saved for the whole team');
}

async function readLogoUrl() {
  return (await backend.readRecord(getSettingsPath(team.teamId), 'logo'))?.logoUrl ?? null;
}

function storeLogo() {
  return backend.db.doc(`teams/${team.teamId}/settings/logo`).set({ logoUrl: LOGO_URL });
}

test('acceptance 10: a 2 MB PNG logo and #0B3D91 show in a member’s header', async () => {
  const player = await addMember(backend, team, 'player');
  await openBranding();
  await chooseLogo();
  await screen.findByLabelText(LOGO_LABEL);
  await fillField('Primary color', '#0B3D91');
  await saveBranding();

  await launchApp({ account: player });
  const header = await screen.findByTestId('header');
  expect(await within(header).findByLabelText(LOGO_LABEL)).toHaveProp('source', { uri: LOGO_URL });
  const gradient = header.find((node) => typeof node.type === 'string' && node.props.colors);
  expect(gradient.props.colors.at(-1)).toBe(processColor('#0B3D91'));
});

test('case 18: an open app shows dark text on #E87722 and white text on #F56600', async () => {
  await launchApp({ account: await addMember(backend, team, 'player') });
  const title = await within(await screen.findByTestId('header')).findByText('Eagles Football');

  for (const [primaryColor, color] of [
    ['#E87722', DARK_TEXT_COLOR],
    ['#F56600', '#FFFFFF'],
  ]) {
    await backend.db.doc(`teams/${team.teamId}`).update({ primaryColor });
    await waitFor(() => expect(title).toHaveStyle({ color }));
  }
});

test('a new name and a palette color show in the preview, and are saved', async () => {
  await openBranding();
  await fillField('Team name', 'Hawks');
  await tapControl('Pick Primary color from a palette');
  await tapControl('Gold', 'radio');

  await waitFor(() => expect(screen.getByText('Hawks')).toHaveStyle({ color: DARK_TEXT_COLOR }));
  await saveBranding();
  expect(await readTeam(backend, team)).toMatchObject({ name: 'Hawks', primaryColor: '#FFC72C' });
});

test('a color changed on another phone is merged with a typed name', async () => {
  await openBranding();
  await fillField('Team name', 'Hawks');
  await backend.db.doc(`teams/${team.teamId}`).update({ primaryColor: '#7A0019' });
  await screen.findByDisplayValue('#7A0019');
  await saveBranding();

  expect(await readTeam(backend, team)).toMatchObject({ name: 'Hawks', primaryColor: '#7A0019' });
});

test('a PNG logo is cropped to its center square and resized to 256 pixels', async () => {
  await openBranding();
  await chooseLogo();
  await screen.findByLabelText(LOGO_LABEL);

  expect(launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: ['images'],
    allowsEditing: false,
    quality: 1,
    preferredAssetRepresentationMode: 'current',
  });
  expect(imageContext.crop).toHaveBeenCalledWith({
    originX: 200,
    originY: 0,
    width: 800,
    height: 800,
  });
  expect(imageContext.resize).toHaveBeenCalledWith({ width: 256, height: 256 });
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'png', base64: true });
});

test('a HEIC photo is stored as a JPEG', async () => {
  await openBranding();
  await chooseLogo({ mimeType: 'image/heic' });
  await screen.findByLabelText(LOGO_LABEL);
  await saveBranding();

  expect(await readLogoUrl()).toMatch(/^data:image\/jpeg;base64,/);
});

test.each([
  ['a GIF', { mimeType: 'image/gif' }, /isn’t a JPEG or PNG/],
  ['a file over 5 MB', { fileSize: 5 * MEGABYTE + 1 }, /is over 5 MB/],
  ['a corrupt file', {}, /Couldn’t use that picture/],
])('%s gets its message and keeps the stored logo', async (_, asset, expectedMessage) => {
  imageContext.renderAsync.mockRejectedValue(new Error('Decoding failed'));
  await storeLogo();
  await openBranding();
  await chooseLogo(asset);

  await expectText(expectedMessage);
  await saveBranding();
  expect(await readLogoUrl()).toBe(LOGO_URL);
});

test('denied photo access offers "Open settings"', async () => {
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });
  await openBranding();
  await chooseLogo();
  await tapControl('Open settings');

  expect(Linking.openSettings).toHaveBeenCalled();
  expect(launchImageLibraryAsync).not.toHaveBeenCalled();
});

test('an invalid hex value gets its message and saves nothing', async () => {
  await openBranding();
  await fillField('Primary color', '#0B3D9G');
  await fillField('Secondary color', '#FFFFFF');
  await tapControl('Save');

  await expectText('Enter a hex color like #0B3D91');
  expect(await readTeam(backend, team)).toMatchObject(DEFAULT_TEAM_COLORS);
});

test('the logo can be removed', async () => {
  await storeLogo();
  await openBranding();
  await tapControl('Remove logo');
  await saveBranding();

  expect(await readLogoUrl()).toBeNull();
});
