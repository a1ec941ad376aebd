/** In pixels. Stories and reels put their own controls over the top and bottom 200. */
export const frameSize = { width: 1080, height: 1920 };
export const coverBox = { left: 130, top: 200, width: 820, height: 820 };
export const captionBox = { left: 90, top: 1060, width: 900, height: 290 };
export const waveformBox = { left: 130, top: 1384, width: 820, height: 170 };
export const footerBox = { left: 90, top: 1616, width: 900, height: 104 };

export const videoColors = {
  background: '#0F0E0D',
  text: '#F7F3EA',
  playedBar: '#FFDD33',
  unplayedBar: '#8F897E',
};
