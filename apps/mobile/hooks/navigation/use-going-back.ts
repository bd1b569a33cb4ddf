import { type NavigationProp, useNavigation } from '@react-navigation/native';
import { createContext, use, useEffect, useRef } from 'react';

import { markNoticeSeen } from '@/stores/notice-store';

/** Resolves with whether the screen may be left. */
type LeaveCheck = () => Promise<boolean>;

/** One screen's way back. The arrow, Android's Back and the edge swipe all take it. */
export function useWayBack() {
  const navigation = useNavigation<NavigationProp<ReactNavigation.RootParamList>>();
  const check = useRef<LeaveCheck | null>(null);
  return {
    async back() {
      markNoticeSeen();
      if (!check.current || (await check.current())) navigation.goBack();
    },
    setCheck(next: LeaveCheck | null) {
      check.current = next;
    },
  };
}

export const WayBackContext = createContext<ReturnType<typeof useWayBack> | null>(null);

/** Asks `check` before the owner goes back from this screen. */
export function useLeaveCheck(check: LeaveCheck): void {
  const way = use(WayBackContext);
  useEffect(() => {
    way?.setCheck(check);
    return () => way?.setCheck(null);
  }, [way, check]);
}
