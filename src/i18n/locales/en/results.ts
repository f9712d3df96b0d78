export const results = {
  sampleContexts: {
    baseline: 'Baseline',
    reaction: 'During a reaction',
  },
  referenceRange: 'Reference range',
};
