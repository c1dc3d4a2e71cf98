import tokens from './generated/tokens.json';

export const { color, font, typography, spacing, radius, size, duration, shadow } = tokens;
