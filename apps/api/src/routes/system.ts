import { systemEndpoints } from '@pet-friends/contracts/system';
import type { Bind } from '@/http/bind';
import type { Context } from '@/services/context';
import { createHealthCheck } from '@/services/health';

export function systemRoutes(bind: Bind, context: Context): void {
  const { settings } = context;
  const checkHealth = createHealthCheck(context);
  // The venue index is loaded before the server listens, so only the database is in doubt.
  bind(systemEndpoints.health, () => checkHealth().then(() => ({ status: 'ok' as const })));
  bind(systemEndpoints.appSettings, () => ({
    mapTileUrl: settings.mapTileUrl ?? null,
    operatorContact: settings.operatorContact ?? null,
    houseRules: settings.houseRules ?? null,
    emergencyPhone: settings.emergencyPhone ?? null,
  }));
}
