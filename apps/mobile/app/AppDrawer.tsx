import { createDrawerNavigator, type DrawerContentComponentProps } from '@react-navigation/drawer';
import { NavigationContainer } from '@react-navigation/native';

import { DrawerMenu, MENU_ITEMS } from '@/components/shell/DrawerMenu';
import { ScreenFrame } from '@/components/shell/ScreenFrame';
import { useHomeDrawn } from '@/hooks/home/use-home';
import { t } from '@/lib/i18n';
import { useDistanceUnit } from '@/lib/i18n/distance-unit';
import { usePalette } from '@/theme';

import { HomeScreen } from './HomeScreen';
import { onDemand } from './on-demand';
import type { ScreenParams } from './screens';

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

const { insights, insightsPages, plainScreens } = onDemand;

const Menu = (props: DrawerContentComponentProps) => useHomeDrawn() && <DrawerMenu {...props} />;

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
        drawerContent={(props) => <Menu {...props} />}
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
        <Drawer.Screen name="History" getComponent={() => plainScreens().HistoryScreen} />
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
        <Drawer.Screen name="Drilldown" getComponent={() => plainScreens().DrilldownScreen} />
        <Drawer.Screen name="Map" getComponent={() => plainScreens().MapScreen} />
        <Drawer.Screen name="Dogs" getComponent={() => plainScreens().DogListScreen} />
        <Drawer.Screen name="DogForm" getComponent={() => plainScreens().DogFormScreen} />
        <Drawer.Screen name="Trainers" getComponent={() => plainScreens().TrainersScreen} />
        <Drawer.Screen
          name="Settings"
          getComponent={() => plainScreens().SettingsAndPrivacyScreen}
        />
        <Drawer.Screen
          name="ReactionDetail"
          getComponent={() => plainScreens().ReactionDetailScreen}
        />
        <Drawer.Screen name="ReactionForm" getComponent={() => plainScreens().ReactionFormScreen} />
        <Drawer.Screen name="Walk" getComponent={() => plainScreens().WalkRecordScreen} />
        <Drawer.Screen name="WalkForm" getComponent={() => plainScreens().WalkFormScreen} />
        <Drawer.Screen name="Unfinished" getComponent={() => plainScreens().UnfinishedScreen} />
        <Drawer.Screen name="PastWalk" getComponent={() => plainScreens().PastWalkScreen} />
        <Drawer.Screen name="EventForm" getComponent={() => plainScreens().EventFormScreen} />
        <Drawer.Screen name="Summary" getComponent={() => insightsPages().SummaryScreen} />
        <Drawer.Screen name="Privacy" getComponent={() => plainScreens().PrivacyScreen} />
      </Drawer.Navigator>
    </NavigationContainer>
  );
}
