import sharp from 'sharp';

import { readArchive } from '../support/recording/readArchive';
import { downloadFile, page, pressButton } from './browserApp';

async function saveWithName(name: string) {
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await pressButton('Save');
}

async function exportItem(name: string) {
  await pressButton(new RegExp(`^${name}`));
  const { fileName, bytes } = await downloadFile('Export');
  expect(fileName).toBe(`${name}.zip`);
  return readArchive(bytes);
}

test('Record exports every frame with a decodable image', async () => {
  await pressButton('Record');
  await pressButton('Start');
  await page.getByLabel(/^Frames: [3-9]\d/).waitFor();
  await pressButton('Stop');
  await saveWithName('hall a');
  await pressButton('Back');
  await pressButton(/^Library/);

  const { manifest, entries, imageTimestampsUs, gyroscopeTimestampsUs } =
    await exportItem('hall a');
  expect(manifest).toMatchObject({ type: 'sim_recording', simulated: true, streamGaps: [] });
  expect(imageTimestampsUs.length).toBeGreaterThanOrEqual(manifest.frameCount - 1);
  expect(gyroscopeTimestampsUs.length).toBeGreaterThan(250);
  const image = await sharp(entries.get('images/000001000000.jpg')).metadata();
  expect(image).toMatchObject({ width: manifest.camera.width, height: manifest.camera.height });
});

test('Capture exports posed keyframes', async () => {
  await pressButton('Capture');
  await pressButton('Start');
  await page.getByLabel(/^Keyframes: ([5-9]|\d\d)/).waitFor();
  await pressButton('Stop');
  await pressButton('Continue');
  await saveWithName('floor 2');

  const { manifest, entries, imageTimestampsUs } = await exportItem('floor 2');
  expect(manifest).toMatchObject({ type: 'map_capture', captureStats: { quality: 'good' } });
  expect(imageTimestampsUs.length).toBeGreaterThanOrEqual(5);
  const { frames } = JSON.parse(entries.get('transforms.json').toString());
  expect(frames.filter((frame) => entries.has(frame.file_path))).toHaveLength(
    imageTimestampsUs.length,
  );
});

test('Verify exports a diagnostic recording that begins before its trigger', async () => {
  await pressButton('Verify');
  await pressButton(/Sample room/);
  await pressButton('Continue');
  await page.getByLabel(/^Localization: Localized/).waitFor();
  await pressButton('Start diagnostic recording');
  await pressButton(/^Stop/);
  await saveWithName('lobby-drift');
  await pressButton('End Verify');
  await pressButton('Show report');
  await page.getByRole('button', { name: 'Share HTML' }).waitFor();
  await page.getByRole('link', { name: /back/i }).click();
  await page.getByRole('link', { name: /^Home/ }).click();
  await pressButton(/^Library/);

  const { manifest, events, queryTimestampsUs } = await exportItem('lobby-drift');
  expect(manifest.type).toBe('diagnostic_recording');
  expect(events[0]).toMatchObject({ result: 'localized', timestampUs: queryTimestampsUs[0] });
});
