import { registerRootComponent } from 'expo';
import '~/lib/i18n';
// A task that fires before it is defined is unregistered, so these load with the entry point.
import '~/lib/notifications/task';
import '~/lib/locationTask';
import { Root } from '~/root';

registerRootComponent(Root);
