import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import * as app from '@/testing/app';

const { phone, see, tap } = app;
const typeAlbum = (name) => fireEvent.changeText(screen.getByLabelText('Album name'), name);

beforeEach(async () => {
  await app.launch();
  await tap('Settings');
});

test('defaults and the album survive a restart and are used', async () => {
  app.choose('Strong');
  typeAlbum('  Sent   2027 ');
  await see('Album name');
  await app.launch();
  await app.finishVideo();
  await tap('Save to gallery');
  await see('Saved to “Sent 2027”');
  expect(phone.album('Sent 2027')).toHaveLength(1);
  expect(app.history()[0].settings.level).toBe('strong');
});

test('an album name that cannot be used says why, and the old one stands', async () => {
  const refused = ['', 'x'.repeat(41), ...(Platform.OS === 'android' ? ['../DCIM'] : [])];
  for (const name of refused) {
    typeAlbum('C');
    typeAlbum(name);
    expect(await screen.findByTestId('problem')).toHaveTextContent(/still saves to “Compressed”/);
  }
  typeAlbum('x'.repeat(40));
  await app.waitFor(() => expect(screen.queryByTestId('problem')).toBeNull());
});

test('About gives the privacy promise and the licences', async () => {
  await tap('About');
  expect(await see(/uploads nothing/)).toBeVisible();
  expect(await see('react-native-compressor')).toBeVisible();
});
