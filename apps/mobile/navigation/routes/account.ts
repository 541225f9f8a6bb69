import { LoadingView } from '@/components/ui/StatusViews';
import type { StackRoutes } from '@/navigation/route';

export type AccountParams = { PublicProfile: { id: string } };

export const accountRoutes: StackRoutes<AccountParams> = {
  PublicProfile: { path: 'members/:id', title: 'common.appName', screen: LoadingView },
};

export type SignedOutParams = Record<never, never>;

export const signedOutRoutes: StackRoutes<SignedOutParams> = {};
