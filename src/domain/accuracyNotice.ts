export const ACCURACY_NOTICE_POINTS = [
  {
    title: 'Not a certified instrument',
    text: 'Phone sensors differ between models and are not certified instruments.',
  },
  {
    title: 'Calibrate first',
    text: 'Calibrate against a traceable reference before any professional, regulatory or safety-critical use.',
  },
  { title: 'Use your judgement', text: 'Results are for reference only.' },
];

export const ACCURACY_NOTICE = ACCURACY_NOTICE_POINTS.map(({ text }) => text).join(' ');
