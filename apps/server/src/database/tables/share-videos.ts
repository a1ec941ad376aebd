import type { ShareVideo } from '@music-discovery/contract';

export interface ShareVideoTables {
  shareVideos: {
    trackId: string;
    /** A hash of everything that the video shows and plays. */
    version: string;
    state: ShareVideo['state'];
    updatedAt: Date;
  };
}
