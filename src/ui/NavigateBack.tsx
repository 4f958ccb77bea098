import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

/** Closes the screen that renders it, after that render has removed the screen's `LeaveGuard`. */
export function NavigateBack(): null {
  const { goBack } = useNavigation();
  useEffect(() => goBack(), [goBack]);
  return null;
}
