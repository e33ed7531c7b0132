import { DAY_MS, MAX_PHOTO_BYTES } from '@podyezd/domain';
import { createImage, createRequest, uploadPhoto } from '@test/support/actions';
import { createHousehold, createUser } from '@test/support/factories';
import { startTestServer } from '@test/support/testServer';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { purgeUnattachedPhotosJob } from './purgeUnattachedPhotos';

const server = await startTestServer();

test('a stored photo is rotated upright and has no location data', async () => {
  const user = await createUser(server);
  const original = await createImage()
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '55/1 45/1 0/1' } })
    .toBuffer();
  const { width, height, exif } = await sharp(
    await user.get(await uploadPhoto(user, original)),
  ).metadata();
  expect({ width, height, exif }).toEqual({ width: 48, height: 64, exif: undefined });
});

test.each([
  ['a truncated JPEG', (await createImage().toBuffer()).subarray(0, 100)],
  ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['an empty file', Buffer.alloc(0)],
])('%s is refused as unreadable', async (_description, bytes) => {
  await expect(uploadPhoto(await createUser(server), bytes)).rejects.toMatchObject({
    status: 422,
    code: 'photo_unreadable',
  });
});

test('a photo over 15 MB is refused from its declared size', async () => {
  const user = await createUser(server);
  expect(await user.declareUpload('/uploads', MAX_PHOTO_BYTES + 1)).toEqual({
    code: 'payload_too_large',
    params: { maxMegabytes: 15 },
  });
});

test("another user's photo cannot be attached", async () => {
  const photoUrls = [await uploadPhoto(await createUser(server))];
  await expect(createRequest(await createHousehold(server), { photoUrls })).rejects.toMatchObject({
    code: 'photo_unavailable',
  });
});

test('only unattached photos are purged after a day', async () => {
  const household = await createHousehold(server);
  const urls = [await uploadPhoto(household.resident), await uploadPhoto(household.resident)];
  await createRequest(household, { photoUrls: [urls[0]] });
  server.advanceClock(DAY_MS);
  await purgeUnattachedPhotosJob.run(server.context);
  expect(await Promise.all(urls.map((url) => household.resident.send('GET', url)))).toMatchObject([
    { status: 200 },
    { status: 404 },
  ]);
});
