import type { Client } from './client';

export const accountApi = (client: Client) => ({
  erase: () => client.noContent({ method: 'DELETE', url: '/account' }),
});
