import { endpoints } from '@music-discovery/contract';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { getDirectConversationId } from '../connections/connections.ts';
import { SocketRegistry } from '../socket/socket-registry.ts';
import { addGroupMembers, createGroup, removeGroupMember, renameGroup } from './groups.ts';
import { getConversation, getInboxCounts, listConversations } from './inbox.ts';
import { listMessages } from './load-messages.ts';
import { markConversationRead, setConversationMuted } from './member-settings.ts';
import { MessageDispatcher } from './message-dispatcher.ts';
import { sendMessage } from './send-message.ts';
import { registerSocketRoute } from './socket-route.ts';

export function registerChatRoutes(router: Router, dependencies: Dependencies): void {
  const { database } = dependencies;
  const registry = new SocketRegistry();
  const chatDependencies = { ...dependencies, dispatcher: new MessageDispatcher(dependencies, registry) };
  registerSocketRoute(router.app, chatDependencies, registry);

  router.addRoute(endpoints.getInboxCounts, ({ viewerId }) => getInboxCounts(database, viewerId));
  router.addRoute(endpoints.listConversations, ({ viewerId, query }) =>
    listConversations(dependencies, { viewerId, ...query }),
  );
  router.addRoute(endpoints.getConversation, ({ viewerId, params }) =>
    getConversation(dependencies, { viewerId, ...params }),
  );
  router.addRoute(endpoints.createConversation, async ({ viewerId, body }) => {
    const conversationId =
      body.kind === 'group'
        ? await createGroup(dependencies, { viewerId, ...body })
        : await getDirectConversationId(database, { viewerId, userId: body.memberIds[0] });
    return getConversation(dependencies, { viewerId, conversationId });
  });

  router.addRoute(endpoints.renameGroup, ({ viewerId, params, body }) =>
    renameGroup(database, { viewerId, ...params, ...body }),
  );
  router.addRoute(endpoints.addGroupMembers, ({ viewerId, params, body }) =>
    addGroupMembers(dependencies, { viewerId, ...params, ...body }),
  );
  router.addRoute(endpoints.removeGroupMember, ({ viewerId, params }) =>
    removeGroupMember(database, { viewerId, ...params }),
  );

  router.addRoute(endpoints.muteConversation, ({ viewerId, params }) =>
    setConversationMuted(database, { viewerId, ...params, isMuted: true }),
  );
  router.addRoute(endpoints.unmuteConversation, ({ viewerId, params }) =>
    setConversationMuted(database, { viewerId, ...params, isMuted: false }),
  );
  router.addRoute(endpoints.markConversationRead, ({ viewerId, params, body }) =>
    markConversationRead(database, { viewerId, ...params, ...body }),
  );

  router.addRoute(endpoints.listMessages, ({ viewerId, params, query }) =>
    listMessages(dependencies, { viewerId, ...params, ...query }),
  );
  router.addRoute(endpoints.sendMessage, async ({ viewerId, params, body }) => {
    const { message } = await sendMessage(chatDependencies, { viewerId, ...params, message: body });
    return message;
  });
}
