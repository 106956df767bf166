/** On phones, react-native-keyboard-controller follows the keyboard frame by frame. */
export { KeyboardAwareScrollView, KeyboardProvider } from 'react-native-keyboard-controller';
