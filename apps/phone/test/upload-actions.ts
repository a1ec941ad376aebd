import { screen } from '@testing-library/react-native';
import { renderApp } from './render-app.tsx';
import { createSignedInUser, runServerCommand } from './test-server.ts';
import { pressControl } from './user-actions.ts';

const generatedFiles = new Map();

async function generateFiles(durationSeconds) {
  if (!generatedFiles.has(durationSeconds)) {
    const { audio, cover } = await runServerCommand('generateToneAndCover', durationSeconds);
    generatedFiles.set(durationSeconds, {
      audio: Buffer.from(audio, 'base64'),
      cover: Buffer.from(cover, 'base64'),
    });
  }
  return generatedFiles.get(durationSeconds);
}

export async function openUpload(durationSeconds = 40) {
  const user = await createSignedInUser();
  const { audio, cover } = await generateFiles(durationSeconds);
  const { device, session } = await renderApp({ user, url: '/my-tracks' });
  device.mediaPicker.setAudio('Glass_Orchard.m4a', audio);
  device.mediaPicker.setImage(cover, 600);
  await pressControl('Upload your first track');
  return { user, device, session };
}

export async function goToDetailsStep() {
  await pressControl('Choose audio file');
  await pressControl('Choose from photos');
  await screen.findByLabelText('Title');
}

export async function goToBurstStep() {
  await goToDetailsStep();
  await pressControl('Pop', 'radio');
  await pressControl('Next: pick your Burst');
  await screen.findByRole('adjustable', { name: 'Burst start' });
}
