import { systemEndpoints } from '@/domain/api/systemEndpoints';
import { definePublicRoute } from '@/server/http/route';

export const systemRoutes = [
  definePublicRoute(systemEndpoints.getHealth, async ({ pool }) => {
    await pool.query('select 1');
    return { status: 'ok' as const };
  }),
];
