import { useEffect, type ReactNode } from 'react';
import { StatusBar, StyleSheet, useColorScheme, View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../hooks/useServices';
import { useStores } from '../hooks/useStores';
import { PALETTES } from './colors';
import { SchemeContext } from './scheme';

export function ThemeProvider({ children }: { children: ReactNode }) {
  const { systemUi } = useServices();
  const { appearance } = useStore(useStores().preferences);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(() => systemUi.setAppearance(appearance), [systemUi, appearance]);
  useEffect(() => systemUi.setNavigationBar(scheme), [systemUi, scheme]);

  return (
    <SchemeContext value={scheme}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <View style={[styles.page, { backgroundColor: PALETTES[scheme].page }]}>{children}</View>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden' },
});
