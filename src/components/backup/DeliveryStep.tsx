import Check from 'lucide-react-native/icons/check';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FolderDown from 'lucide-react-native/icons/folder-down';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useBackupDelivery } from '../../hooks/backup/useExport';
import { useLocalization } from '../../hooks/useLocalization';
import { formatByteCount } from '../../i18n/formatByteCount';
import type { ExportedBackup } from '../../services/backup/exportBackup';
import { SPACING } from '../../theme/metrics';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { RowGroup } from '../ui/RowGroup';
import { StackScreen } from '../ui/StackScreen';
import { OmissionNotice } from './OmissionNotice';
import { StepHeader } from './StepHeader';
import { SuccessStep } from './SuccessStep';
import { UnencryptedNotice } from './UnencryptedNotice';

interface DeliveryStepProps {
  backup: ExportedBackup;
  onDone: () => void;
}

/** Offers the finished backup to the share sheet or a directory. */
export function DeliveryStep({ backup, onDone }: DeliveryStepProps): ReactElement {
  const localization = useLocalization();
  const { common } = localization.text;
  const labels = localization.text.backup.export;
  const delivery = useBackupDelivery(backup);
  const { parts } = backup;
  const isSplit = parts.length > 1;
  const nextPartIndex = parts.findIndex(({ path }) => !delivery.offeredPaths.includes(path));
  const nextPart = parts[nextPartIndex];

  if (delivery.isSaved) {
    return (
      <SuccessStep
        screenTitle={labels.title}
        title={labels.savedTitle}
        message={labels.savedMessage}
        actionLabel={common.done}
        onAction={onDone}
      />
    );
  }

  const footer = (
    <>
      {nextPart && (
        <Button
          icon={Share}
          label={isSplit ? labels.sharePart(nextPartIndex + 1) : common.share}
          onPress={() => delivery.sharePart(nextPart.path)}
        />
      )}
      <Button
        variant="secondary"
        icon={FolderDown}
        label={labels.saveToDirectory}
        isBusy={delivery.isSaving}
        onPress={delivery.saveToDirectory}
      />
    </>
  );

  return (
    <StackScreen title={labels.title} footer={footer}>
      {delivery.saveError && <Notice tone="error" message={labels.saveFailed} />}
      {delivery.fallbackUris && (
        <Notice
          tone="error"
          title={labels.shareUnavailableTitle}
          message={labels.shareUnavailableMessage(delivery.fallbackUris.join('\n'))}
        />
      )}
      {nextPart ? (
        <StepHeader
          icon={PackageCheck}
          iconColor="severityMild"
          title={labels.readyTitle}
          message={labels.readyMessage(parts.length)}
        />
      ) : (
        // The answer is away from the Share button, so that a repeated tap cannot give it.
        <StepHeader icon={Share} title={labels.confirmTitle(parts.length)} message={labels.confirmMessage}>
          <Button
            isCompact
            icon={Check}
            label={labels.confirm}
            onPress={delivery.confirmSaved}
            style={styles.confirmButton}
          />
        </StepHeader>
      )}
      <OmissionNotice omissions={backup.omissions} />
      <RowGroup>
        {parts.map(({ path, sizeBytes }, partIndex) => (
          <ListRow
            key={path}
            leading={<IconTile icon={FileArchive} />}
            title={isSplit ? labels.partName(partIndex + 1, parts.length) : labels.fileName}
            subtitle={`${path.slice(path.lastIndexOf('/') + 1)}\n${formatByteCount(localization, sizeBytes)}`}
            actions={
              delivery.offeredPaths.includes(path) && (
                <IconButton
                  icon={Share}
                  variant="plain"
                  label={isSplit ? labels.sharePart(partIndex + 1) : common.share}
                  onPress={() => delivery.sharePart(path)}
                />
              )
            }
          />
        ))}
      </RowGroup>
      <UnencryptedNotice />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  confirmButton: { marginTop: SPACING.sm },
});
