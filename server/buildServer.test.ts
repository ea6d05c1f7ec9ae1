import { setUpTestServers } from '../test/server/testServer';

const { createServer } = setUpTestServers();

test('reports health when the database answers', async () => {
  const response = await createServer().inject('/health');
  expect(response.statusCode).toBe(200);
});

test('answers an unknown route with a code and a message', async () => {
  const response = await createServer().inject({ method: 'POST', url: '/unknown' });
  expect([response.statusCode, response.json()]).toEqual([
    404,
    { code: 'not_found', message: 'No such route.' },
  ]);
});
