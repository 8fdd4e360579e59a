import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '~/hooks/useTheme';
import { IconButton } from '~/views/components/button/iconButton';
import { Icon } from '~/views/components/icon';
import { AppText } from '~/views/components/text';
import { HomeScene } from '~/views/scenes/home';
import { ProfileScene } from '~/views/scenes/profile';
import { QuestsScene } from '~/views/scenes/quests';
import { useFriendRequests } from '../friends/friendships';
import { Header } from './header';
import type { SceneProps, TabParams } from '../routes/params';

const Tab = createBottomTabNavigator<TabParams>();

const tab = (
  label: string,
  icon: 'home' | 'map' | 'person',
): BottomTabNavigationOptions => ({
  title: label,
  tabBarAccessibilityLabel: label,
  tabBarIcon: ({ focused }) => (
    <Icon name={focused ? icon : `${icon}-outline`} color="onFill" />
  ),
});

export function Tabs({ navigation }: SceneProps<'Tabs'>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const count = useFriendRequests().length;
  const waiting: BottomTabNavigationOptions = {
    tabBarBadge: count,
    tabBarBadgeStyle: {
      backgroundColor: colors.onFill,
      color: colors.fill,
      fontWeight: 'bold',
    },
    tabBarAccessibilityLabel: t('Profile, {{count}} friend requests', {
      count,
      defaultValue_one: 'Profile, {{count}} friend request',
    }),
  };
  const settings = (
    <IconButton
      icon="settings-outline"
      label={t('Settings')}
      color="onFill"
      onPress={() => navigation.navigate('Settings')}
    />
  );

  return (
    <Tab.Navigator
      screenOptions={{
        header: ({ route, options }) => (
          <Header
            title={route.name === 'Home' ? t('Endurance Quest') : options.title}
            action={settings}
          />
        ),
        tabBarStyle: {
          backgroundColor: colors.fill,
          borderTopWidth: 0,
          height: 56 + insets.bottom,
        },
        tabBarLabel: ({ focused, children }) => (
          <AppText
            variant="caption"
            color="onFill"
            bold={focused}
            maxFontSizeMultiplier={1.2}
          >
            {children}
          </AppText>
        ),
        tabBarLabelPosition: 'below-icon',
      }}
    >
      <Tab.Screen
        name="Home"
        component={HomeScene}
        options={tab(t('Home'), 'home')}
      />
      <Tab.Screen
        name="Quests"
        component={QuestsScene}
        options={tab(t('Quests'), 'map')}
      />
      <Tab.Screen
        name="Profile"
        component={ProfileScene}
        options={{ ...tab(t('Profile'), 'person'), ...(count > 0 && waiting) }}
      />
    </Tab.Navigator>
  );
}
