import { memo } from 'react';
import { FlatList, Pressable, View } from 'react-native';
import { DEFAULT_PRESET, type LoadablePreset } from '../../api/presets/Preset';
import { formatSigned } from '../../api/processor/decibels';
import { MODE_LABELS, type ProcessorState } from '../../api/processor/ProcessorState';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { tw } from '../theme';

const ROW_HEIGHT = 56;

export function summarizeState({ mode, midGainDb, sideGainDb }: ProcessorState): string {
  return `${MODE_LABELS[mode]} · Mid ${formatSigned(midGainDb, 1)} · Side ${formatSigned(sideGainDb, 1)}`;
}

interface RowActions {
  onLoad: (preset: LoadablePreset) => void;
  onShowActions: (preset: LoadablePreset) => void;
}

const PresetRow = memo(function PresetRow({
  preset,
  isLoaded,
  onLoad,
  onShowActions,
}: RowActions & { preset: LoadablePreset; isLoaded: boolean }) {
  const isDefault = preset === DEFAULT_PRESET;
  return (
    <View
      style={[
        tw.style('flex-row items-center gap-2', !isDefault && 'border-t border-line'),
        { height: ROW_HEIGHT },
      ]}
    >
      <Pressable
        role="button"
        aria-label={`Load ${preset.name}${isLoaded ? ', loaded' : ''}`}
        onPress={() => onLoad(preset)}
        style={({ pressed }) =>
          tw.style('flex-1 flex-row items-center self-stretch', pressed && 'opacity-70')
        }
      >
        <View style={tw`w-7`}>{isLoaded && <Icon name="check" color="level" />}</View>
        <View style={tw`flex-1`}>
          <Text variant="label" numberOfLines={1}>
            {preset.name}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {summarizeState(preset.state)}
          </Text>
        </View>
      </Pressable>
      {!isDefault && (
        <Button
          label={`Actions for ${preset.name}`}
          text=""
          icon="more"
          onPress={() => onShowActions(preset)}
        />
      )}
    </View>
  );
});

interface PresetListProps extends RowActions {
  /** Null while the presets have not been read. */
  presets: LoadablePreset[] | null;
  loadedId: string;
}

export function PresetList({ presets, loadedId, ...actions }: PresetListProps) {
  return (
    <FlatList
      testID="preset-list"
      data={[DEFAULT_PRESET, ...(presets ?? [])]}
      getItemLayout={(_, index) => ({ index, length: ROW_HEIGHT, offset: index * ROW_HEIGHT })}
      renderItem={({ item }) => (
        <PresetRow preset={item} isLoaded={item.id === loadedId} {...actions} />
      )}
      ListFooterComponent={
        presets?.length === 0 ? (
          <Text color="dim" style={tw`border-t border-line px-4 py-6 text-center`}>
            No presets yet. Save the current settings to reuse them.
          </Text>
        ) : null
      }
      windowSize={7}
      style={tw`max-h-133`}
      contentContainerStyle={tw`px-4`}
    />
  );
}
