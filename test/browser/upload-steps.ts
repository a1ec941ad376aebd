import path from 'node:path';

const coverPath = path.join(import.meta.dirname, '../../dev/server/demo/artwork/covers/glass-orchard.webp');

export async function chooseFile(page, buttonName, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).tap();
  await (await fileChooser).setFiles(file);
}

/** Starts at the first step. `audioFile` is a path or `{name, mimeType, buffer}`. */
export async function goToDetailsStep(page, audioFile) {
  await chooseFile(page, 'Choose audio file', audioFile);
  await chooseFile(page, 'Choose from photos', coverPath);
  await page.getByRole('radio').first().tap();
}

export async function goToBurstStep(page, audioFile) {
  await goToDetailsStep(page, audioFile);
  await page.getByRole('button', { name: 'Next: pick your Burst' }).tap();
  await page.getByRole('slider', { name: 'Burst start' }).waitFor();
}
