import { escape, once } from 'es-toolkit';
import { createRequire } from 'node:module';
import path from 'node:path';
import sharp, { type CreateText, type OutputInfo } from 'sharp';
import { videoColors } from './video-layout.ts';

/** Each family's file in the @expo-google-fonts scope, in fallback order. */
const fontFiles = {
  Figtree: 'figtree/600SemiBold/Figtree_600SemiBold.ttf',
  'Noto Sans': 'noto-sans/700Bold/NotoSans_700Bold.ttf',
  'Noto Sans Arabic': 'noto-sans-arabic/700Bold/NotoSansArabic_700Bold.ttf',
  'Noto Sans Devanagari': 'noto-sans-devanagari/700Bold/NotoSansDevanagari_700Bold.ttf',
  'Noto Sans Hebrew': 'noto-sans-hebrew/700Bold/NotoSansHebrew_700Bold.ttf',
  'Noto Sans Thai': 'noto-sans-thai/700Bold/NotoSansThai_700Bold.ttf',
  'Noto Sans SC': 'noto-sans-sc/700Bold/NotoSansSC_700Bold.ttf',
  'Noto Sans KR': 'noto-sans-kr/700Bold/NotoSansKR_700Bold.ttf',
  'Noto Sans Math': 'noto-sans-math/400Regular/NotoSansMath_400Regular.ttf',
  'Noto Color Emoji': 'noto-color-emoji/400Regular/NotoColorEmoji_400Regular.ttf',
  'Bricolage Grotesque': 'bricolage-grotesque/700Bold/BricolageGrotesque_700Bold.ttf',
};

interface Paragraph {
  text: string;
  fontFamily: keyof typeof fontFiles;
  fontSizePx: number;
  opacityPercent?: number;
}

interface TextBox {
  width: number;
  height: number;
  align: 'left' | 'centre';
}

interface TextImage {
  data: Buffer;
  info: OutputInfo;
}

/** Replaces the system's fonts with `fontFiles` for the whole process, so every machine draws the same text. */
const loadFonts = once(async () => {
  process.env.FONTCONFIG_FILE = path.join(import.meta.dirname, 'fonts.conf');
  // On macOS, Pango otherwise uses Core Text and ignores fontconfig.
  process.env.PANGOCAIRO_BACKEND = 'fontconfig';
  const require = createRequire(import.meta.url);
  for (const fontFile of Object.values(fontFiles)) {
    // sharp takes one `fontfile` per call, and keeps it loaded.
    await sharp({
      text: { text: 'a', fontfile: require.resolve(`@expo-google-fonts/${fontFile}`) },
    }).metadata();
  }
});

function buildPangoMarkup({ text, fontFamily, fontSizePx, opacityPercent = 100 }: Paragraph): string {
  const fontFamilies = [fontFamily, ...Object.keys(fontFiles)].join(',');
  const escapedText = escape(text.replace(/[\p{Cc}\p{Zl}\p{Zp}]/gu, ' '));
  return `<span face="${fontFamilies}" size="${fontSizePx}pt" color="${videoColors.text}" alpha="${opacityPercent}%" insert_hyphens="false">${escapedText}</span>`;
}

function renderText(text: CreateText): Promise<TextImage> {
  return sharp({ text }).png().toBuffer({ resolveWithObject: true });
}

/** Draws `paragraphs` as a transparent PNG, wrapped to `width` and scaled down if taller than `height`. */
export async function drawText(
  paragraphs: Paragraph[],
  { width, height, align }: TextBox,
): Promise<TextImage> {
  await loadFonts();
  const text = paragraphs.map(buildPangoMarkup).join('\n');
  const options = { text, width, align, wrap: 'word-char', rgba: true } as const;
  const fullSizeImage = await renderText(options);
  return fullSizeImage.info.height <= height ? fullSizeImage : renderText({ ...options, height });
}
