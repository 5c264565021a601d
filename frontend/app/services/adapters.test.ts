import notifee, { EventType } from '@notifee/react-native';
import { Platform, Share } from 'react-native';
import ImagePicker from 'react-native-image-crop-picker';
import Toast from 'react-native-toast-message';
import { pickPhotos } from './photoPicker';
import { push } from './push';
import { shareLink } from './share';

describe('the photo picker', () => {
  it('asks for shrunk JPEGs, and gives URIs that can be uploaded', async () => {
    // iOS gives a bare path, and Android ignores `maxFiles`.
    ImagePicker.openPicker.mockResolvedValue([
      { path: '/tmp/a.jpg' },
      { path: 'file:///b.jpg' },
      { path: '/c.jpg' },
    ]);
    expect(await pickPhotos('library', 2)).toEqual(['file:///tmp/a.jpg', 'file:///b.jpg']);
    expect(ImagePicker.openPicker).toHaveBeenCalledWith(
      expect.objectContaining({ compressImageMaxWidth: 1600, forceJpg: true }),
    );
  });

  it('says nothing when cancelled, and explains a denied permission', async () => {
    const show = jest.spyOn(Toast, 'show');
    ImagePicker.openCamera
      .mockRejectedValueOnce({ code: 'E_PICKER_CANCELLED' })
      .mockRejectedValueOnce({ code: 'E_NO_CAMERA_PERMISSION' });
    expect(await pickPhotos('camera', 1)).toEqual([]);
    expect(show).not.toHaveBeenCalled();
    expect(await pickPhotos('camera', 1)).toEqual([]);
    expect(show).toHaveBeenCalledWith(
      expect.objectContaining({ text1: expect.stringContaining('İzin verilmedi') }),
    );
  });
});

describe('the push gateway', () => {
  it('notifies only the registered user, and keeps their text as text', async () => {
    await push.register('me');
    await push.send('someone-else', 'Başlık', 'x', { link: '/' });
    await push.send('me', 'Başlık', '<b>A & B', { link: '/news/1' });
    const body = Platform.OS === 'android' ? '&lt;b>A &amp; B' : '<b>A & B';
    expect(notifee.displayNotification.mock.calls).toMatchObject([
      [{ title: 'Başlık', body, data: { link: '/news/1' } }],
    ]);
  });

  it('hands a tap’s link to the app', async () => {
    const opened = jest.fn();
    push.onOpen(opened);
    const [[onEvent]] = notifee.onForegroundEvent.mock.calls;
    await onEvent({
      type: EventType.PRESS,
      detail: { notification: { data: { link: '/news/1' } } },
    });
    expect(opened).toHaveBeenCalledWith({ link: '/news/1' });
  });
});

it('shares a link in the message, where Android looks for it', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await shareLink('Başlık', '/news/1');
  expect(share).toHaveBeenCalledWith(
    expect.objectContaining({ message: 'Başlık\nhttp://localhost:3000/news/1' }),
  );
});
