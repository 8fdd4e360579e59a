import { navigationRef } from '../routes/ref';
import type { Push } from './push';

export function openPush({ destination }: Push): void {
  switch (destination.screen) {
    case 'Profile':
      return navigationRef.navigate('Tabs', { screen: 'Profile' });
    case 'Quest':
      return navigationRef.navigate('Quest', { enrollmentId: destination.id });
    case 'Badge':
      return navigationRef.navigate('Badge', { badgeId: destination.id });
    case 'LiveChallenge':
      return navigationRef.navigate('LiveChallenge', { id: destination.id });
    default:
      return navigationRef.navigate(destination.screen);
  }
}
