import { DarkTheme, Stack, ThemeProvider, type NativeStackNavigationOptions } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { TYPOGRAPHY, useColors } from '../../ui/theme';

/** Tools have no back gesture, because an accidental edge swipe would interrupt them. */
const TOOL_OPTIONS: NativeStackNavigationOptions = { headerShown: false, gestureEnabled: false };

/** iOS 26 goes back on a swipe from anywhere, which competes with the playback slider. */
const DETAIL_OPTIONS: NativeStackNavigationOptions = { fullScreenGestureEnabled: false };

const SHEET_OPTIONS = Platform.select<NativeStackNavigationOptions>({
  // Android's form sheet closes on a swipe even if `usePreventRemove` keeps its route, and `modal`
  // detaches the camera below it.
  android: { presentation: 'transparentModal', headerShown: false, animation: 'slide_from_bottom' },
  default: {
    presentation: 'formSheet',
    headerShown: false,
    sheetAllowedDetents: [0.9],
    sheetGrabberVisible: true,
  },
});

export function RootLayout(): ReactNode {
  const colors = useColors();
  // The navigation bar is dark in both color schemes, and iOS picks its buttons' glass by the theme.
  const theme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.background } };
  return (
    <ThemeProvider value={theme}>
      <StatusBar style="light" />
      <Stack
        screenOptions={{
          headerStyle: { backgroundColor: colors.header },
          headerTintColor: colors.onHeader,
          headerTitleStyle: { fontFamily: TYPOGRAPHY.strong.fontFamily, fontWeight: 'normal' },
          headerBackButtonDisplayMode: 'minimal',
          headerShadowVisible: false,
          contentStyle: { backgroundColor: colors.background },
        }}
      >
        <Stack.Screen name="index" options={{ title: 'Home', headerShown: false }} />
        <Stack.Screen name="library/index" options={{ title: 'Library' }} />
        <Stack.Screen name="library/[itemId]" options={DETAIL_OPTIONS} />
        <Stack.Screen name="verify/live" options={TOOL_OPTIONS} />
        <Stack.Screen name="record" options={TOOL_OPTIONS} />
        <Stack.Screen name="capture/index" options={TOOL_OPTIONS} />
        <Stack.Screen name="save/[itemId]" options={SHEET_OPTIONS} />
        <Stack.Screen name="diagnostics" options={SHEET_OPTIONS} />
      </Stack>
    </ThemeProvider>
  );
}
