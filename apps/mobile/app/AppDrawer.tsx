import { createDrawerNavigator } from '@react-navigation/drawer';
import { NavigationContainer } from '@react-navigation/native';

import { DrawerMenu, MENU_ITEMS } from '@/components/shell/DrawerMenu';
import { ScreenFrame } from '@/components/shell/ScreenFrame';
import { AfterFirstFrame } from '@/components/ui';
import { t } from '@/lib/i18n';
import { useDistanceUnit } from '@/lib/i18n/distance-unit';
import { usePalette } from '@/theme';

import { DogFormScreen } from './DogFormScreen';
import { DogListScreen } from './DogListScreen';
import { DrilldownScreen } from './DrilldownScreen';
import { EventFormScreen } from './EventFormScreen';
import { HistoryScreen } from './HistoryScreen';
import { HomeScreen } from './HomeScreen';
import { MapScreen } from './MapScreen';
import { PastWalkScreen } from './PastWalkScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { ReactionDetailScreen } from './ReactionDetailScreen';
import { ReactionFormScreen } from './ReactionFormScreen';
import type { ScreenParams } from './screens';
import { SettingsAndPrivacyScreen } from './SettingsAndPrivacyScreen';
import { TrainersScreen } from './TrainersScreen';
import { UnfinishedScreen } from './UnfinishedScreen';
import { WalkFormScreen } from './WalkFormScreen';
import { WalkRecordScreen } from './WalkRecordScreen';

const Drawer = createDrawerNavigator<ScreenParams>();

/** These keep their place while something is opened from them. Others start afresh at each visit. */
const KEPT_WHILE_HIDDEN = new Set<string>([
  ...MENU_ITEMS,
  'Category',
  'TriggerDetail',
  'Breakdown',
  'Drilldown',
]);

/** A screen of the menu that was opened on something in particular has a back arrow instead. */
const opensDrawer = ({ name, params }: { name: string; params?: object }) =>
  params === undefined && MENU_ITEMS.some((item) => item === name);

// Required at the first visit, so that the launch does not pay for them.
/* eslint-disable @typescript-eslint/no-require-imports */
const insights = () => require('./InsightsScreen') as typeof import('./InsightsScreen');
const insightsPages = () => require('./insights-pages') as typeof import('./insights-pages');
/* eslint-enable @typescript-eslint/no-require-imports */

export function AppDrawer({ onMove }: { onMove: () => void }) {
  const colors = usePalette();
  // Home stays mounted behind Settings, and must be drawn anew in another unit.
  const unit = useDistanceUnit();
  return (
    <NavigationContainer
      onStateChange={onMove}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <Drawer.Navigator
        backBehavior="fullHistory"
        drawerContent={(props) => (
          <AfterFirstFrame>
            <DrawerMenu {...props} />
          </AfterFirstFrame>
        )}
        screenOptions={({ route }) => ({
          headerShown: false,
          drawerType: 'front',
          drawerStyle: { width: 280, backgroundColor: colors.card },
          sceneStyle: { backgroundColor: colors.page },
          overlayColor: colors.scrim,
          overlayAccessibilityLabel: t('menu.close'),
          swipeEnabled: opensDrawer(route),
        })}
        screenLayout={({ route, children }) => (
          <ScreenFrame
            key={JSON.stringify([route.params, route.name === 'Home' && unit])}
            kept={KEPT_WHILE_HIDDEN.has(route.name)}
            swipesBack={!opensDrawer(route)}
          >
            {children}
          </ScreenFrame>
        )}
      >
        <Drawer.Screen name="Home" component={HomeScreen} />
        <Drawer.Screen name="History" component={HistoryScreen} />
        <Drawer.Screen name="Insights" getComponent={() => insights().InsightsScreen} />
        <Drawer.Screen name="Category" getComponent={() => insightsPages().CategoryScreen} />
        <Drawer.Screen
          name="TriggerDetail"
          getComponent={() => insightsPages().InsightsDetailScreen}
        />
        <Drawer.Screen
          name="Breakdown"
          getComponent={() => insightsPages().InsightsBreakdownScreen}
        />
        <Drawer.Screen name="Drilldown" component={DrilldownScreen} />
        <Drawer.Screen name="Map" component={MapScreen} />
        <Drawer.Screen name="Dogs" component={DogListScreen} />
        <Drawer.Screen name="DogForm" component={DogFormScreen} />
        <Drawer.Screen name="Trainers" component={TrainersScreen} />
        <Drawer.Screen name="Settings" component={SettingsAndPrivacyScreen} />
        <Drawer.Screen name="ReactionDetail" component={ReactionDetailScreen} />
        <Drawer.Screen name="ReactionForm" component={ReactionFormScreen} />
        <Drawer.Screen name="Walk" component={WalkRecordScreen} />
        <Drawer.Screen name="WalkForm" component={WalkFormScreen} />
        <Drawer.Screen name="Unfinished" component={UnfinishedScreen} />
        <Drawer.Screen name="PastWalk" component={PastWalkScreen} />
        <Drawer.Screen name="EventForm" component={EventFormScreen} />
        <Drawer.Screen name="Summary" getComponent={() => insightsPages().SummaryScreen} />
        <Drawer.Screen name="Privacy" component={PrivacyScreen} />
      </Drawer.Navigator>
    </NavigationContainer>
  );
}
