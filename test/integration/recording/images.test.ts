import { createTestServices } from '../../support/createTestServices';
import { createWalk } from '../../support/createWalk';
import { startRecorder } from '../../support/recording/openRecorder';
import { createPendingPromise } from './stubs';

function createServicesWithStalledEncoder() {
  const services = createTestServices();
  jest.spyOn(services.arDevice, 'captureImage').mockImplementation(createPendingPromise);
  return services;
}

function createServicesWithTenImagesPerSecond() {
  const walk = createWalk(10);
  const readImage = async (timestampUs) =>
    timestampUs % 100_000 === 0 ? walk.readImage(timestampUs) : null;
  return createTestServices({ ...walk, readImage });
}

test('keeps three images pending while the encoder stalls', async () => {
  const { services } = await startRecorder(2, createServicesWithStalledEncoder());
  expect(services.arDevice.captureImage).toHaveBeenCalledTimes(3);
});

test('holds three images while the disk stalls', async () => {
  const services = createTestServices();
  const stalledFile = {
    append: createPendingPromise,
    sync: createPendingPromise,
    close: createPendingPromise,
  };
  jest.spyOn(services.files, 'openForAppend').mockResolvedValue(stalledFile);
  jest.spyOn(services.arDevice, 'captureImage');
  await startRecorder(2, services);
  expect(services.arDevice.captureImage).toHaveBeenCalledTimes(3);
});

test('stops without waiting for pending images', async () => {
  const { recorder } = await startRecorder(2, createServicesWithStalledEncoder());
  expect(await recorder.stop()).toMatchObject({ state: 'saved', durationS: 2 });
});

test('does not write an image that arrives after the stop', async () => {
  const { services, recorder, advanceTo } = await startRecorder(1);
  const item = await recorder.stop();
  await advanceTo(2);
  expect(await services.files.getFileSize(item.filePath)).toBe(item.sizeBytes);
});

test('requests images again after failures to encode', async () => {
  const services = createTestServices();
  const captureImage = jest.spyOn(services.arDevice, 'captureImage');
  captureImage.mockRejectedValue(new Error('ERR_IMAGE_ENCODING'));
  const { recorder, advanceTo, readItemArchive } = await startRecorder(1, services);
  captureImage.mockRestore();
  await advanceTo(2);
  expect((await readItemArchive(await recorder.stop())).imageTimestampsUs).toContain(1.1e6);
});

test('counts the frames without an image as dropped', async () => {
  const { recorder, readItemArchive } = await startRecorder(
    2,
    createServicesWithTenImagesPerSecond(),
  );
  const { manifest } = await readItemArchive(await recorder.stop());
  expect(manifest).toMatchObject({ frameCount: 61, imageCount: 21, droppedImageCount: 40 });
});

test('does not show pending images as dropped', async () => {
  const { recorder } = await startRecorder(0.07, createServicesWithStalledEncoder());
  expect(recorder.getSnapshot()).toMatchObject({ frameCount: 3, droppedImageCount: 0 });
});

test('measures the image rate', async () => {
  const { recorder } = await startRecorder(5, createServicesWithTenImagesPerSecond());
  expect(recorder.getSnapshot().imagesPerSecond).toBe(10);
});
