import { StackActions, useNavigation } from '@react-navigation/native';

export function useGoToDiscover(): () => void {
  const navigation = useNavigation();
  return () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Discover' }));
}
