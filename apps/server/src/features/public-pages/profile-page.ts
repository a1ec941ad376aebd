import { buildProfileSharePath, handleSchema } from '@music-discovery/contract';
import { buildAvatarUrl } from '../media/media-urls.ts';
import type { UserDependencies } from '../profiles/load-users.ts';
import { selectActiveUsers } from '../visibility/visibility.ts';
import { buildUnavailablePage, type PublicPage } from './send-page.ts';

const notFoundPage = buildUnavailablePage(404, 'We can’t find this profile');

export async function buildProfilePage(
  dependencies: UserDependencies,
  pathSegment: string,
): Promise<PublicPage> {
  const { config, database } = dependencies;
  const { data: handle } = handleSchema.safeParse(pathSegment);
  if (handle === undefined) return notFoundPage;

  const user = await selectActiveUsers(database)
    .select(['displayName', 'bio', 'avatarUploadId'])
    .where('handle', '=', handle)
    .executeTakeFirst();
  if (!user) return notFoundPage;

  const { displayName, bio, avatarUploadId } = user;
  const avatarUrl = buildAvatarUrl(dependencies, avatarUploadId, 'full');
  return {
    status: 200,
    templateName: 'profile',
    pageTitle: `${displayName} (@${handle})`,
    openGraph: {
      type: 'profile',
      url: config.PUBLIC_BASE_URL + buildProfileSharePath(handle),
      image: avatarUrl ?? `${config.PUBLIC_BASE_URL}/assets/icon.png`,
      description: bio,
    },
    appPath: buildProfileSharePath(handle),
    templateData: { displayName, handle, bio, avatarUrl },
  };
}
