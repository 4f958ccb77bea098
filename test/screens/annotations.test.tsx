import { screen } from 'expo-router/testing-library';

import { addDemoProfile } from '../../dev/fakes/addDemoProfile';
import { FakeLocalizationService } from '../../dev/fakes/FakeLocalizationService';
import { RequestError } from '../../src/core/network/RequestError';
import { listProfiles, setMapOrigin } from '../../src/core/profiles/profileStorage';
import { saveProfile } from '../../src/core/profiles/saveProfile';
import {
  createAnnotationEntries,
  createAnnotationEntry,
  encodeJson,
} from '../support/localization/annotationFiles';
import { createProfileInput } from '../support/localization/providerResponders';
import { advanceTime, openRoute, pressControl, renderApp } from '../support/renderApp';

async function openAnnotations(prepareData = addDemoProfile) {
  const { services, toolkit } = await renderApp({ prepareData });
  const [{ maps }] = await listProfiles(toolkit);
  await openRoute(`/annotations/${maps[0].id}`);
  return {
    async importEntries(entries: unknown[]) {
      services.filePicker.fileBytes = encodeJson(entries);
      await pressControl('Import file');
    },
  };
}

async function pressRefresh() {
  await pressControl('Refresh');
  await advanceTime(300);
}

test('says what to do when the map has no annotations', async () => {
  await openAnnotations();
  expect(screen.getByText(/Refresh to download them/)).toBeOnTheScreen();
});

test('lists the annotations from the URL after Refresh', async () => {
  await openAnnotations();
  await pressRefresh();
  expect(screen.getByText('Exit door')).toBeOnTheScreen();
});

test('shows a download error beside the cached annotations', async () => {
  await openAnnotations();
  await pressRefresh();
  jest
    .spyOn(FakeLocalizationService.prototype, 'fetchAnnotations')
    .mockRejectedValueOnce(new RequestError('network', 'No connection.'));
  await pressRefresh();
  expect(screen.getByText('No connection.')).toBeOnTheScreen();
  expect(screen.getByText('Exit door')).toBeOnTheScreen();
});

test('offers no Refresh for a map without a URL', async () => {
  await openAnnotations((toolkit) => saveProfile(toolkit, createProfileInput('immersal')));
  expect(screen.getByRole('button', { name: /Refresh|Import/ })).toHaveTextContent('Import file');
});

test('says why a georeferenced map hides an imported annotation', async () => {
  const { importEntries } = await openAnnotations(async (toolkit) => {
    const { maps } = await addDemoProfile(toolkit);
    await setMapOrigin(toolkit, maps[0].id, { latitudeDeg: 47, longitudeDeg: 8, heightM: 400 });
  });
  await importEntries([createAnnotationEntry('door')]);
  expect(screen.getByText(/Hidden: it needs a “geoOrigin”/)).toBeOnTheScreen();
});

test('reports what an import changed', async () => {
  const { importEntries } = await openAnnotations();
  await importEntries(createAnnotationEntries(1));
  await importEntries(createAnnotationEntries(3));
  expect(screen.getByText('2 annotations added, 1 with the same ID replaced')).toBeOnTheScreen();
});

test('names the entry and the field of a bad file', async () => {
  const { importEntries } = await openAnnotations();
  await importEntries([createAnnotationEntry('a', { position: { x: 1, y: 2 } })]);
  expect(screen.getByText('Entry 1: position.z is missing.')).toBeOnTheScreen();
});

test('shows no message when the file picker is canceled', async () => {
  await openAnnotations();
  await pressControl('Import file');
  expect(screen.queryByRole('alert')).toBeNull();
});

test('renders only the first rows of 5,000 annotations', async () => {
  const { importEntries } = await openAnnotations();
  await importEntries(createAnnotationEntries(5000));
  expect(screen.getByLabelText('Annotations: 5000')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Label /).length).toBeLessThan(100);
});

test('deletes an annotation after confirmation', async () => {
  const { importEntries } = await openAnnotations();
  await importEntries(createAnnotationEntries(2));
  await pressControl('Delete Label 1');
  await pressControl('Delete');
  expect(screen.getByText(/^Label /)).toHaveTextContent('Label 2');
});

test('deletes all imported annotations and keeps the downloaded ones', async () => {
  const { importEntries } = await openAnnotations();
  await pressRefresh();
  await importEntries(createAnnotationEntries(2));
  await pressControl('Delete all imported');
  await pressControl('Delete');
  expect(screen.getByLabelText('Annotations: 6')).toBeOnTheScreen();
});

test('explains a link to a map that was removed', async () => {
  await renderApp();
  await openRoute('/annotations/unknown');
  expect(screen.getByText('This map was removed from its profile.')).toBeOnTheScreen();
});
