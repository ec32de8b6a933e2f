import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useNavigation } from '@react-navigation/native';

export type Routes = {
  Home: undefined;
  Settings: undefined;
  Homes: undefined;
  Faults: undefined;
  Browse: undefined;
  Add: undefined;
  Search: undefined;
};

export const useNavigator = (): NativeStackNavigationProp<Routes> => useNavigation();
