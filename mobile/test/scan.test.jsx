import { HINTS, JpegError, readFrame } from '@rentals/mrz';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { i18n } from '../src/i18n/index.js';
import { ScanScreen } from '../src/screens/scan/ScanScreen';
import { captureFrame, discardLeftoverPictures, pickFrame } from '../src/services/capture';
import { phone } from './support/fakeCamera.js';
import { openApp } from './support/openApp.js';
import { press, renderScreen } from './support/render.jsx';

jest.mock('expo-file-system', () => jest.requireActual('./support/fakeCamera.js').fileSystem);
jest.mock('expo-image-picker', () => jest.requireActual('./support/fakeCamera.js').picker);
jest.mock(
  'expo-image-manipulator',
  () => jest.requireActual('./support/fakeCamera.js').manipulator,
);
jest.mock('expo-camera', () => {
  const { useEffect, useImperativeHandle, useState } = jest.requireActual('react');
  const camera = jest.requireActual('./support/fakeCamera.js').phone;
  return {
    Camera: { requestCameraPermissionsAsync: async () => ({ granted: camera.granted }) },
    CameraView({ ref, enableTorch, onCameraReady }) {
      const [ready] = useState(() => onCameraReady);
      useImperativeHandle(ref, () => camera);
      useEffect(() => void ready(), [ready]);
      useEffect(() => void Object.assign(camera, { torch: enableTorch }), [enableTorch]);
      return null;
    },
  };
});

const SLOW = { timeout: 30_000 };
const numberIn = (frame) => readFrame(frame, { today: '2027-01-06' }).docNumber;

beforeEach(phone.reset);

async function openScan(fields) {
  const host = await openApp();
  const stay = await host.book('2027-01-06', '2027-01-09', fields);
  await renderScreen(ScanScreen, { reservationId: stay.id });
  return () => host.find('guests', { reservationId: stay.id });
}

test('a picture is cut to the viewfinder and read, and both of its files are deleted', async () => {
  expect(numberIn(await captureFrame(phone))).toBe('A48207315');
  expect(phone.edits).toEqual([
    { crop: { originX: 0, originY: 500, width: 3000, height: 3000 } },
    { resize: { width: 960 } },
  ]);
  expect([phone.written, phone.files.size]).toEqual([2, 0]);
});

test("a gallery photo is read, and the picker's copy is deleted", async () => {
  expect(numberIn(await pickFrame())).toBe('A48207315');
  expect([phone.written, phone.files.size]).toEqual([2, 0]);
});

test('a picture that cannot be decoded or shrunk leaves no file', async () => {
  phone.spoil = (bytes) => bytes.slice(2);
  await expect(captureFrame(phone)).rejects.toThrow(JpegError);
  await expect(pickFrame()).rejects.toMatchObject({ code: 'notAPhoto' });
  phone.whileRendering = () => Promise.reject(new Error('Out of memory'));
  await expect(captureFrame(phone)).rejects.toThrow('Out of memory');
  expect([phone.written, phone.files.size]).toEqual([5, 0]);
});

test('the pictures that a crash left are deleted, and nothing else', () => {
  ['Camera', 'ImageManipulator', 'ImagePicker'].forEach((folder) => phone.write(folder));
  const { uri } = phone.write('Invoices');
  discardLeftoverPictures();
  expect([...phone.files.keys()]).toEqual([uri]);
});

test('the screen reads frames until one is good, and completes the lead guest', async () => {
  phone.shows = 'no-zone';
  const guests = await openScan();
  await screen.findByRole('button', { name: 'Turn the torch on' });
  await press('Turn the torch on');
  expect(phone.torch).toBe(true);
  await waitFor(() => expect(phone.written).toBeGreaterThan(0), SLOW);
  phone.shows = 'passport';
  await screen.findByDisplayValue('A48207315', {}, SLOW);
  expect(phone.files.size).toBe(0);
  await press('Save');
  await screen.findByText('The screen before', {}, SLOW);
  await waitFor(() => expect(guests()).toMatchObject([{ isLead: true, docNumber: 'A48207315' }]));
});

test("the party's last document checks it in, under the host's spelling of the name", async () => {
  phone.shows = 'passport-german';
  const guests = await openScan({ adults: 1, leadGuest: { firstName: '', lastName: 'Grünwaldt' } });
  await screen.findByDisplayValue('C7KX40PT2', {}, SLOW);
  expect(screen.getByText('Guest 1 of 1 · Grünwaldt')).toBeOnTheScreen();
  await press('Save and check in');
  expect(await screen.findByText('Checked in', {}, SLOW)).toBeOnTheScreen();
  await waitFor(() =>
    expect(guests()).toMatchObject([{ firstName: 'Joern', lastName: 'Grünwaldt' }]),
  );
});

test('leaving in the middle of a capture leaves no file', async () => {
  let finish;
  phone.whileRendering = () => new Promise((resolve) => (finish = resolve));
  await openScan();
  await waitFor(() => expect(phone.files.size).toBe(1), SLOW);
  await press('Back');
  finish();
  await waitFor(() => expect([phone.written, phone.files.size]).toEqual([2, 0]), SLOW);
});

test('with the camera denied there is a link to Settings and the form', async () => {
  phone.granted = false;
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openScan();
  await screen.findByText('Camera access is off');
  await press('Open Settings');
  expect(openSettings).toHaveBeenCalled();
  expect(screen.getByLabelText('Document number')).toBeOnTheScreen();
});

test("each of the reader's hints has words", () => {
  expect(Object.keys(i18n.getResource('en', 'scan', 'hint')).sort()).toEqual([...HINTS].sort());
});
