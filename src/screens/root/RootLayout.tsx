import { Stack, type NativeStackNavigationOptions } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { TYPOGRAPHY, useColors } from '../../ui/theme';

/** A thumb at the edge of the screen must not end a walk, so tools have no back gesture. */
const TOOL_OPTIONS: NativeStackNavigationOptions = { headerShown: false, gestureEnabled: false };

const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'formSheet',
  headerShown: false,
  sheetAllowedDetents: [0.9],
  sheetGrabberVisible: true,
};

export function RootLayout(): ReactNode {
  const colors = useColors();
  return (
    <>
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
        <Stack.Screen name="verify/live" options={TOOL_OPTIONS} />
        <Stack.Screen name="record" options={TOOL_OPTIONS} />
        <Stack.Screen name="capture/index" options={TOOL_OPTIONS} />
        <Stack.Screen name="save/[itemId]" options={SHEET_OPTIONS} />
        <Stack.Screen name="diagnostics" options={SHEET_OPTIONS} />
      </Stack>
    </>
  );
}
