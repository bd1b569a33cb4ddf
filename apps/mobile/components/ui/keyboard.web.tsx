import type { ReactNode } from 'react';

// A browser makes room for the keyboard by itself.
export { KeyboardAvoidingView } from 'react-native';
export const KeyboardProvider = ({ children }: { children: ReactNode }) => children;
