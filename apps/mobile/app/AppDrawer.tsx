import { createDrawerNavigator } from '@react-navigation/drawer';
import { NavigationContainer } from '@react-navigation/native';

import { DrawerMenu, MENU_ITEMS } from '@/components/shell/DrawerMenu';
import { ScreenFrame } from '@/components/shell/ScreenFrame';
import { AfterFirstFrame } from '@/components/ui';
import { t } from '@/lib/i18n';
import { useDistanceUnit } from '@/lib/i18n/distance-unit';
import { usePalette } from '@/theme';

import { CategoryScreen } from './CategoryScreen';
import { DogFormScreen } from './DogFormScreen';
import { DogListScreen } from './DogListScreen';
import { DrilldownScreen } from './DrilldownScreen';
import { EventFormScreen } from './EventFormScreen';
import { HistoryScreen } from './HistoryScreen';
import { HomeScreen } from './HomeScreen';
import { InsightsBreakdownScreen } from './InsightsBreakdownScreen';
import { InsightsDetailScreen } from './InsightsDetailScreen';
import { InsightsScreen } from './InsightsScreen';
import { MapScreen } from './MapScreen';
import { PastWalkScreen } from './PastWalkScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { ReactionDetailScreen } from './ReactionDetailScreen';
import { ReactionFormScreen } from './ReactionFormScreen';
import type { ScreenParams } from './screens';
import { SettingsAndPrivacyScreen } from './SettingsAndPrivacyScreen';
import { SummaryScreen } from './SummaryScreen';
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

/** `getComponent` leaves a screen's code unloaded until its first visit. */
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
        <Drawer.Screen name="Home" getComponent={() => HomeScreen} />
        <Drawer.Screen name="History" getComponent={() => HistoryScreen} />
        <Drawer.Screen name="Insights" getComponent={() => InsightsScreen} />
        <Drawer.Screen name="Category" getComponent={() => CategoryScreen} />
        <Drawer.Screen name="TriggerDetail" getComponent={() => InsightsDetailScreen} />
        <Drawer.Screen name="Breakdown" getComponent={() => InsightsBreakdownScreen} />
        <Drawer.Screen name="Drilldown" getComponent={() => DrilldownScreen} />
        <Drawer.Screen name="Map" getComponent={() => MapScreen} />
        <Drawer.Screen name="Dogs" getComponent={() => DogListScreen} />
        <Drawer.Screen name="DogForm" getComponent={() => DogFormScreen} />
        <Drawer.Screen name="Trainers" getComponent={() => TrainersScreen} />
        <Drawer.Screen name="Settings" getComponent={() => SettingsAndPrivacyScreen} />
        <Drawer.Screen name="ReactionDetail" getComponent={() => ReactionDetailScreen} />
        <Drawer.Screen name="ReactionForm" getComponent={() => ReactionFormScreen} />
        <Drawer.Screen name="Walk" getComponent={() => WalkRecordScreen} />
        <Drawer.Screen name="WalkForm" getComponent={() => WalkFormScreen} />
        <Drawer.Screen name="Unfinished" getComponent={() => UnfinishedScreen} />
        <Drawer.Screen name="PastWalk" getComponent={() => PastWalkScreen} />
        <Drawer.Screen name="EventForm" getComponent={() => EventFormScreen} />
        <Drawer.Screen name="Summary" getComponent={() => SummaryScreen} />
        <Drawer.Screen name="Privacy" getComponent={() => PrivacyScreen} />
      </Drawer.Navigator>
    </NavigationContainer>
  );
}
