export { Pressable as Touchable } from 'react-native';
