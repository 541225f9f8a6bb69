import { lazyScreen } from '@/navigation/lazy-screen';
import type { StackRoutes } from '@/navigation/route';

export type MemberParams = { Profile: undefined; NewDog: undefined; EditDog: { id: string } };

export const memberRoutes: StackRoutes<MemberParams> = {
  Profile: {
    path: 'profile',
    title: 'members.profile',
    screen: lazyScreen(async () => (await import('@/screens/members/ProfileScreen')).ProfileScreen),
  },
  NewDog: {
    path: 'dogs/new',
    title: 'dogs.add',
    screen: lazyScreen(async () => (await import('@/screens/dogs/AddDogScreen')).AddDogScreen),
  },
  EditDog: {
    path: 'dogs/:id/edit',
    title: 'dogs.edit',
    screen: lazyScreen(
      async () => (await import('@/screens/dogs/ChangeDogScreen')).ChangeDogScreen,
    ),
  },
};
