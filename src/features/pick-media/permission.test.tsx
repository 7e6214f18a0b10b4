import { act, screen } from '@testing-library/react-native';

import * as app from '@/testing/app';

const { phone, see, tap } = app;

async function tapVideoUnder(permission) {
  phone.library.permission = permission;
  await app.launch();
  phone.willPick(app.shortClip);
  await tap('Video');
}

test('the first pick explains, asks, and goes on to the picker', async () => {
  await tapVideoUnder('unasked');
  await tap('Allow access');
  await app.button('Compress');
  await tap('Back');
  expect(app.route()).toBe('/');
});

test('a refusal turns into Open settings, and coming back with access goes on', async () => {
  phone.library.answer = 'denied';
  await tapVideoUnder('unasked');
  await tap('Allow access');
  await tap('Open settings');
  act(() => phone.setAppState('background'));
  phone.library.permission = 'limited';
  act(() => phone.setAppState('active'));
  await app.button('Compress');
  expect(phone.picking.calls).toHaveLength(1);
});

test('a file can be chosen without library access', async () => {
  await tapVideoUnder('denied');
  await tap('Choose without library access');
  expect(await see('Coast.mp4')).toBeVisible();
});

test('a file that is no video gets its reason on Home and leaves no copy', async () => {
  await app.launch();
  phone.willPick({ name: 'empty.mp4', bytes: 0 });
  await tap('Video');
  expect(await screen.findByTestId('problem')).toHaveTextContent(/could not be/);
  expect(phone.cachedFiles()).toEqual([]);
});

test.each(['/result/nothing', '/compare/nothing', '/nowhere'])(
  '%s leads back home',
  async (url) => {
    await app.launch(url);
    expect(await screen.findByTestId('problem')).toHaveTextContent(/Nothing here/);
    await tap('Go to Home');
    expect(await app.button('Video')).toBeVisible();
  },
);
