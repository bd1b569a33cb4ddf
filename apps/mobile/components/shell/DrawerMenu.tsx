import { type DrawerContentComponentProps, useDrawerStatus } from '@react-navigation/drawer';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Covered, Inline, Row, Text } from '@/components/ui';
import { useProgressAhead } from '@/hooks/insights/use-insights';
import { t } from '@/lib/i18n';
import { type IconName, radius, space, usePalette } from '@/theme';

import { AppTile } from './AppTile';

export const MENU_ITEMS = [
  'Home',
  'History',
  'Insights',
  'Map',
  'Dogs',
  'Trainers',
  'Settings',
] as const;

const ICONS: Record<(typeof MENU_ITEMS)[number], IconName> = {
  Home: 'home',
  History: 'history',
  Insights: 'chart-line',
  Map: 'map-marker',
  Dogs: 'paw',
  Trainers: 'school',
  Settings: 'cog',
};

type MenuState = DrawerContentComponentProps['state'];

/** The drawer closed on a fresh path to the item: Back leads to Home, and from there out of the app. */
function startedAt(item: string, state: MenuState): MenuState {
  const routes = state.routes.map((route) => ({ ...route, params: undefined }));
  const path = routes.filter(({ name }) => name === 'Home' || name === item);
  return {
    ...state,
    routes,
    index: routes.findIndex(({ name }) => name === item),
    history: path.map(({ key }) => ({ type: 'route', key })),
  };
}

export function DrawerMenu({ state, navigation }: DrawerContentComponentProps) {
  const colors = usePalette();
  const insets = useSafeAreaInsets();
  const closed = useDrawerStatus() === 'closed';
  useProgressAhead(!closed);
  const current = state.routes[state.index]?.name;
  const padding = { paddingTop: insets.top + space.lg, paddingBottom: insets.bottom + space.lg };
  return (
    <Covered covered={closed}>
      <ScrollView role="navigation" contentContainerStyle={[styles.content, padding]}>
        <Inline gap="md" style={styles.inset}>
          <AppTile size={40} />
          <Text variant="bodyStrong" style={styles.name}>
            {t('common.appName')}
          </Text>
        </Inline>
        <View style={styles.items}>
          {MENU_ITEMS.map((item) => (
            <View
              key={item}
              style={[styles.item, item === current && { backgroundColor: colors.tintGround }]}
            >
              <Row
                title={t(`menu.${item}`)}
                icon={ICONS[item]}
                chevron={false}
                selected={item === current}
                onPress={() => navigation.reset(startedAt(item, state))}
              />
            </View>
          ))}
        </View>
        <Text variant="footnote" tone="secondary" style={styles.inset}>
          {t('menu.privacy')}
        </Text>
      </ScrollView>
    </Covered>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space.sm, gap: space.lg },
  inset: { paddingHorizontal: space.md },
  name: { flex: 1 },
  items: { flexGrow: 1, gap: space.xs },
  item: { borderRadius: radius.field },
});
