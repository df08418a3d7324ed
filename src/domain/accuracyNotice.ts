export const ACCURACY_NOTICE =
  'Phone sensors differ between models and are not certified instruments. ' +
  'Calibrate against a traceable reference before any professional, regulatory or safety-critical use. ' +
  'Results are for reference only.';
