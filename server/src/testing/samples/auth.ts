import type { authRoutes } from '@smart-home/domain/api/auth';
import { PASSWORD } from '../crew';
import type { Samples } from './scene';

export const authSamples: Samples<typeof authRoutes> = () => {
  const newcomer = { displayName: 'New Person', password: PASSWORD };
  return {
    'GET /health': {},
    'POST /auth/register': {
      body: { organizationName: 'New', timeZone: 'UTC', email: 'new@example.com', ...newcomer },
    },
    'POST /auth/login': { body: { email: 'nobody@example.com', password: PASSWORD } },
    'POST /auth/refresh': { body: { refreshToken: 'unknown' } },
    'POST /auth/logout': { body: { refreshToken: 'unknown' } },
    'POST /auth/magic-link': { body: { email: 'nobody@example.com' } },
    'POST /auth/magic-link/verify': { body: { token: 'unknown' } },
    'POST /auth/invite/preview': { body: { token: 'unknown' } },
    'POST /auth/invite/accept': { body: { token: 'unknown', ...newcomer } },
  };
};
