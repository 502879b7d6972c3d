import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { Presets } from '../../api/presets/createPresets';
import type { LoadablePreset } from '../../api/presets/Preset';
import { Button } from '../common/Button';
import { NoticeBanner } from '../common/NoticeBanner';
import { Sheet } from '../common/Sheet';
import { SheetBody } from '../common/SheetBody';
import { Text } from '../common/Text';
import { tw } from '../theme';
import { PresetForm } from './PresetForm';
import { PresetList, summarizeState } from './PresetList';
import { PresetNameForm } from './PresetNameForm';

type Page =
  | { name: 'list' | 'save' }
  | { name: 'actions' | 'rename' | 'overwrite' | 'delete'; preset: LoadablePreset };

const CONFIRMATIONS = {
  overwrite: {
    verb: 'Overwrite',
    consequence: 'The current settings will replace the saved ones.',
  },
  delete: { verb: 'Delete', consequence: 'This cannot be undone. The current settings stay.' },
};

interface PresetsSheetProps {
  presets: Presets;
  onClose: () => void;
}

/** The whole Presets sheet. It needs no navigator, so the plugin shows it too. */
export function PresetsSheet({ presets, onClose }: PresetsSheetProps) {
  const { presets: savedPresets, loadedId, readProblem } = useStore(presets.state);
  const [page, setPage] = useState<Page>({ name: 'list' });
  const showList = () => setPage({ name: 'list' });

  // Another tab or plugin instance may have changed the presets.
  useEffect(() => {
    void presets.refresh();
  }, [presets]);

  function renderPage() {
    switch (page.name) {
      case 'list':
        return (
          <>
            {readProblem && <NoticeBanner notice={readProblem} style={tw`mx-4 mb-1`} />}
            <PresetList
              presets={savedPresets}
              loadedId={loadedId}
              onLoad={preset => {
                presets.load(preset);
                onClose();
              }}
              onShowActions={preset => setPage({ name: 'actions', preset })}
            />
            <Button
              label="Save current as…"
              tone="primary"
              onPress={() => setPage({ name: 'save' })}
              style={tw`mx-4 mb-4 mt-2`}
            />
          </>
        );
      case 'save':
        return <PresetNameForm initialName="" onSubmit={presets.saveAs} onClose={showList} />;
      case 'actions':
        return (
          <SheetBody>
            <Text variant="heading">{page.preset.name}</Text>
            <Text variant="caption" style={tw`-mt-2`}>
              {summarizeState(page.preset.state)}
            </Text>
            <Button label="Rename" onPress={() => setPage({ ...page, name: 'rename' })} />
            <Button label="Overwrite" onPress={() => setPage({ ...page, name: 'overwrite' })} />
            <Button label="Delete" onPress={() => setPage({ ...page, name: 'delete' })} />
            <Button label="Back" icon="back" onPress={showList} style={tw`bg-panel`} />
          </SheetBody>
        );
      case 'rename':
        return (
          <PresetNameForm
            initialName={page.preset.name}
            onSubmit={name => presets.rename(page.preset.id, name)}
            onClose={showList}
          />
        );
      case 'overwrite':
      case 'delete': {
        const { verb, consequence } = CONFIRMATIONS[page.name];
        const changePreset = presets[page.name];
        return (
          <PresetForm
            submitLabel={verb}
            isDestructive
            onSubmit={() => changePreset(page.preset.id)}
            onClose={showList}
            renderContent={() => (
              <>
                <Text variant="heading">{`${verb} “${page.preset.name}”?`}</Text>
                <Text color="dim">{consequence}</Text>
              </>
            )}
          />
        );
      }
    }
  }

  return (
    <Sheet
      title="Presets"
      onClose={onClose}
      isBusy={page.name === 'save' || page.name === 'rename'}
    >
      {renderPage()}
    </Sheet>
  );
}
