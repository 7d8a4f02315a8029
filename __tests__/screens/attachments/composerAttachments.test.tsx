import { act, screen, waitFor } from '@testing-library/react-native';

import { AppError } from '@/domain/errors';
import type { PickedFile } from '@/services/device/files/filePort';

import { buildAttachment, buildPickedFile, MEGABYTE } from '../../support/attachments';
import { stallUpload } from '../../support/fakes/FakeFilePort';
import type { TestShop } from '../../support/fakes/testShop';
import { openTestConversation } from '../../support/screens/conversation';
import { fillField, pressButton, renderApp } from '../../support/screens/renderApp';

async function attachFiles({ services }: TestShop, ...files: Partial<PickedFile>[]) {
  services.files.pickFiles.mockResolvedValue(files.map(buildPickedFile));
  await pressButton('Attach');
  await pressButton('Files');
  await screen.findAllByRole('button', { name: /^Remove/ });
}

describe('sending', () => {
  it('sends several files on WhatsApp as several messages, without a removed one', async () => {
    const shop = await openTestConversation();
    await attachFiles(shop, { fileName: 'vase.heic' }, { fileName: 'wrong.pdf' }, {});

    await pressButton('Remove wrong.pdf');
    await fillField('Reply', 'Here you are');
    await pressButton('Send');

    await waitFor(() => expect(shop.listSends()).toHaveLength(2));
    const { uploads } = shop.services.files;
    expect(uploads).toMatchObject([
      { fileName: 'vase.jpg', mimeType: 'image/jpeg' },
      { fileName: 'invoice.pdf' },
    ]);
    expect(shop.listSends()).toMatchObject([
      { body: 'Here you are', attachmentIds: [uploads[0].id] },
      { body: '', attachmentIds: [uploads[1].id] },
    ]);
  });

  it('shows the upload progress, and returns a cancelled file to the composer', async () => {
    const shop = await openTestConversation();
    shop.services.files.handleUpload = (request) => {
      request.onProgress?.(40);
      return stallUpload(request);
    };
    await attachFiles(shop, { sizeBytes: 100 });
    await pressButton('Send');
    await screen.findByText('Uploading 40%');

    await pressButton(/^Cancel/);

    expect(await screen.findByRole('button', { name: 'Remove invoice.pdf' })).toBeVisible();
    expect(shop.listSends()).toEqual([]);
  });

  it('names a queued file without text in the inbox', async () => {
    const shop = await openTestConversation();
    await attachFiles(shop, {});
    act(() => shop.services.connectivity.setOnline(false));

    await pressButton('Send');
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: /Queued: Attachment/ })).toBeVisible();
  });

  it('takes the file of a message whose window had ended into an e-mail', async () => {
    await openTestConversation({
      messages: [
        {
          direction: 'outbound',
          status: 'failed',
          error: 'window_closed',
          attachments: [buildAttachment()],
        },
      ],
    });

    await pressButton(/^Send .* e-mail/);

    expect(await screen.findByRole('button', { name: 'Remove invoice.pdf' })).toBeVisible();
  });
});

describe('the draft', () => {
  it('keeps its file across a restart', async () => {
    const shop = await openTestConversation();
    await attachFiles(shop, {});

    screen.unmount();
    renderApp(shop.services);
    await pressButton(/^Mara Keller/);
    await pressButton('Send');

    await waitFor(() =>
      expect(shop.services.files.uploads).toMatchObject([{ fileName: 'invoice.pdf' }]),
    );
  });

  it('keeps text that is typed while a file is being prepared', async () => {
    const { services } = await openTestConversation();
    let resolvePick: (files: PickedFile[]) => void;
    services.files.pickFiles.mockReturnValue(new Promise((resolve) => (resolvePick = resolve)));
    await pressButton('Attach');
    await pressButton('Files');
    await fillField('Reply', 'Here you are');
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();

    act(() => resolvePick([buildPickedFile()]));

    await screen.findByRole('button', { name: 'Remove invoice.pdf' });
    expect(screen.getByLabelText('Reply')).toHaveDisplayValue('Here you are');
  });
});

describe('refusals', () => {
  it('names a file past 25 MB and attaches the others', async () => {
    await attachFiles(
      await openTestConversation(),
      { fileName: 'catalog.pdf', sizeBytes: 25 * MEGABYTE + 1 },
      {},
    );

    expect(screen.getByText('catalog.pdf: This file is larger than 25 MB.')).toBeVisible();
    expect(screen.getAllByRole('button', { name: /^Remove/ })).toHaveLength(1);
  });

  it("disables Send for a video past WhatsApp's limit", async () => {
    await attachFiles(await openTestConversation(), {
      fileName: 'boots.mp4',
      mimeType: 'video/mp4',
      sizeBytes: 16 * MEGABYTE + 1,
    });

    expect(screen.getByText(/boots\.mp4 is 16\.1 MB.* up to 16 MB/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('attaches the first ten of eleven files', async () => {
    await attachFiles(await openTestConversation(), ...Array(11).fill({}));

    expect(screen.getByText('A reply can carry up to 10 files.')).toBeVisible();
    expect(screen.getAllByRole('button', { name: /^Remove/ })).toHaveLength(10);
  });

  it('explains a denied camera permission', async () => {
    const { services } = await openTestConversation();
    services.files.pickFiles.mockRejectedValue(new AppError('camera_denied', 'Not granted'));

    await pressButton('Attach');
    await pressButton('Take a photo');

    expect(await screen.findByText('Camera access is needed to take a photo.')).toBeVisible();
  });
});
