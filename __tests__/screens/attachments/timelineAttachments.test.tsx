import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Attachment } from '@/domain/models/attachment';
import { closeCall, openCall } from '@/stores/callStore';

import { buildAttachment, MEGABYTE } from '../../support/attachments';
import { putMessage } from '../../support/fakes/testConversations';
import { createTestShop } from '../../support/fakes/testShop';
import { openTestConversation } from '../../support/screens/conversation';
import { pressButton } from '../../support/screens/renderApp';

const PHOTO = buildAttachment({
  fileName: 'parcel.jpg',
  mimeType: 'image/jpeg',
  thumbnail: { width: 720, height: 540 },
});
const VOICE_NOTE = buildAttachment({ fileName: 'voice.ogg', mimeType: 'audio/ogg; codecs=opus' });

function showAttachment(attachment: Attachment, shop = createTestShop()) {
  return openTestConversation({ messages: [{ body: '', attachments: [attachment] }] }, shop);
}

function showFailingAttachment(attachment: Attachment) {
  const shop = createTestShop();
  shop.services.files.isDownloadFailing = true;
  return showAttachment(attachment, shop);
}

describe('a photo', () => {
  it('loads its original only for the viewer, which shares it', async () => {
    const { files } = (await showAttachment(PHOTO)).services;
    await waitFor(() => expect(files.downloads).toEqual([{ id: PHOTO.id, variant: 'thumbnail' }]));

    await pressButton('Photo parcel.jpg');
    await waitFor(() => expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled());
    await pressButton('Share');

    expect(files.shareFile).toHaveBeenCalledWith(expect.stringMatching(/original$/), {
      fileName: 'parcel.jpg',
      mimeType: 'image/jpeg',
    });
  });

  it('keeps its size after a failed download, and loads on a tap', async () => {
    const { files } = (await showFailingAttachment(PHOTO)).services;
    expect(await screen.findByRole('button', { name: /Tap to retry/ })).toHaveStyle({
      width: 240,
      height: 180,
    });

    files.isDownloadFailing = false;
    await pressButton(/Tap to retry/);

    expect(await screen.findByRole('button', { name: 'Photo parcel.jpg' })).toHaveStyle({
      width: 240,
      height: 180,
    });
  });

  it('loads by itself when the connection returns', async () => {
    const { files, connectivity } = (await showFailingAttachment(PHOTO)).services;
    await screen.findByText(/Tap to retry/);
    act(() => connectivity.setOnline(false));
    expect(screen.getByText('Loads once you are back online')).toBeVisible();

    files.isDownloadFailing = false;
    act(() => connectivity.setOnline(true));

    await waitFor(() => expect(files.downloads).toHaveLength(1));
  });

  it('is deleted from the downloads when a colleague deletes the contact', async () => {
    const shop = await showAttachment(PHOTO);
    await waitFor(() => expect(shop.services.files.listKeys('downloads')).toHaveLength(1));

    act(() => shop.patchDocument('conversations/mara_1', { deletedAt: Date.now() }));

    await waitFor(() => expect(shop.services.files.listKeys('downloads')).toEqual([]));
  });

  it('appears once the server has fetched it', async () => {
    const shop = await showAttachment({
      ...PHOTO,
      state: 'downloading',
      thumbnail: null,
      sizeBytes: null,
    });
    await screen.findByText('Still arriving');

    act(() => void putMessage(shop, { ...shop.messages[0], attachments: [PHOTO] }));

    expect(await screen.findByRole('button', { name: 'Photo parcel.jpg' })).toBeVisible();
  });
});

describe('a document', () => {
  it('is downloaded and opened on a tap', async () => {
    const { files } = (await showAttachment(buildAttachment())).services;
    await screen.findByText('84 KB');
    expect(files.downloads).toEqual([]);

    await pressButton(/invoice\.pdf/);

    expect(files.openFile).toHaveBeenCalledTimes(1);
  });

  it('says offline that it is not on the device', async () => {
    const { connectivity } = (await showAttachment(buildAttachment())).services;
    await screen.findByText('invoice.pdf');
    act(() => connectivity.setOnline(false));

    await pressButton(/invoice\.pdf/);

    expect(await screen.findByText(/not on your device yet/)).toBeVisible();
  });

  it.each([
    ['too_large', /Larger than 25 MB/],
    ['unavailable', /No longer available/],
  ] as const)('names its size and the reason in the state %s', async (state, expectedReason) => {
    await showAttachment(buildAttachment({ state, sizeBytes: 25 * MEGABYTE + 1 }));

    expect(await screen.findByText(expectedReason)).toBeVisible();
    expect(screen.getByText('25.1 MB')).toBeVisible();
    expect(screen.queryByRole('button', { name: /invoice\.pdf/ })).toBeNull();
  });
});

describe('a voice note', () => {
  it('shows its duration and seeks', async () => {
    await showAttachment(VOICE_NOTE);
    await screen.findByText('0:18');

    fireEvent(screen.getByLabelText('Playback position'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(await screen.findByText('0:05')).toBeVisible();
  });

  it('plays until a call rings', async () => {
    await showAttachment(VOICE_NOTE);
    await screen.findByText('0:18');
    await pressButton('Play voice message');
    await screen.findByRole('button', { name: 'Pause voice message' });

    await act(async () => openCall({ status: 'incoming', number: null, contactId: null }));
    act(closeCall);

    expect(screen.getByRole('button', { name: 'Play voice message' })).toBeVisible();
  });

  it('offers another app when the device cannot play it', async () => {
    const shop = createTestShop();
    shop.services.audio.canDecode = false;
    await showAttachment(VOICE_NOTE, shop);

    await pressButton(/open it in another app/);

    expect(shop.services.files.shareFile).toHaveBeenCalledWith(expect.any(String), {
      fileName: 'voice.ogg',
      mimeType: 'audio/ogg',
    });
  });
});
