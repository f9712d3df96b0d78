import Camera from 'lucide-react-native/icons/camera';
import FileUp from 'lucide-react-native/icons/file-up';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import type { FileSource, StagedFile } from '../../hooks/documents/useStagedFile';
import { useDevice } from '../../hooks/useDevice';
import { useLocalization } from '../../hooks/useLocalization';
import { ActionTile } from '../ui/ActionTile';
import { Card } from '../ui/Card';
import { Field } from '../ui/fields/Field';
import { LoadingState } from '../ui/LoadingState';
import { Notice } from '../ui/Notice';
import { TileRow } from '../ui/TileRow';
import { StagedFileCard } from './StagedFileCard';

const SOURCES = [
  { source: 'file', icon: FileUp },
  { source: 'camera', icon: Camera },
  { source: 'library', icon: Images },
] as const;

interface DocumentFileFieldProps {
  stagedFile: StagedFile;
  /** True once Save has been pressed. */
  isRequired: boolean;
  onChoose: (source: FileSource) => void;
}

export function DocumentFileField({
  stagedFile,
  isRequired,
  onChoose,
}: DocumentFileFieldProps): ReactElement {
  const { linkOpener } = useDevice();
  const { documents, common } = useLocalization().text;
  const { editor, problems } = documents;
  const { state, finishCheck, removeFile } = stagedFile;

  if (state.status !== 'empty') {
    return (
      <Field label={editor.file}>
        {state.status === 'picking' ? (
          <Card>
            <LoadingState message={editor.reading} />
          </Card>
        ) : (
          <StagedFileCard attachment={state.attachment} onChecked={finishCheck} onRemove={removeFile} />
        )}
      </Field>
    );
  }

  const { problem } = state;
  const isDenied = problem === 'cameraDenied' || problem === 'libraryDenied';
  const settingsAction = { label: common.openSettings, onPress: () => void linkOpener.openAppSettings() };
  return (
    <Field label={editor.file} hint={editor.fileHint} error={isRequired ? editor.fileRequired : undefined}>
      {problem && (
        <Notice tone="error" message={problems[problem]} action={isDenied ? settingsAction : undefined} />
      )}
      <TileRow>
        {SOURCES.map(({ source, icon }) => (
          <ActionTile
            key={source}
            icon={icon}
            label={editor.sources[source]}
            onPress={() => onChoose(source)}
          />
        ))}
      </TileRow>
    </Field>
  );
}
