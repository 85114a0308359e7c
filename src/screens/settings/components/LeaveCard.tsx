import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ConfirmSheet, LinkRow, ListCard, useOpenSheet } from '../../../components/ui';
import { useSync } from '../../../hooks/useAccount';
import { useSession } from '../../../hooks/useStores';
import { useSignOut } from '../useSignOut';

export function LeaveCard() {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings' });
  const openSheet = useOpenSheet();
  const signOut = useSignOut();
  const deleteAccount = useSession(session => session.deleteAccount);
  const isDeleting = useSync(sync => sync.deletion === 'pending');

  const askToDelete = () =>
    openSheet(
      <ConfirmSheet
        destructive
        glyph={Trash}
        title={t('delete.question')}
        message={t('delete.message')}
        confirmLabel={t('delete.confirm')}
        onConfirm={deleteAccount}
      />,
    );

  return (
    <View style={styles.clearOfSheetButtons}>
      <ListCard>
        <LinkRow
          glyph={LogOut}
          tone="danger"
          label={t('signOut.title')}
          hint={t('signOut.hint')}
          onPress={signOut}
        />
        <LinkRow
          glyph={Trash}
          tone="danger"
          label={t('delete.title')}
          hint={t('delete.hint')}
          disabled={isDeleting}
          onPress={askToDelete}
        />
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  // At the very bottom, the second half of a double tap would land on "Delete account".
  clearOfSheetButtons: { marginBottom: 56 },
});
