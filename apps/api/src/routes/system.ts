import { systemEndpoints } from '@pet-friends/contracts/system';
import type { Bind } from '@/http/bind';
import type { Context } from '@/services/context';

export function systemRoutes(bind: Bind, { settings }: Context): void {
  // The venue index is loaded before the server listens, so any answer means ready.
  bind(systemEndpoints.health, () => ({ status: 'ok' as const }));
  bind(systemEndpoints.appSettings, () => ({
    mapTileUrl: settings.mapTileUrl ?? null,
    operatorContact: settings.operatorContact ?? null,
    houseRules: settings.houseRules ?? null,
    emergencyPhone: settings.emergencyPhone ?? null,
  }));
}
