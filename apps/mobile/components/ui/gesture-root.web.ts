// A browser's gestures need no root, so their library can wait for the sheet or the map.
export { View as GestureRoot } from 'react-native';
