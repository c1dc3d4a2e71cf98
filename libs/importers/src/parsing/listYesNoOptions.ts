import type { SourcePoll } from '../source/SourceData';

/** The options that a poll without its own implies. Each id is the lowercase label. */
export function listYesNoOptions(choices: {
  allowsAbstain: boolean;
  allowsVeto: boolean;
}): SourcePoll['options'] {
  const labels = ['Yes', 'No'];
  if (choices.allowsAbstain) labels.push('Abstain');
  if (choices.allowsVeto) labels.push('Veto');
  return labels.map((label) => ({ id: label.toLowerCase(), label }));
}
