import { LoadingView } from '@/components/ui/StatusViews';
import type { StackRoutes } from '@/navigation/route';

export type VenueDetailParams = { VenueDetail: { id: string } };

export const venueDetailRoutes: StackRoutes<VenueDetailParams> = {
  VenueDetail: { path: 'places/:id', title: 'common.appName', screen: LoadingView },
};
