import { endpoints } from '@music-discovery/contract';
import type { Duration } from 'date-fns';
import { randomUUID } from 'node:crypto';
import type { DemoTrackSlug, DemoUserName } from './catalogue.ts';
import type { DemoContext } from './demo-context.ts';

interface DemoMessage {
  sender: DemoUserName;
  body?: string;
  track?: DemoTrackSlug;
}

/** A conversation of the demo account, `mika`. */
interface DemoConversation {
  members: [DemoUserName, ...DemoUserName[]];
  groupName?: string;
  age: Duration;
  unreadCount?: number;
  messages: DemoMessage[];
}

const connectedNames: DemoUserName[] = ['kesi', 'dov', 'wren', 'bex'];

const conversations: DemoConversation[] = [
  {
    members: ['kesi'],
    age: { days: 5 },
    messages: [
      { sender: 'mika', body: 'Could you make the drums on this sound less polite?', track: 'three-of-us' },
      { sender: 'kesi', body: 'Stems coming your way tonight' },
    ],
  },
  {
    members: ['wren', 'dov'],
    groupName: 'Sunday Finds',
    age: { days: 4 },
    messages: [
      { sender: 'dov', track: 'picnic' },
      { sender: 'wren', body: 'New Top 8 is up, judge me' },
    ],
  },
  { members: ['dov'], age: { days: 3 }, messages: [{ sender: 'mika', track: 'dry-season' }] },
  {
    members: ['wren'],
    age: { days: 1 },
    messages: [
      { sender: 'wren', track: 'upstairs-noon' },
      { sender: 'mika', body: 'That bridge is unreal' },
    ],
  },
  {
    members: ['bex'],
    age: { minutes: 29 },
    unreadCount: 1,
    messages: [{ sender: 'bex', track: 'night-bus' }],
  },
  {
    members: ['kesi', 'bex', 'wren'],
    groupName: 'Basement Sessions',
    age: { minutes: 3 },
    unreadCount: 2,
    messages: [
      { sender: 'kesi', body: 'Stop everything and play this', track: 'low-tide-radio' },
      { sender: 'wren', body: 'Straight into my Top 8. And she’s looking for a vocalist, Mika' },
      { sender: 'mika', body: 'Already humming a harmony' },
      { sender: 'mika', body: 'Can we cut a demo this week?' },
      { sender: 'bex', body: 'Yes!' },
      { sender: 'bex', body: 'Thursday. I’ll bring the mic' },
    ],
  },
];

const incomingRequests: DemoMessage[] = [
  { sender: 'tomo', body: 'Glass Orchard needs brushes and a Rhodes. I have both.', track: 'kitchen-tiles' },
  { sender: 'ilse' },
];

async function addConversation(
  { clock, users, tracks }: DemoContext,
  { members, groupName, age, unreadCount = 0, messages }: DemoConversation,
): Promise<void> {
  clock.setAge(age);
  const conversation = await users.mika.callEndpoint(endpoints.createConversation, {
    body: groupName
      ? { kind: 'group', name: groupName, memberIds: members.map((name) => users[name].id) }
      : { kind: 'direct', memberIds: [users[members[0]].id] },
  });

  const params = { conversationId: conversation.id };
  for (const { sender, body, track } of messages) {
    await users[sender].callEndpoint(endpoints.sendMessage, {
      params,
      body: { id: randomUUID(), body, trackId: track && tracks[track].id },
    });
  }
  await users.mika.callEndpoint(endpoints.markConversationRead, {
    params,
    body: { sequenceNumber: messages.length - unreadCount },
  });
}

/** Gives the demo account connections, conversations, groups and pending requests. */
export async function addChat(context: DemoContext): Promise<void> {
  const { clock, users, tracks } = context;
  clock.setAge({ days: 6 });
  for (const name of connectedNames) {
    const request = await users.mika.callEndpoint(endpoints.createConnectionRequest, {
      body: { toId: users[name].id },
    });
    await users[name].callEndpoint(endpoints.acceptConnectionRequest, { params: { requestId: request.id } });
  }

  for (const conversation of conversations) await addConversation(context, conversation);

  clock.setAge({ hours: 1 });
  for (const { sender, body, track } of incomingRequests) {
    await users[sender].callEndpoint(endpoints.createConnectionRequest, {
      body: { toId: users.mika.id, note: body, trackId: track && tracks[track].id },
    });
  }
}
