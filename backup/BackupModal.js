import { ScrollView, StyleSheet } from 'react-native';

import { formatCount } from '../formats/countText.js';
import { describeDamage } from '../storage/damageText.js';
import { useRecords } from '../storage/recordHooks.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';
import { useFilePicker } from '../ui/FileRouterContext.js';
import HelpButton from '../ui/HelpButton.js';
import ModalScreen from '../ui/ModalScreen.js';
import { useRouteParam } from '../ui/navigation.js';
import Notice from '../ui/Notice.js';
import { colors, spacing } from '../ui/theme.js';
import BackupContents from './components/BackupContents.js';
import BackupStatus from './components/BackupStatus.js';
import { useBackupActions } from './hooks/useBackupActions.js';
import { useBackupSummary } from './hooks/useBackupSummary.js';

const MAX_LISTED_NAME_COUNT = 3;

function OmittedOverlaysNotice({ names = [] }) {
  if (names.length === 0) return null;
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  const suffix = names.length > MAX_LISTED_NAME_COUNT ? ' and others' : '';
  return (
    <Notice
      title={`${formatCount(names.length, 'overlay')} will be left out`}
      message={`The picture is missing from ${listedNames}${suffix}.`}
    />
  );
}

function getButtonProps(isMain) {
  return isMain ? { style: styles.mainAction } : { variant: 'outline' };
}

export default function BackupModal() {
  const pickFile = useFilePicker();
  const state = useRecords((wholeState) => wholeState);
  const summary = useBackupSummary();
  const { outcome, createBackup, restoreFile, repairData } = useBackupActions();
  useRouteParam('incomingFile', restoreFile);

  const isDamaged = state.status !== 'ready';
  const isEmpty = state.overlays.length + state.waypoints.length === 0;
  const isRestoreMain = isEmpty || isDamaged;

  return (
    <ModalScreen
      title="Backup"
      actions={<HelpButton page="backup" />}
      footer={
        <>
          <Button label="Restore" {...getButtonProps(isRestoreMain)} onPress={pickFile} />
          <Button
            label="Create backup"
            {...getButtonProps(!isRestoreMain)}
            isDisabled={isEmpty}
            onPress={createBackup}
          />
        </>
      }
    >
      <ScrollView contentContainerStyle={[styles.content, isEmpty && styles.centered]}>
        <BackupStatus
          outcome={outcome}
          damageText={isDamaged ? describeDamage(state) : null}
          lastBackupAt={state.settings.lastBackupAt}
          isEmpty={isEmpty}
        />
        {isDamaged && (
          <Button label="Repair without a backup" variant="outline" onPress={repairData} />
        )}
        <OmittedOverlaysNotice names={summary?.omittedOverlayNames} />
        {!isEmpty && (
          <>
            <BackupContents
              overlayCount={state.overlays.length}
              waypointCount={state.waypoints.length}
              summary={summary}
            />
            <AppText variant="label" color={colors.textMuted}>
              A backup is one zip file, and you choose where it goes: Drive, email or Files.
              Restoring one replaces everything in Groundsheet, and asks you first.
            </AppText>
          </>
        )}
      </ScrollView>
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.page, gap: spacing.page },
  centered: { flexGrow: 1, justifyContent: 'center' },
  mainAction: { flex: 1 },
});
