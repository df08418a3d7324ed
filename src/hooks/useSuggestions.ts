import { useState } from 'react';

import { createDisplaySuggestion, findDisplayUnit } from '@/domain/reader/display';
import type { ConfirmedFields, SuggestedItem } from '@/domain/reader/fieldItems';
import type { ReaderSubject } from '@/domain/reader/frame';
import { containsPoint, getCenter, type Region } from '@/domain/reader/region';
import type { Suggestion } from '@/domain/reader/suggestion';

import type { Capture } from './useCapture';
import { type PhotoAnalysis, usePhotoAnalysis } from './usePhotoAnalysis';

export interface Suggestions extends PhotoAnalysis {
  /** null without a photo, and for a nameplate. */
  frame: Region | null;
  setFrame(frame: Region): void;
  displayItem: SuggestedItem | null;
  textItems: SuggestedItem[];
}

interface SuggestionOptions {
  subject: ReaderSubject;
  confirmedFields: ConfirmedFields;
  /** For a display that has no unit printed beside it. */
  defaultUnit: string;
}

/** What the decoder and text recognition offer for `capture`, each with its confirmed field. */
export const useSuggestions = (
  capture: Capture | null,
  { subject, confirmedFields, defaultUnit }: SuggestionOptions,
): Suggestions => {
  const [adjustment, setAdjustment] = useState<{ capture: Capture | null; frame: Region }>();
  const currentFrame = adjustment?.capture === capture ? adjustment.frame : capture?.initialFrame;
  const frame = subject === 'display' ? (currentFrame ?? null) : null;
  const { text, display } = usePhotoAnalysis(capture?.photo ?? null, frame);

  const createItem = (suggestion: Suggestion, keySuffix: string): SuggestedItem => {
    const key = `${capture?.id}/${keySuffix}`;
    return { key, suggestion, field: confirmedFields.get(key) };
  };

  const plate = text.status === 'done' ? text.result : { suggestions: [], unusedUnits: [] };
  const reading = display.status === 'done' ? display.result : null;
  const unit = (frame && findDisplayUnit(plate, frame)) ?? defaultUnit;
  const textItems = plate.suggestions.map((suggestion, index) =>
    createItem(suggestion, `text/${index}`),
  );
  const isInFrame = ({ suggestion }: SuggestedItem): boolean =>
    frame !== null && containsPoint(frame, getCenter(suggestion.region));

  return {
    text,
    display,
    frame,
    setFrame: (newFrame) => setAdjustment({ capture, frame: newFrame }),
    displayItem:
      frame &&
      reading &&
      createItem(createDisplaySuggestion(reading, frame, unit), `display/${reading.text}`),
    // Text recognition's own reading of the display is listed next to the decoder's.
    textItems: [...textItems.filter(isInFrame), ...textItems.filter((item) => !isInFrame(item))],
  };
};
