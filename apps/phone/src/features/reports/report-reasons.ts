import type { RemovalReason } from '@music-discovery/contract';

export const reportReasonTexts: Record<RemovalReason, { label: string; description: string }> = {
  copyright: { label: 'Copyright', description: "Uses someone else's work without permission" },
  offensive: { label: 'Offensive', description: 'Hateful, abusive or threatening' },
  spam: { label: 'Spam', description: 'Misleading, fake or unwanted promotion' },
};
