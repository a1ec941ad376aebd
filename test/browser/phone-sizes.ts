/** Screens and safe-area insets, in points. */
export const phoneSizes = {
  '390x844': { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  '320x568': { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  '430x932': { viewport: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } },
};

export const defaultPhoneSize = '390x844';
