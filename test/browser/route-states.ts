import { limits } from '@music-discovery/contract';
import { sql } from 'kysely';
import { maxFontScale, typography } from '../../apps/phone/src/ui/tokens.ts';

const apiUrlPattern = '**/v1/**';
const largeCount = 12_345_678;
/** The widest count that is not abbreviated. */
const wideCount = 9999;

/** Fills every text that users write to its maximum length with repetitions of `text`. */
async function fillTexts(database, text) {
  const repeatText = (length) => ''.padEnd(length, text).trim();
  const updates = [
    database.updateTable('tracks').set({ title: repeatText(limits.maxTitleLength), explicit: true }),
    database.updateTable('featuredPlaylists').set({ title: repeatText(limits.maxTitleLength) }),
    database.updateTable('users').set({
      displayName: repeatText(limits.maxDisplayNameLength),
      bio: repeatText(limits.maxBioLength),
      handle: sql`rpad(handle, ${limits.maxHandleLength}, 'w')`,
    }),
    database
      .updateTable('conversations')
      .set({ name: repeatText(limits.maxGroupNameLength) })
      .where('kind', '=', 'group'),
    database.updateTable('connectionRequests').set({ note: repeatText(limits.maxConnectionNoteLength) }),
    database.updateTable('messages').set({ body: text }).where('body', 'is not', null),
  ];
  for (const update of updates) await update.execute();
}

async function setLargeCounts(database) {
  await database
    .updateTable('tracks')
    .set({ playCount: largeCount, likeCount: wideCount, top8Count: wideCount, score: largeCount })
    .execute();
  await database.updateTable('users').set({ followerCount: largeCount, followingCount: wideCount }).execute();
}

/** A browser has no system text size, so this enlarges each text variant to its `maxFontScale`. */
function buildLargeTextCss() {
  return Object.entries(typography)
    .map(
      ([variant, { fontSize, lineHeight }]) => `[style*="font-size: ${fontSize}px"] {
        font-size: ${fontSize * maxFontScale[variant]}px !important;
        line-height: ${lineHeight * maxFontScale[variant]}px !important;
      }`,
    )
    .join('\n');
}

/**
 * The states in which every route is captured. `beforeLaunch` and `afterLaunch` run once.
 * `isLoading` captures the placeholders, and `isOffline` disconnects after each route has loaded.
 */
export const routeStates = {
  demo: {},
  loading: {
    isLoading: true,
    async beforeLaunch({ page }) {
      await page.route(apiUrlPattern, () => {});
      // The request timeout would replace the placeholders with an error.
      await page.addInitScript(() => (AbortSignal.timeout = () => new AbortController().signal));
    },
  },
  empty: {
    beforeLaunch: ({ server }) =>
      sql`TRUNCATE tracks, follows, connections, connection_requests, conversations, featured_playlists CASCADE`.execute(
        server.database,
      ),
  },
  error: {
    beforeLaunch: ({ page }) => page.route(apiUrlPattern, (route) => route.abort()),
  },
  offline: { isOffline: true },
  'long-text': {
    async beforeLaunch({ server }) {
      await fillTexts(server.database, 'Wolkenkuckucksheimbewohnerinnen Drove Home Without Maps ');
      await setLargeCounts(server.database);
    },
  },
  arabic: {
    beforeLaunch: ({ server }) =>
      fillTexts(server.database, 'نور الهدى عبد الرحمن والفرقة الموسيقية الكبرى '),
  },
  'large-text': {
    afterLaunch: ({ page }) => page.addStyleTag({ content: buildLargeTextCss() }),
  },
};
