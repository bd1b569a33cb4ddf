// The sheet's own input throws on blur in a browser, where there is no keyboard to avoid anyway.
export { TextInput as SheetInput } from 'react-native';
