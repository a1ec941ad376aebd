import type { AccountTables } from './tables/accounts.ts';
import type { ChatTables } from './tables/chat.ts';
import type { IdentityTables } from './tables/identities.ts';
import type { FeedTables } from './tables/feed.ts';
import type { PlayTables } from './tables/plays.ts';
import type { PushTables } from './tables/push.ts';
import type { ReportTables } from './tables/reports.ts';
import type { ShareVideoTables } from './tables/share-videos.ts';
import type { SocialTables } from './tables/social.ts';
import type { TrackTables } from './tables/tracks.ts';

/** The schema after every migration, with camelCase names for the snake_case ones in SQL. */
export interface Tables
  extends
    AccountTables,
    ChatTables,
    FeedTables,
    IdentityTables,
    PlayTables,
    PushTables,
    ReportTables,
    ShareVideoTables,
    SocialTables,
    TrackTables {}
