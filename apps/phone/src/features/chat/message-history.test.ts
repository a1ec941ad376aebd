import { createQueryClient } from '../../api/query-client.ts';
import { chatKeys } from './chat-keys.ts';
import { addLiveMessage, loadHistory } from './message-history.ts';

const conversationId = 'conversation-1';
const queryKey = chatKeys.messages(conversationId);

function createMessage(sequenceNumber) {
  return { id: `message-${sequenceNumber}`, conversationId, sequenceNumber, track: null };
}

function createPage(sequenceNumbers, nextCursor = null) {
  return { items: sequenceNumbers.map(createMessage), nextCursor };
}

function createCache(sequenceNumbers) {
  const queryClient = createQueryClient();
  queryClient.setQueryData(queryKey, createPage(sequenceNumbers));
  return queryClient;
}

test('keeps live messages in sequence order, each once', () => {
  const queryClient = createCache([1]);

  for (const sequenceNumber of [3, 2, 3]) addLiveMessage(queryClient, createMessage(sequenceNumber));

  expect(queryClient.getQueryData(queryKey)).toEqual(createPage([3, 2, 1]));
});

test.each([
  [2, false],
  [3, true],
])('after message 1, live message %i causes a refetch: %s', (sequenceNumber, isInvalidated) => {
  const queryClient = createCache([1]);

  addLiveMessage(queryClient, createMessage(sequenceNumber));

  expect(queryClient.getQueryState(queryKey)).toMatchObject({ isInvalidated });
});

test('keeps a live message that arrives during a refetch', async () => {
  const queryClient = createCache([1]);
  const callEndpoint = async () => {
    addLiveMessage(queryClient, createMessage(2));
    return createPage([1]);
  };

  const history = await loadHistory({ api: { callEndpoint }, queryClient }, conversationId);

  expect(history).toEqual(createPage([2, 1]));
});

test('drops a cached message that the server no longer lists, on any page', async () => {
  const queryClient = createCache([4, 3, 2, 1]);
  const callEndpoint = async (endpoint, { query }) =>
    query.cursor ? createPage([1]) : createPage([4, 3], 'older');

  const history = await loadHistory({ api: { callEndpoint }, queryClient }, conversationId);

  expect(history).toEqual(createPage([4, 3, 1]));
});
