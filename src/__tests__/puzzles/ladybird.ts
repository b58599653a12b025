/** A figure for a worked example: plain but for the given features. */
export const ladybird = (features = {}) => ({
  shell: 'spots',
  count: 2,
  facing: 'up',
  perch: 'leaf',
  feet: 'bare',
  eyes: 'open',
  feelers: 'straight',
  ...features,
});
