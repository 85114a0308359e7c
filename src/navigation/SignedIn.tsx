import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { SheetHost } from '../components/ui';
import { AccountContext } from '../hooks/useAccount';
import { OverviewProvider } from '../hooks/useOverview';
import { ScheduleReminders } from '../reminders/ScheduleReminders';
import type { Account } from '../store';
import { PALETTES, useScheme, type Scheme } from '../theme';
import { MainNavigator } from './MainNavigator';

function navigationTheme(scheme: Scheme): Theme {
  const { brand, page, card, text, border, danger } = PALETTES[scheme];
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { primary: brand, background: page, card, text, border, notification: danger },
  };
}

/** Has a sheet host of its own, so that its sheets reach the account and close with it. */
export function SignedIn({ account }: { account: Account }) {
  const theme = navigationTheme(useScheme());
  return (
    <AccountContext value={account}>
      <OverviewProvider>
        <ScheduleReminders />
        <NavigationContainer theme={theme}>
          <SheetHost>
            <MainNavigator />
          </SheetHost>
        </NavigationContainer>
      </OverviewProvider>
    </AccountContext>
  );
}
