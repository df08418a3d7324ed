import { useEffect, useMemo, useState } from 'react';

import { readDisplay } from '@/actions/readerPhotos';
import { extractPlateContent, type PlateContent } from '@/domain/reader/nameplate/extract';
import type { Region } from '@/domain/reader/region';
import type { SevenSegmentReading } from '@/domain/reader/sevenSegment';
import type { TemporaryImage } from '@/services/images';

import { useServices } from './useServices';

const ANALYSIS_TIMEOUT_MS = 15_000;

export type Analysis<Result> =
  | { status: 'idle' | 'running' }
  | { status: 'failed' | 'timedOut'; retry: () => void }
  | { status: 'done'; result: Result };

/** Runs the memoised `analyze` once. A result that arrives after the timeout is still used. */
const useAnalysis = <Result>(analyze: (() => Promise<Result>) | null): Analysis<Result> => {
  const [attemptCount, setAttemptCount] = useState(0);
  const attempt = useMemo(() => ({ analyze, attemptCount }), [analyze, attemptCount]);
  const [outcome, setOutcome] = useState<{ attempt: object; analysis: Analysis<Result> }>();

  useEffect(() => {
    if (!attempt.analyze) return undefined;
    let isCurrent = true;
    const retry = (): void => setAttemptCount(attempt.attemptCount + 1);
    const timer = setTimeout(() => settle({ status: 'timedOut', retry }), ANALYSIS_TIMEOUT_MS);
    const settle = (analysis: Analysis<Result>): void => {
      clearTimeout(timer);
      if (isCurrent) setOutcome({ attempt, analysis });
    };
    attempt.analyze().then(
      (result) => settle({ status: 'done', result }),
      () => settle({ status: 'failed', retry }),
    );
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [attempt]);

  if (!analyze) return { status: 'idle' };
  return outcome?.attempt === attempt ? outcome.analysis : { status: 'running' };
};

export interface PhotoAnalysis {
  text: Analysis<PlateContent>;
  display: Analysis<SevenSegmentReading | null>;
}

/** Recognises the text of the whole photo, and decodes the display in `frame` if there is one. */
export const usePhotoAnalysis = (
  photo: TemporaryImage | null,
  frame: Region | null,
): PhotoAnalysis => {
  const { images, textRecognizer } = useServices();
  const analyzeText = useMemo(
    () => photo && (async () => extractPlateContent(await textRecognizer.recognizeText(photo))),
    [photo, textRecognizer],
  );
  const analyzeDisplay = useMemo(
    () => photo && frame && (() => readDisplay({ images }, photo, frame)),
    [photo, frame, images],
  );
  return { text: useAnalysis(analyzeText), display: useAnalysis(analyzeDisplay) };
};
