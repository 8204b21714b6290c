import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import { waitFor } from '@testing-library/react-native';

import { createRealtimeClient } from '@/lib/realtime';

import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();

/** Starts a TCP proxy to the test server whose connections can be dropped. */
async function startProxy() {
  const sockets = [];
  const proxy = createServer((client) => {
    const upstream = connect(new URL(server.apiUrl).port, '127.0.0.1');
    client.pipe(upstream).pipe(client);
    for (const socket of [client, upstream])
      sockets.push(socket.on('error', () => socket.destroy()));
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');

  const dropConnections = () => sockets.splice(0).forEach((socket) => socket.destroy());
  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    dropConnections,
    stop() {
      proxy.close();
      dropConnections();
    },
  };
}

let proxy;
let client;

beforeEach(async () => {
  proxy = await startProxy();
  client = createRealtimeClient(proxy.url);
});

afterEach(() => {
  client.disconnect();
  proxy.stop();
});

test('a dropped socket reconnects and rejoins the room of the open post', async () => {
  const { http } = await server.registerMember();
  const { data: post } = await http.post('/posts', {
    board: 'free',
    title: 'Shuttle',
    body: 'Does it run on Sundays?',
  });
  const handleConnect = jest.fn();
  const handleComment = jest.fn();
  client.subscribe('connect', handleConnect);
  client.subscribe('comment:new', handleComment);
  client.joinPost(post.id);
  client.connect(null);
  await waitFor(() => expect(handleConnect).toHaveBeenCalledTimes(1));

  proxy.dropConnections();
  await waitFor(() => expect(handleConnect).toHaveBeenCalledTimes(2));

  // The client does not report a finished join, so comments are posted until one is delivered.
  await waitFor(async () => {
    await http.post('/comments', { postId: post.id, body: 'It does.' });
    expect(handleComment).toHaveBeenCalledWith(expect.objectContaining({ postId: post.id }));
  });
});
