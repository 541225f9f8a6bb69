import { memberScreen } from '@/navigation/screen-scripts';
import type { StackRoutes } from '@/navigation/route';

export type MemberParams = { Profile: undefined; NewDog: undefined; EditDog: { id: string } };

export const memberRoutes: StackRoutes<MemberParams> = {
  Profile: {
    path: 'profile',
    title: 'members.profile',
    screen: memberScreen('ProfileScreen'),
  },
  NewDog: {
    path: 'dogs/new',
    title: 'dogs.add',
    screen: memberScreen('AddDogScreen'),
  },
  EditDog: {
    path: 'dogs/:id/edit',
    title: 'dogs.edit',
    screen: memberScreen('ChangeDogScreen'),
  },
};
