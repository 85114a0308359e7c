import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { SheetHost } from '../components/ui';
import { SyncHealth } from '../health/SyncHealth';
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

const IMPORT_OVER_TABS = { routes: [{ name: 'Tabs' }, { name: 'Import' }] };

interface Props {
  account: Account;
  /** The user chose in Onboarding to bring their history. */
  opensOnImport: boolean;
  onOpened(): void;
}

/** Has a sheet host of its own, so that its sheets reach the account and close with it. */
export function SignedIn({ account, opensOnImport, onOpened }: Props) {
  const theme = navigationTheme(useScheme());
  return (
    <AccountContext value={account}>
      <SyncHealth />
      <OverviewProvider>
        <ScheduleReminders />
        <NavigationContainer
          theme={theme}
          initialState={opensOnImport ? IMPORT_OVER_TABS : undefined}
          onReady={onOpened}
        >
          <SheetHost>
            <MainNavigator />
          </SheetHost>
        </NavigationContainer>
      </OverviewProvider>
    </AccountContext>
  );
}
