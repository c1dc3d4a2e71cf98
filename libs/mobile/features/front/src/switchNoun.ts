export const SWITCH_NOUN = { singular: 'switch', plural: 'switches' };
