import { createNavigationContainerRef } from '@react-navigation/native';
import type { StackParams } from './params';

/** For opening a screen from outside any screen. */
export const navigationRef = createNavigationContainerRef<StackParams>();
