import { View } from 'react-native';

import { Panel } from '@/components/display/Panel';
import { Banner } from '@/components/feedback/Banner';
import { expandRegion } from '@/domain/reader/region';
import type { Suggestion } from '@/domain/reader/suggestion';
import type { TemporaryImage } from '@/services/images';

import { OVERLAY_COLORS } from './overlayColors';
import { PhotoCrop } from './PhotoCrop';
import { getBoxStyle, TextBox } from './TextBox';

const HEIGHT_DP = 96;
/** The margin around the text, as a share of the photo's width. */
const TEXT_MARGIN = 0.025;

const describeWarning = (suggestion: Suggestion): string | null => {
  const source = suggestion.kind === 'quantity' ? `“${suggestion.sourceText}”` : 'The text';
  if (suggestion.kind === 'quantity' && suggestion.candidates.length > 1) {
    return `${source} can be read in two ways. Choose the right one.`;
  }
  if (suggestion.warning === 'corrected') {
    return `${source} held a letter that looks like a digit. Check the correction.`;
  }
  return suggestion.warning && 'Check this reading against the photo.';
};

interface SuggestionSourceProps {
  photo: TemporaryImage;
  suggestion: Suggestion;
}

/** The enlarged part of the photo that a suggestion was read from, and any doubt about it. */
export const SuggestionSource = ({ photo, suggestion }: SuggestionSourceProps) => {
  const region = expandRegion(suggestion.region, TEXT_MARGIN * photo.width);
  const warning = describeWarning(suggestion);
  return (
    <View className="gap-2">
      <Panel label="The part of the photo that was read" minHeight={HEIGHT_DP}>
        {(viewSize) => (
          <PhotoCrop photo={photo} region={region} viewSize={viewSize}>
            {(scale) => (
              <View style={getBoxStyle(suggestion.region, scale)}>
                <TextBox color={OVERLAY_COLORS.accent} />
              </View>
            )}
          </PhotoCrop>
        )}
      </Panel>
      {warning && <Banner tone="warning" message={warning} />}
    </View>
  );
};
